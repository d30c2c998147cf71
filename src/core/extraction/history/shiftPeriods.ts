import { foldText } from '../../text/foldText';
import { parseLocale } from '../parsing/locale';
import { MONTH_NAMES } from '../vocabulary/monthNames';

/** The dates of a sender's previous document and of the new one, as `YYYY-MM-DD`. */
interface DateChange {
  previousDate: string;
  date: string;
}

const YEAR_SOURCE = String.raw`(?<!\d)(?:19|20)\d\d(?!\d)`;
const YEAR_PATTERN = new RegExp(YEAR_SOURCE, 'g');
/** The month of "2025-03", "2025/03" and "03/2025". */
const MONTH_NUMBER_PATTERN = new RegExp(
  String.raw`(?<=${YEAR_SOURCE}[-/._])(?:0[1-9]|1[0-2])(?!\d)|(?<!\d)(?:0[1-9]|1[0-2])(?=[-/.]${YEAR_SOURCE})`,
  'g',
);
const QUARTER_PATTERN = /\bQ([1-4])\b/g;
const WORD_PATTERN = /\p{L}+/gu;
/** A month name further than this from the document's month is a name, as in "August Weber". */
const MAX_MONTH_DISTANCE = 3;

/** Months are counted from January of the year 0. */
function countMonths(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

function getYear(monthCount: number): number {
  return Math.floor(monthCount / 12);
}

/** The shortest signed distance from the month of `monthCount` to `monthIndex`, -6..5. */
function measureMonthOffset(monthCount: number, monthIndex: number): number {
  return ((monthIndex - (monthCount % 12) + 18) % 12) - 6;
}

/** The month that `word` names. Where languages share a name, that of `locale` wins. */
function findMonthName(
  word: string,
  locale: string,
): { names: string[]; monthIndex: number } | null {
  for (const language of [parseLocale(locale).language, ...Object.keys(MONTH_NAMES)]) {
    const names = MONTH_NAMES[language] ?? '';
    const monthIndex = foldText(names).split(' ').indexOf(foldText(word));
    if (monthIndex >= 0) return { names: names.split(' '), monthIndex };
  }
  return null;
}

/** The months from `documentMonth` to the period that `text` names: -1 for last month's bill. */
function findPeriodOffset(text: string, documentMonth: number, locale: string): number | undefined {
  const monthIndexes = [
    ...(text.match(WORD_PATTERN) ?? []).flatMap(
      (word) => findMonthName(word, locale)?.monthIndex ?? [],
    ),
    ...(text.match(MONTH_NUMBER_PATTERN) ?? []).map((month) => Number(month) - 1),
    ...(text.match(QUARTER_PATTERN) ?? []).map(
      (quarter) => (Number(quarter[1]) - 1) * 3 + (documentMonth % 3),
    ),
  ];
  return monthIndexes
    .map((monthIndex) => measureMonthOffset(documentMonth, monthIndex))
    .find((offset) => Math.abs(offset) <= MAX_MONTH_DISTANCE);
}

function replaceMonth(
  text: string,
  previousIndex: number,
  monthIndex: number,
  locale: string,
): string {
  return text
    .replace(MONTH_NUMBER_PATTERN, (month) =>
      Number(month) - 1 === previousIndex ? String(monthIndex + 1).padStart(2, '0') : month,
    )
    .replace(QUARTER_PATTERN, `Q${Math.floor(monthIndex / 3) + 1}`)
    .replace(WORD_PATTERN, (word) => {
      const month = findMonthName(word, locale);
      if (month?.monthIndex !== previousIndex) return word;
      const name = month.names[monthIndex];
      return word === word.toLowerCase()
        ? name.toLowerCase()
        : name[0].toUpperCase() + name.slice(1);
    });
}

/** Only a year next to `previousYear` is replaced: "Agenda 2040" is a name. */
function replaceYears(
  text: string,
  previousYear: number,
  computeYear: (year: number) => number,
): string {
  return text.replace(YEAR_PATTERN, (year) =>
    Math.abs(Number(year) - previousYear) <= 1 ? String(computeYear(Number(year))) : year,
  );
}

/** Moves the month, quarter and year in a title or tag by the time between the two documents. */
export function shiftPeriods(
  text: string,
  { previousDate, date }: DateChange,
  locale: string,
): string {
  const periodOffset = findPeriodOffset(text, countMonths(previousDate), locale);
  const previousMonth = countMonths(previousDate) + (periodOffset ?? 0);
  const month = countMonths(date) + (periodOffset ?? 0);
  const shiftedText =
    periodOffset === undefined ? text : replaceMonth(text, previousMonth % 12, month % 12, locale);
  const previousYear = getYear(previousMonth);
  return replaceYears(shiftedText, previousYear, (year) => year + getYear(month) - previousYear);
}

/** Sets the year in a directory, and a month or quarter after it, to the new document's. */
export function updateDirectoryDate(directory: string, change: DateChange, locale: string): string {
  const yearIndex = directory.search(YEAR_PATTERN);
  if (yearIndex < 0) return directory;
  // A fiscal year such as "2024-2025" keeps its two different years.
  if (new Set(directory.match(YEAR_PATTERN)).size > 1) {
    return shiftPeriods(directory, change, locale);
  }
  const [previousMonth, month] = [countMonths(change.previousDate), countMonths(change.date)];
  const datedPart = replaceMonth(
    directory.slice(yearIndex),
    previousMonth % 12,
    month % 12,
    locale,
  );
  return (
    directory.slice(0, yearIndex) +
    replaceYears(datedPart, getYear(previousMonth), () => getYear(month))
  );
}
