import type { PropertyData, PropertyType } from '../model/property';
import { convertToPropertyData } from '../template/propertyTypes';
import { parsePropertyInput } from './parsePropertyInput';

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

/** Another template can give a key another type. A value that does not fit stays as it was typed. */
export function convertTypedValue(
  value: PropertyData,
  type: PropertyType,
  options: { locale: string },
): PropertyData {
  if (isEmptyValue(value)) return value;
  const input =
    typeof value === 'string' && type !== 'list' ? parsePropertyInput(type, value, options) : null;
  return input?.value ?? convertToPropertyData(value, type) ?? value;
}
