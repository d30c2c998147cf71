import { foldText } from '../../text/foldText';
import { areRangesOverlapping, getMatchRange, type TextRange } from '../../text/textRange';
import { MONTH_NAMES, MONTH_VARIANTS } from '../vocabulary/monthNames';
import { repairDigits } from './repairDigits';

/** How to read a date such as 7/10/14, which is valid in both orders. */
export type DateOrder = 'dayFirst' | 'monthFirst';

interface DateMatch extends TextRange {
  /** `YYYY-MM-DD`. */
  value: string;
}

/** Two-digit years from this one on are in the 20th century. */
const CENTURY_PIVOT_YEAR = 60;

const MONTHS_BY_NAME = new Map<string, number>([
  ...Object.values(MONTH_NAMES).flatMap((names) =>
    foldText(names)
      .split(' ')
      .flatMap((name, index) =>
        [name, name.slice(0, 3), name.slice(0, 4)].map((key) => [key, index + 1] as const),
      ),
  ),
  ...Object.entries(MONTH_VARIANTS),
]);

/** `month` is a number or a name. Returns null when the calendar has no such day. */
function createIsoDate(year: string, month: string, day: string): string | null {
  const century = Number(year) < CENTURY_PIVOT_YEAR ? 2000 : 1900;
  const fullYear = Number(year) + (year.length === 2 ? century : 0);
  const monthIndex = (Number(month) || (MONTHS_BY_NAME.get(foldText(month)) ?? 0)) - 1;
  const date = new Date(Date.UTC(fullYear, monthIndex, Number(day)));
  return date.getUTCMonth() === monthIndex ? date.toISOString().slice(0, 10) : null;
}

/** Reads `first` and `second` in `order`, or in the other order if only that gives a valid date. */
function createOrderedDate(
  first: string,
  second: string,
  year: string,
  order: DateOrder,
): string | null {
  const dayFirstDate = createIsoDate(year, second, first);
  const monthFirstDate = createIsoDate(year, first, second);
  return order === 'dayFirst' ? (dayFirstDate ?? monthFirstDate) : (monthFirstDate ?? dayFirstDate);
}

interface DateFormat {
  pattern: RegExp;
  parse: (match: string[], order: DateOrder) => string | null;
}

const FULL_YEAR = String.raw`(?:19|20)\d\d`;
const MONTH_NAME = '([a-zà-ü]{3,10})';
const ORDINAL_SUFFIX = '(?:st|nd|rd|th|er|[º°])?';
/** Two digits that continue as a time, an amount or a code are not a year. */
const YEAR = String.raw`(${FULL_YEAR}(?!\d|[.,/]\d)|\d\d(?![\da-z%]|[.,:/]\d))`;

/** A date does not start inside a longer number. */
function compileFormat(source: string): RegExp {
  return new RegExp(String.raw`(?=\d)(?<!\d[.,/]?)${source}`, 'gi');
}

/** Where two matches overlap, the earlier format wins. */
const DATE_FORMATS: DateFormat[] = [
  {
    // 2025-03-04, 2025/3/4, 2025-Mar-04
    pattern: compileFormat(String.raw`(${FULL_YEAR})([-/.])(\d\d?|[a-z]{3})\2(\d\d?)(?!\d)`),
    parse: ([, year, , month, day]) => createIsoDate(year, month, day),
  },
  {
    // 04.03.2025, 4. 3. 25
    pattern: compileFormat(String.raw`(\d\d?) ?\. ?(\d\d?) ?\. ?${YEAR}`),
    parse: ([, day, month, year]) => createIsoDate(year, month, day),
  },
  {
    // 04,03.2025, where OCR read a dot as a comma
    pattern: compileFormat(String.raw`(\d\d)[.,](\d\d)[.,](${FULL_YEAR})(?!\d)`),
    parse: ([, day, month, year]) => createIsoDate(year, month, day),
  },
  {
    // 04/03/2025, 3-4-25
    pattern: compileFormat(String.raw`(\d\d?) ?([-/]) ?(\d\d?) ?\2 ?${YEAR}(?!\2\d)`),
    parse: ([, first, , second, year], order) => createOrderedDate(first, second, year, order),
  },
  {
    // 4. März 2025, 1er mars 2025, 4 de marzo de 2025, 04-MAR-25
    pattern: compileFormat(
      String.raw`(\d\d?)${ORDINAL_SUFFIX}[-./ ]{0,3}(?:de |of |day of )?${MONTH_NAME}[-.,/ '’]{0,3}(?:del? )?${YEAR}`,
    ),
    parse: ([, day, month, year]) => createIsoDate(year, month, day),
  },
  {
    // March 4th, 2025, Mar 4 '25
    pattern: new RegExp(
      String.raw`\b${MONTH_NAME}[-./ ]{0,2}(\d\d?)${ORDINAL_SUFFIX}[-.,/ '’]{1,3}${YEAR}`,
      'gi',
    ),
    parse: ([, month, day, year]) => createIsoDate(year, month, day),
  },
];

/** The complete dates in `text`, from left to right. */
export function matchDates(text: string, order: DateOrder): DateMatch[] {
  if (!/\d\d/.test(text)) return [];
  const repairedText = repairDigits(text);
  const dates: DateMatch[] = [];
  for (const { pattern, parse } of DATE_FORMATS) {
    for (const match of repairedText.matchAll(pattern)) {
      const range = getMatchRange(match);
      const value = parse(match, order);
      const isOverlapping = dates.some((date) => areRangesOverlapping(date, range));
      if (value && !isOverlapping) dates.push({ value, ...range });
    }
  }
  return dates.sort((first, second) => first.start - second.start);
}

export function containsDate(text: string): boolean {
  return matchDates(text, 'dayFirst').length > 0;
}

/** The eight-digit numbers in `text` that are valid dates, such as 20250304 and 04032025. */
export function matchCompactDates(text: string, order: DateOrder): DateMatch[] {
  return [...text.matchAll(/\b(\d\d)(\d\d)(\d\d)(\d\d)\b/g)].flatMap((match) => {
    const [, first, second, third, fourth] = match;
    const value =
      (first === '20' ? createIsoDate(first + second, third, fourth) : null) ??
      (third === '20' ? createOrderedDate(first, second, third + fourth, order) : null);
    return value ? { value, ...getMatchRange(match) } : [];
  });
}
