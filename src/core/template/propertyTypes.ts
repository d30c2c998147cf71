import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { PropertyData, PropertyType } from '../model/property';
import { parseTags } from '../note/tags';
import { splitCamelCase } from '../text/splitCamelCase';

type ScalarValue = string | number | boolean | null;
/** A value that a form row can show. */
export type FlatValue = ScalarValue | ScalarValue[];

const ISO_DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(:\d\d)?)?$/;
const DECIMAL_PATTERN = /^-?\d+(?:\.\d+|,\d{1,2})?$/;

/** Obsidian fixes the types of these keys, whatever `types.json` says. */
export const RESERVED_KEY_TYPES = new Map<string, PropertyType>([
  ['tags', 'tags'],
  ['aliases', 'list'],
  ['cssclasses', 'list'],
]);

const DATE_KEY_PATTERN =
  /^(date|fecha)\b|\bdate$|datum$|^(due|deadline|created|updated|modified|issued|fällig|faellig|fälligkeit|frist|erstellt)( (at|on|am))?$/;
const NUMBER_KEY_PATTERN = /\b(amount|total|price|cost|sum)( due)?$|(betrag|summe|preis)$/;

function isScalarValue(value: unknown): value is ScalarValue {
  return value === null || typeof value !== 'object';
}

export function isFlatValue(value: unknown): value is FlatValue {
  return Array.isArray(value) ? value.every(isScalarValue) : isScalarValue(value);
}

function parseDateTime(text: string): { date: string; time: string | null } | null {
  const match = ISO_DATE_TIME_PATTERN.exec(text);
  if (!match || !isValid(parseISO(text))) return null;
  const [, date, hoursAndMinutes, seconds = ':00'] = match;
  return { date, time: hoursAndMinutes ? hoursAndMinutes + seconds : null };
}

/** Null for an empty value, which says nothing about the type. */
export function inferTypeFromValue(value: FlatValue): PropertyType | null {
  if (value === null || value === '') return null;
  if (Array.isArray(value)) return 'list';
  if (typeof value === 'boolean') return 'checkbox';
  if (typeof value === 'number') return 'number';
  const dateTime = parseDateTime(value);
  if (!dateTime) return 'text';
  return dateTime.time ? 'datetime' : 'date';
}

export function inferTypeFromKey(key: string): PropertyType {
  const words = splitCamelCase(key).replace(/[_-]/g, ' ').toLowerCase();
  if (DATE_KEY_PATTERN.test(words)) return 'date';
  return NUMBER_KEY_PATTERN.test(words) ? 'number' : 'text';
}

export function listItems(value: FlatValue): ScalarValue[] {
  return [value].flat().filter((item) => String(item ?? '').trim() !== '');
}

/** Null when `value` is empty or is no value of `type`. */
export function convertToPropertyData(value: FlatValue, type: PropertyType): PropertyData {
  const items = listItems(value).map((item) => String(item).trim());
  if (items.length === 0) return null;
  const text = items.join(', ');
  switch (type) {
    case 'text':
      return text;
    case 'list':
      return items;
    case 'tags': {
      const tags = parseTags(text);
      return tags.length > 0 ? tags : null;
    }
    case 'number':
      return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
    case 'checkbox':
      return text === 'true' || text === 'false' ? text === 'true' : null;
    case 'date':
      return parseDateTime(text)?.date ?? null;
    case 'datetime': {
      const dateTime = parseDateTime(text);
      return dateTime && `${dateTime.date}T${dateTime.time ?? '00:00:00'}`;
    }
  }
}
