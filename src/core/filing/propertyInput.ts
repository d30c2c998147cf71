import { parsePropertyInput } from '../extraction/parsePropertyInput';
import type { PropertyData, PropertyValue } from '../model/property';
import { parseTags } from '../note/tags';

type TypedValue = Pick<PropertyValue, 'type' | 'value'>;

const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d/;
/** It round-trips only if formatting and parsing agree on the order of day and month. */
const AMBIGUOUS_DATE = '2025-03-04';

function formatNumericDate(isoDate: string, locale: string): string {
  return new Date(isoDate).toLocaleDateString(locale, {
    day: '2-digit',
    month: '2-digit',
    year: 'numeric',
    timeZone: 'UTC',
  });
}

function canRoundTrip(isoDate: string, locale: string): boolean {
  const text = formatNumericDate(isoDate, locale);
  return parsePropertyInput('date', text, { locale })?.value === isoDate;
}

/** The numeric form of `locale`, such as 04.03.2025, or `isoDate` where that form is unclear. */
function formatDateInput(isoDate: string, locale: string): string {
  const text = formatNumericDate(isoDate, locale);
  // 03/04/2025 is a different day in the US and in the UK.
  if (text.includes('/')) return isoDate;
  return canRoundTrip(isoDate, locale) && canRoundTrip(AMBIGUOUS_DATE, locale) ? text : isoDate;
}

/** The text with which a property's field starts. The field of a list adds items, so it is empty. */
export function formatPropertyInput({ type, value }: TypedValue, locale: string): string {
  if (typeof value === 'number') {
    return value.toLocaleString(locale, { useGrouping: false, maximumFractionDigits: 10 });
  }
  if (typeof value !== 'string') return '';
  if (type !== 'date' && type !== 'datetime') return value;
  return value
    .replace(/T(\d\d:\d\d)(?::00)?/, ' $1')
    .replace(ISO_DATE_PATTERN, (isoDate) => formatDateInput(isoDate, locale));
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
