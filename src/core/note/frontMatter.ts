import { stringify } from 'yaml';
import type { PropertyData, PropertyValue, ValueSource } from '../model/property';
import { normalizeText, splitLinkSyntax, splitPluginSyntax } from './inertText';
import { normalizeTags } from './tags';

export type NoteProperty = Pick<PropertyValue, 'key' | 'type' | 'value' | 'source'>;

const SCANNED_SOURCES: ValueSource[] = ['qr', 'model', 'rules'];

/** A link that the user typed, such as `[[City Utilities]]`, is intended and stays a link. */
function formatText(text: string, source: ValueSource): string {
  const line = normalizeText(text)
    .replace(/[\n\t]+/g, ' ')
    .trim();
  return SCANNED_SOURCES.includes(source) ? splitLinkSyntax(splitPluginSyntax(line)) : line;
}

/** Empty values become null, because the search `[key:null]` matches neither `""` nor `[]`. */
function formatValue({ type, value, source }: NoteProperty): PropertyData {
  if (typeof value === 'string') return formatText(value, source) || null;
  if (!Array.isArray(value)) return value;
  const items =
    type === 'tags'
      ? normalizeTags(value)
      : value.map((item) => formatText(item, source)).filter((item) => item !== '');
  return items.length > 0 ? items : null;
}

function isDefaultKept({ value, source }: NoteProperty): boolean {
  return source === 'template' || (value === null && source !== 'user');
}

/** Keeps the key order of `defaultValues`, and appends other keys. Returns "" without any key. */
export function formatFrontMatter(
  properties: NoteProperty[],
  defaultValues = new Map<string, unknown>(),
): string {
  const values = new Map(defaultValues);
  for (const property of properties) {
    const hasDefault = (defaultValues.get(property.key) ?? null) !== null;
    if (hasDefault && isDefaultKept(property)) continue;
    values.set(property.key, formatValue(property));
  }
  if (values.size === 0) return '';
  const yaml = stringify(values, { nullStr: '', lineWidth: 0, aliasDuplicateObjects: false });
  return `---\n${yaml}---`;
}
