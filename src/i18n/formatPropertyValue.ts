import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { PropertyData, PropertyType } from '../core/model/property';
import type { Formatters } from './formatters';

const ISO_DATE_PATTERN = /^(\d{4}-\d{2}-\d{2})(?:T(\d{2}:\d{2}))?/;

/** A property's value as users read it. Empty for an empty value. */
export function formatPropertyValue(
  t: TFunction,
  formatters: Formatters,
  { type, value }: { type: PropertyType; value: PropertyData },
): string {
  if (value === null) return '';
  if (Array.isArray(value)) return value.join(', ');
  if (typeof value === 'boolean') return value ? t('common.yes') : t('common.no');
  if (typeof value === 'number') return formatters.formatNumber(value);
  const dateMatch = type === 'date' || type === 'datetime' ? ISO_DATE_PATTERN.exec(value) : null;
  return dateMatch && isValid(parseISO(value))
    ? [formatters.formatDate(dateMatch[1]), dateMatch[2]].filter(Boolean).join(', ')
    : value;
}
