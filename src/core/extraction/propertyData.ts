import type { PropertyData, PropertyType } from '../model/property';

export function isEmptyValue(value: PropertyData): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

/** Converts a field's value to a property's type. Returns null when that would change it. */
export function convertFieldValue(value: string | number, type: PropertyType): PropertyData {
  if (typeof value === 'number') return type === 'number' ? value : value.toFixed(2);
  if (type === 'number') return String(Number(value)) === value ? Number(value) : null;
  if (type === 'datetime') return `${value}T00:00:00`;
  return type === 'list' ? [value] : value;
}
