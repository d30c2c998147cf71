import type { DateOffset, Placeholder } from './template';

const CORE_DATE_PATTERN = /^(date|time)\s*(?:([+-]\d{1,4})([ymwdhs])\s*)?(?::(.*))?$/i;
const ISO_DURATION_PATTERN = /^(-?)P((?:-?\d{1,4}[YMWD])+)$/;
const CALL_PATTERN = /^(?:await\s+)?(tp\.\w+\.\w+)\s*\(([^]*)\)$/;
const STRING_PATTERN = /^(?:"([^"\\\n]*)"|'([^'\\\n]*)'|`([^`\\$\n]*)`)$/;
const ARGUMENT_PATTERN = /(?:"[^"]*"|'[^']*'|`[^`]*`|[^,])+/g;

const OFFSET_UNITS: Record<string, keyof DateOffset> = {
  y: 'years',
  M: 'months',
  w: 'weeks',
  d: 'days',
  h: 'hours',
  m: 'minutes',
  s: 'seconds',
};

const TEMPLATER_DATE_FUNCTIONS = new Map([
  ['tp.date.now', { format: 'YYYY-MM-DD', days: 0 }],
  ['tp.date.tomorrow', { format: 'YYYY-MM-DD', days: 1 }],
  ['tp.date.yesterday', { format: 'YYYY-MM-DD', days: -1 }],
  ['tp.file.creation_date', { format: 'YYYY-MM-DD HH:mm', days: 0 }],
  ['tp.file.last_modified_date', { format: 'YYYY-MM-DD HH:mm', days: 0 }],
]);

/** Case matters only between "M" and "m". */
function getOffsetUnit(letter: string): keyof DateOffset {
  return OFFSET_UNITS[letter] ?? OFFSET_UNITS[letter.toLowerCase()];
}

function parseCorePlaceholder(tag: string): Placeholder {
  const expression = tag.slice(2, -2).trim();
  if (expression.toLowerCase() === 'title') return { kind: 'title' };
  const match = CORE_DATE_PATTERN.exec(expression);
  if (!match) return { kind: 'unknown', text: tag };
  const [, name, amount, unitLetter, format] = match;
  return {
    kind: name.toLowerCase() === 'date' ? 'date' : 'time',
    format: format?.trim() || null,
    offset: amount ? { [getOffsetUnit(unitLetter)]: Number(amount) } : {},
  };
}

function parseStringLiteral(expression: string): string | null {
  const match = STRING_PATTERN.exec(expression);
  return match && (match[1] ?? match[2] ?? match[3]);
}

/** Templater takes a number of days or an ISO 8601 duration. Null for any other expression. */
function parseTemplaterOffset(expression: string): DateOffset | null {
  if (/^[+-]?\d{1,5}$/.test(expression)) return { days: Number(expression) };
  const match = ISO_DURATION_PATTERN.exec(parseStringLiteral(expression) ?? '');
  if (!match) return null;
  const sign = match[1] ? -1 : 1;
  const offset: DateOffset = {};
  for (const [, amount, unitLetter] of match[2].matchAll(/(-?\d+)(\D)/g)) {
    offset[getOffsetUnit(unitLetter)] = sign * Number(amount);
  }
  return offset;
}

/** Null unless the call is a date function with a literal format and offset. */
function parseTemplaterDate(functionName: string, argumentText: string): Placeholder | null {
  const defaults = TEMPLATER_DATE_FUNCTIONS.get(functionName);
  if (!defaults) return null;
  const [formatArgument, offsetArgument, referenceArgument] = Array.from(
    argumentText.match(ARGUMENT_PATTERN) ?? [],
    (argument) => argument.trim(),
  );
  const format = formatArgument ? parseStringLiteral(formatArgument) : defaults.format;
  const offset = offsetArgument ? parseTemplaterOffset(offsetArgument) : { days: defaults.days };
  return format && offset && !referenceArgument ? { kind: 'date', format, offset } : null;
}

/** The JavaScript in `tag` is matched against known forms, and never evaluated. */
function parseTemplaterPlaceholder(tag: string): Placeholder {
  // "-" and "_" control whitespace, and "+" marks a dynamic command.
  const expression = tag
    .replace(/^<%[-_]?\+?|[-_]?%>$/g, '')
    .trim()
    .replace(/;$/, '');
  if (expression === 'tp.file.title') return { kind: 'title' };
  const text = parseStringLiteral(expression);
  if (text !== null) return { kind: 'literal', text };
  const [, functionName = '', argumentText = ''] = CALL_PATTERN.exec(expression) ?? [];
  if (functionName === 'tp.file.cursor') return { kind: 'literal', text: '' };
  if (['tp.system.prompt', 'tp.system.suggester'].includes(functionName)) {
    return { kind: 'unknown', text: '' };
  }
  return parseTemplaterDate(functionName, argumentText) ?? { kind: 'script' };
}

/** `tag` is `{{…}}` or `<% … %>`. */
export function parsePlaceholder(tag: string): Placeholder {
  return tag.startsWith('{{') ? parseCorePlaceholder(tag) : parseTemplaterPlaceholder(tag);
}
