import type { TextRow } from '../text/textRows';
import { parseLocale } from './locale';
import { matchDates, type DateOrder } from './matchDates';

const MONTH_FIRST_REGIONS = ['US', 'PR', 'PH', 'CN', 'JP', 'KR', 'TW'];

const ORDER_DEPENDENT_DATE_PATTERN = /(?<![\w/-])(\d\d?)([-/])(\d\d?)\2(?:\d\d){1,2}(?![\w/-])/g;
/** A state and its ZIP code, as in "Austin, TX 78701". */
const US_ADDRESS_PATTERN =
  /\b(?:A[KLRZ]|C[AOT]|DC|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]),? \d{5}(?:-\d{4})?(?=$|\t| [^\w:])/m;
/** Currencies and taxes of countries that write the day first. */
const DAY_FIRST_CLUE_PATTERN = /[€£]|\b(?:EUR|GBP|CHF|VAT|MwSt|TVA|BTW|IVA)\b/;

export function getLocaleDateOrder(locale: string): DateOrder {
  const { language, region } = parseLocale(locale);
  const isMonthFirst =
    MONTH_FIRST_REGIONS.includes(region) || (language === 'en' && ['', 'CA'].includes(region));
  return isMonthFirst ? 'monthFirst' : 'dayFirst';
}

/** Decided by the dates that are valid in one order only, then by the country, then by `locale`. */
export function detectDateOrder(rows: TextRow[], locale: string): DateOrder {
  const documentText = rows.map(({ text }) => text).join('\n');
  let dayFirstMargin = 0;
  for (const [dateText, first, , second] of documentText.matchAll(ORDER_DEPENDENT_DATE_PATTERN)) {
    if (matchDates(dateText, 'dayFirst').length === 0) continue;
    if (Number(first) > 12) dayFirstMargin++;
    if (Number(second) > 12) dayFirstMargin--;
  }
  if (dayFirstMargin !== 0) return dayFirstMargin > 0 ? 'dayFirst' : 'monthFirst';

  const hasUsAddress = US_ADDRESS_PATTERN.test(documentText);
  if (hasUsAddress === DAY_FIRST_CLUE_PATTERN.test(documentText)) return getLocaleDateOrder(locale);
  return hasUsAddress ? 'monthFirst' : 'dayFirst';
}
