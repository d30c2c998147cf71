import type { PropertyData, PropertyType } from '../model/property';
import { normalizeTags } from '../note/tags';
import { foldText } from '../text/foldText';
import { getLocaleDateOrder } from './parsing/dateOrder';
import { matchDates } from './parsing/matchDates';
import { parseNumber } from './parsing/parseNumber';

const TRUE_WORDS = ['true', 'yes', 'y', 'on', '1', 'x', 'ja', 'wahr', 'oui', 'si'];
const FALSE_WORDS = ['false', 'no', 'n', 'off', '0', 'nein', 'falsch', 'non', 'nee'];
const TIME_SUFFIX_PATTERN = /(?:T|,? )([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d))? ?(am|pm|uhr)?$/i;

function parseDate(text: string, locale: string): string | null {
  const [date] = matchDates(text, getLocaleDateOrder(locale));
  return date?.start === 0 && date.end === text.length ? date.value : null;
}

function parseDateTime(text: string, locale: string): string | null {
  const date = parseDate(text.replace(TIME_SUFFIX_PATTERN, ''), locale);
  const [, hourText = '0', minute = '00', second = '00', suffix = ''] =
    TIME_SUFFIX_PATTERN.exec(text) ?? [];
  const isTwelveHourClock = /m$/i.test(suffix);
  const hour = isTwelveHourClock
    ? (Number(hourText) % 12) + (/^p/i.test(suffix) ? 12 : 0)
    : Number(hourText);
  return date && `${date}T${String(hour).padStart(2, '0')}:${minute}:${second}`;
}

function parseCheckbox(text: string): boolean | null {
  if (TRUE_WORDS.includes(foldText(text))) return true;
  return FALSE_WORDS.includes(foldText(text)) ? false : null;
}

function parseList(text: string): string[] {
  return [...new Set(text.split(',').map((item) => item.trim()))].filter(Boolean);
}

function parseValue(type: PropertyType, text: string, locale: string): PropertyData {
  const singleSpacedText = text.replace(/\s+/g, ' ').normalize('NFC');
  switch (type) {
    case 'text':
      return text;
    case 'number':
      return parseNumber(singleSpacedText, locale);
    case 'date':
      return parseDate(singleSpacedText, locale);
    case 'datetime':
      return parseDateTime(singleSpacedText, locale);
    case 'checkbox':
      return parseCheckbox(text);
    case 'list':
      return parseList(text);
    case 'tags': {
      const tags = normalizeTags(text.split(/[,#]/));
      return tags.length > 0 ? tags : null;
    }
  }
}

/** Parses what a user typed. Empty text is the value null; invalid text gives null. */
export function parsePropertyInput(
  type: PropertyType,
  text: string,
  { locale }: { locale: string },
): { value: PropertyData } | null {
  if (text.trim() === '') return { value: null };
  const value = parseValue(type, text.trim(), locale);
  return value === null ? null : { value };
}
