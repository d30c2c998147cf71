import { parsePropertyInput } from '../extraction/parsePropertyInput';
import type { PropertyData, PropertyValue } from '../model/property';
import { parseTags } from '../note/tags';

type TypedValue = Pick<PropertyValue, 'type' | 'value'>;

/** The text with which a property's field starts. The field of a list adds items, so it is empty. */
export function formatPropertyInput({ type, value }: TypedValue, locale: string): string {
  if (typeof value === 'number') {
    return value.toLocaleString(locale, { useGrouping: false, maximumFractionDigits: 10 });
  }
  if (typeof value !== 'string') return '';
  return type === 'datetime' ? value.replace(/T(\d\d:\d\d)(?::00)?/, ' $1') : value;
}

/** The property's value after the user has entered `text`, or null when `text` is invalid. */
export function applyPropertyInput(
  { type, value }: TypedValue,
  text: string,
  locale: string,
): { value: PropertyData } | null {
  if (type !== 'tags' && type !== 'list') return parsePropertyInput(type, text, { locale });
  if (text.trim() === '') return { value };
  const addedItems = type === 'tags' ? parseTags(text) : [text.trim()];
  if (addedItems.length === 0) return null;
  return { value: [...new Set([...(Array.isArray(value) ? value : []), ...addedItems])] };
}
