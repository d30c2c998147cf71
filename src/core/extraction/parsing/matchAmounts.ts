import { getMatchRange, type TextRange } from '../../text/textRange';
import { CURRENCY_SOURCE, isLikelyWord } from './currencySymbols';
import { composeNumber } from './parseNumber';
import { repairDigits } from './repairDigits';

/** The range covers the number, without its sign and currency. */
export interface AmountMatch extends TextRange {
  value: number;
  /** The adjacent symbol or code as it is printed. */
  currencySymbol: string | null;
}

const INTEGER_SOURCES = [
  String.raw`[1-9]\d{0,2}(?:\.\d{3}){1,3}(?!\.\d)`, // 1.234.567
  String.raw`[1-9]\d{0,2}(?:,\d{2,3}){0,2},\d{3}(?!,\d)`, // 1,234,567 and 12,34,567
  String.raw`[1-9]\d{0,2}(?:['’ \u00a0\u202f]\d{3}){1,3}`, // 1'234'567 and 1 234 567
  String.raw`\d{1,9}`,
  String.raw`(?<![a-z.])(?=\.\d\d)`, // .50
];
const FRACTION_SOURCES = [
  String.raw`[.,]\d\d?`,
  String.raw`[.,][-–—]{1,2}`, // 12,–
  String.raw`€\d\d`, // 12€50
  String.raw`(?:[.,] | [.,] ?)\d\d(?=$|\t| ?€| [a-z]{1,3}$)`, // 12, 50 with a space from OCR
];
/** Dates, times, percentages and longer numbers contain no amount. */
const NUMBER_PATTERN = new RegExp(
  String.raw`(?=[\d.])(?<!\d[.,:/]?)(${INTEGER_SOURCES.join('|')})(${FRACTION_SOURCES.join('|')})?(?![.,:/]?\d| ?%)`,
  'gi',
);

const CONTEXT_LENGTH = 12;
/** The optional digit shows that another number is adjacent to the same symbol. */
const LEADING_CURRENCY_PATTERN = new RegExp(
  String.raw`(\d ?)?(${CURRENCY_SOURCE})[\s:*)]*[-−]?$`,
  'i',
);
const TRAILING_CURRENCY_PATTERN = new RegExp(String.raw`^-?\s?(${CURRENCY_SOURCE})( ?-?\d)?`, 'i');
const LEADING_MINUS_PATTERN = new RegExp(
  String.raw`(?<![-\d])[-−–](?:${CURRENCY_SOURCE}\s?)?$`,
  'i',
);
const TRAILING_MINUS_PATTERN = /^-(?![-\w])/;

/** A symbol between two numbers belongs to the one with a fraction: "2 € 12,50" is one amount. */
function findCurrencySymbol(before: string, after: string, hasFraction: boolean): string | null {
  const [, previousDigit, leadingSymbol] = LEADING_CURRENCY_PATTERN.exec(before) ?? [];
  // "$ 35a" is a misread "§ 35a", and "$5M" is not 5.
  const isWholeAmount = !previousDigit && !/^[a-z]/i.test(after);
  if (leadingSymbol && (hasFraction || isWholeAmount)) return leadingSymbol;
  const [, trailingSymbol, nextDigit] = TRAILING_CURRENCY_PATTERN.exec(after) ?? [];
  return trailingSymbol && (hasFraction || !nextDigit) ? trailingSymbol : null;
}

function isAmount(fractionText: string, currencySymbol: string | null, after: string): boolean {
  // In German opening hours, "Fr." is Friday: "Fr. 8.00 - 12.30 Uhr".
  const isTime =
    /^ ?Uhr\b/.test(after) || (currencySymbol === 'Fr.' && /^ ?(?:[-–]|bis) ?\d/.test(after));
  const hasCents = /\d\d|[-–—]/.test(fractionText);
  return !isTime && (hasCents || (currencySymbol !== null && !isLikelyWord(currencySymbol)));
}

/** The numbers in `text` that have two decimals or an adjacent currency, from left to right. */
export function matchAmounts(text: string): AmountMatch[] {
  if (!/\d/.test(text)) return [];
  const amounts: AmountMatch[] = [];
  for (const match of repairDigits(text).matchAll(NUMBER_PATTERN)) {
    const [, integerText, fractionText = ''] = match;
    const { start, end } = getMatchRange(match);
    const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
    const after = text.slice(end, end + CONTEXT_LENGTH);
    const currencySymbol = fractionText.startsWith('€')
      ? '€'
      : findCurrencySymbol(before, after, fractionText !== '');
    if (!isAmount(fractionText, currencySymbol, after)) continue;

    const isNegative = LEADING_MINUS_PATTERN.test(before) || TRAILING_MINUS_PATTERN.test(after);
    const value = composeNumber(integerText, fractionText, isNegative);
    amounts.push({ value, currencySymbol, start, end });
  }
  return amounts;
}

export function containsAmount(text: string): boolean {
  return matchAmounts(text).length > 0;
}
