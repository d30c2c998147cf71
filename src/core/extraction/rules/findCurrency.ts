import type { FieldCandidate } from '../documentFields';
import { CURRENCY_SOURCE, parseCurrency } from '../parsing/currencySymbols';
import type { TextRow } from '../text/textRows';
import type { LabelledAmount } from './labelAmounts';
import { rankCandidates, type Mention } from './rankCandidates';

const SCORES = { besideTotal: 2, besideAmount: 1, elsewhere: 0 };
const CURRENCY_PATTERN = new RegExp(CURRENCY_SOURCE, 'gi');

/** Away from an amount, a lower-case match is an ordinary word, such as "try". */
export function listCurrencyMentions(row: TextRow, locale: string): Mention<string>[] {
  return [...row.text.matchAll(CURRENCY_PATTERN)].flatMap(({ 0: symbol, index: start }) => {
    const value = /^Euro|^[^a-z]+$/.test(symbol) ? parseCurrency(symbol, locale) : null;
    return value ? { value, row, start, end: start + symbol.length } : [];
  });
}

/** The currency beside the total wins, then one beside another amount, then one in a heading. */
export function findCurrency(
  rows: TextRow[],
  amounts: LabelledAmount[],
  { totalAmount, locale }: { totalAmount: number | undefined; locale: string },
): FieldCandidate<string>[] {
  const adjacentMentions = amounts.flatMap((amount) => {
    const value = amount.currencySymbol && parseCurrency(amount.currencySymbol, locale);
    const score = amount.value === totalAmount ? SCORES.besideTotal : SCORES.besideAmount;
    return value ? { ...amount, value, score } : [];
  });
  if (adjacentMentions.length > 0 || amounts.length === 0) return rankCandidates(adjacentMentions);
  const otherMentions = rows.flatMap((row) => listCurrencyMentions(row, locale));
  return rankCandidates(otherMentions.map((mention) => ({ ...mention, score: SCORES.elsewhere })));
}
