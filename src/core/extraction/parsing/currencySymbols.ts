import {
  CURRENCIES_BY_SYMBOL,
  CURRENCY_CODES,
  REGIONAL_CURRENCIES_BY_SYMBOL,
} from '../vocabulary/currencies';
import { parseLocale } from './locale';

const SYMBOLS = [...Object.keys(CURRENCIES_BY_SYMBOL), ...CURRENCY_CODES].sort(
  (first, second) => second.length - first.length,
);

/** Matches a currency symbol or code that is not part of a word. It needs the flag "i". */
export const CURRENCY_SOURCE = `(?<![a-zà-ü])(?:${SYMBOLS.join('|').replace(/[$.]/g, '\\$&')})(?![a-zà-ü])`;

/** The ISO 4217 code for a symbol or code in any case. Null when it is unknown or ambiguous. */
export function parseCurrency(text: string, locale: string): string | null {
  const symbol = SYMBOLS.find((candidate) => candidate.toLowerCase() === text.toLowerCase());
  if (!symbol) return null;
  if (CURRENCY_CODES.includes(symbol)) return symbol;
  const { region } = parseLocale(locale);
  return REGIONAL_CURRENCIES_BY_SYMBOL[symbol]?.[region] ?? CURRENCIES_BY_SYMBOL[symbol];
}
