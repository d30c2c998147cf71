import { CURRENCY_SOURCE } from './currencySymbols';
import { parseLocale } from './locale';

const DECIMAL_POINT_LANGUAGES = ['en', 'ja', 'zh', 'ko', 'th', 'he', 'hi', 'ms'];
const DECIMAL_POINT_REGIONS = ['CH', 'LI', 'MX', 'US'];

const OUTER_CURRENCY_PATTERN = new RegExp(`^([-+−]?)${CURRENCY_SOURCE}|${CURRENCY_SOURCE}$`, 'i');
const DECIMAL_POINT_PATTERN =
  /^([-+−]?)(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{2,3})*[,'’\s]\d{3})(?:\.(\d*|[-–—]+))?$/;
const DECIMAL_COMMA_PATTERN = /^([-+−]?)(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d*|[-–—]+))?$/;
/** A number with more digits would be rounded. */
const MAX_DIGIT_COUNT = 15;

/**
 * Parses a text that is one number, with a decimal point or comma, digit groups and an optional
 * currency. `locale` decides only where both readings are valid, as for "1.234".
 */
export function parseNumber(text: string, locale: string): number | null {
  const numberText = text.trim().replace(OUTER_CURRENCY_PATTERN, '$1').trim();
  const digitCount = numberText.replace(/\D/g, '').length;
  if (digitCount === 0 || digitCount > MAX_DIGIT_COUNT) return null;

  const { language, region } = parseLocale(locale);
  const pointMatch = DECIMAL_POINT_PATTERN.exec(numberText);
  const commaMatch = DECIMAL_COMMA_PATTERN.exec(numberText);
  const prefersPoint =
    DECIMAL_POINT_LANGUAGES.includes(language) || DECIMAL_POINT_REGIONS.includes(region);
  const match = prefersPoint ? (pointMatch ?? commaMatch) : (commaMatch ?? pointMatch);
  if (!match) return null;

  const [, sign, integerText, fractionText = ''] = match;
  return composeNumber(integerText, fractionText, sign === '-' || sign === '−');
}

/** Ignores everything but the digits of both parts, and never returns negative zero. */
export function composeNumber(
  integerText: string,
  fractionText: string,
  isNegative: boolean,
): number {
  const magnitude = Number(`0${integerText.replace(/\D/g, '')}.${fractionText.replace(/\D/g, '')}`);
  return isNegative && magnitude > 0 ? -magnitude : magnitude;
}
