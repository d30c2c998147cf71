import type { VaultSettings } from '../model/destination';
import type { PropertyData, PropertyDefinition, PropertyType } from '../model/property';
import { findPlaceholders, formatPlaceholder, TOKEN_PATTERN } from './placeholderTokens';
import {
  convertToPropertyData,
  type FlatValue,
  inferTypeFromKey,
  inferTypeFromValue,
  isFlatValue,
  listItems,
  RESERVED_KEY_TYPES,
} from './propertyTypes';
import { resolveFrontMatter } from './resolveFrontMatter';
import type { DatePlaceholder, Template, TemplateContext } from './template';

const ISO_FORMATS: Partial<Record<PropertyType, string>> = {
  date: 'YYYY-MM-DD',
  datetime: 'YYYY-MM-DDTHH:mm:ss',
};

/** Empty unless the value of `key` consists only of date and time placeholders and separators. */
function findDatePlaceholders(template: Template, key: string): DatePlaceholder[] {
  const source = template.frontMatter.get(key);
  if (typeof source !== 'string' || /[^\sT,./:-]/.test(source.replace(TOKEN_PATTERN, ''))) {
    return [];
  }
  const placeholders = findPlaceholders(source, template.placeholders);
  return placeholders.every((placeholder) => 'offset' in placeholder) ? placeholders : [];
}

function findDeclaredType(key: string, { propertyTypes }: VaultSettings): PropertyType | null {
  const name = key.toLowerCase();
  return (
    RESERVED_KEY_TYPES.get(name) ??
    (Object.hasOwn(propertyTypes, name) ? propertyTypes[name] : null)
  );
}

/** `{{date}}` is a date in any display format. `id: {{date:YYYYMMDD}}` is not meant as one. */
function inferTypeFromPlaceholders(
  key: string,
  placeholders: DatePlaceholder[],
): PropertyType | null {
  const [first, second] = placeholders;
  if (first?.kind !== 'date') return null;
  const { format } = first;
  if (second) return format === null && second.kind === 'time' ? 'datetime' : null;
  if (format === null) return 'date';
  const isCalendarDay = format.includes('D') && !/h/i.test(format);
  return isCalendarDay && inferTypeFromKey(key) === 'date' ? 'date' : null;
}

/** Defines a property that no template gives a value for. */
export function definePropertyForKey(key: string, settings: VaultSettings): PropertyDefinition {
  return {
    key,
    type: findDeclaredType(key, settings) ?? inferTypeFromKey(key),
    defaultValue: null,
  };
}

/** One definition for each top-level key, in the template's order, except for nested values. */
export function listPropertyDefinitions(
  template: Template,
  settings: VaultSettings,
  context: TemplateContext,
): PropertyDefinition[] {
  function defineProperty(key: string, value: FlatValue): PropertyDefinition {
    const datePlaceholders = findDatePlaceholders(template, key);
    const type =
      findDeclaredType(key, settings) ??
      inferTypeFromPlaceholders(key, datePlaceholders) ??
      inferTypeFromValue(value) ??
      inferTypeFromKey(key);
    const format = ISO_FORMATS[type];
    const defaultValue =
      format && datePlaceholders.length > 0
        ? formatPlaceholder({ ...datePlaceholders[0], format }, settings, context)
        : convertToPropertyData(value, type);
    return { key, type, defaultValue };
  }

  return [...resolveFrontMatter(template, settings, context)].flatMap(([key, value]) =>
    isFlatValue(value) ? [defineProperty(key, value)] : [],
  );
}

/** Keeps the template's own `value` where the form only shows it as text, or cannot show it. */
function selectDefaultValue(
  value: FlatValue,
  type: PropertyType,
  formValue: PropertyData,
): FlatValue {
  const items = listItems(value);
  if (items.length === 0) return null;
  if (type === 'list') return items;
  return type === 'text' ? value : (formValue ?? value);
}

/** The front matter of a note in which no property is filled in, nested values included. */
export function resolveDefaultValues(
  template: Template,
  settings: VaultSettings,
  context: TemplateContext,
): Map<string, unknown> {
  const values = resolveFrontMatter(template, settings, context);
  for (const { key, type, defaultValue } of listPropertyDefinitions(template, settings, context)) {
    const value = values.get(key);
    if (isFlatValue(value)) values.set(key, selectDefaultValue(value, type, defaultValue));
  }
  return values;
}
