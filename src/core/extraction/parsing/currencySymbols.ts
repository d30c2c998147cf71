import {
  CURRENCIES_BY_SYMBOL,
  CURRENCY_CODES,
  REGIONAL_CURRENCIES_BY_SYMBOL,
} from '../vocabulary/currencies';
import { parseLocale } from './locale';

const SYMBOLS = [...Object.keys(CURRENCIES_BY_SYMBOL), ...CURRENCY_CODES].sort(
  (first, second) => second.length - first.length,
);

const SYMBOLS_BY_LOWER_CASE = new Map(SYMBOLS.map((symbol) => [symbol.toLowerCase(), symbol]));

/** Matches a currency symbol or code that is not part of a word. It needs the flag "i". */
export const CURRENCY_SOURCE = `(?<![a-zà-ü])(?:${SYMBOLS.join('|').replace(/[$.]/g, '\\$&')})(?![a-zà-ü])`;
export const CURRENCY_PATTERN = new RegExp(CURRENCY_SOURCE, 'gi');

function findSymbol(text: string): string | undefined {
  return SYMBOLS_BY_LOWER_CASE.get(text.toLowerCase());
}

/** True for a spelling such as "try" or "Sek", which is more often a word than a currency. */
export function isLikelyWord(symbolText: string): boolean {
  return (
    /[a-z]/.test(symbolText) && findSymbol(symbolText) !== symbolText && !/^eur/i.test(symbolText)
  );
}

/**
 * The ISO 4217 code for a symbol or code in any case, or null. A symbol that countries share is the
 * one of `namedCodes` that uses it, otherwise the currency of the region of `locale`.
 */
export function parseCurrency(
  text: string,
  locale: string,
  namedCodes: string[] = [],
): string | null {
  const symbol = findSymbol(text);
  if (!symbol) return null;
  if (CURRENCY_CODES.includes(symbol)) return symbol;
  const codesByRegion = REGIONAL_CURRENCIES_BY_SYMBOL[symbol] ?? {};
  const namedCode = namedCodes.find((code) => Object.values(codesByRegion).includes(code));
  return namedCode ?? codesByRegion[parseLocale(locale).region] ?? CURRENCIES_BY_SYMBOL[symbol];
}
