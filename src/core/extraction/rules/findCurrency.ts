import { getMatchRange } from '../../text/textRange';
import type { FieldCandidate } from '../documentFields';
import { CURRENCY_PATTERN, isLikelyWord, parseCurrency } from '../parsing/currencySymbols';
import type { TextRow } from '../text/textRows';
import { getSpanText } from '../text/textSpan';
import type { LabelledAmount } from './labelAmounts';
import { rankCandidates, type Mention } from './rankCandidates';

const SCORES = { besideTotal: 2, besideAmount: 1, elsewhere: 0 };

export function listCurrencyMentions(row: TextRow, locale: string): Mention<string>[] {
  return [...row.text.matchAll(CURRENCY_PATTERN)].flatMap((match) => {
    const [symbol] = match;
    const value = isLikelyWord(symbol) ? null : parseCurrency(symbol, locale);
    return value ? { value, row, ...getMatchRange(match) } : [];
  });
}

/** The currency beside the total wins, then one beside another amount, then one in a heading. */
export function findCurrency(
  rows: TextRow[],
  amounts: LabelledAmount[],
  { totalAmount, locale }: { totalAmount: number | undefined; locale: string },
): FieldCandidate<string>[] {
  if (amounts.length === 0) return [];
  const mentions = rows.flatMap((row) => listCurrencyMentions(row, locale));
  const namedCodes = [...new Set(mentions.map(getSpanText))];
  const adjacentMentions = amounts.flatMap((amount) => {
    const value = amount.currencySymbol && parseCurrency(amount.currencySymbol, locale, namedCodes);
    const score = amount.value === totalAmount ? SCORES.besideTotal : SCORES.besideAmount;
    return value ? { ...amount, value, score } : [];
  });
  if (adjacentMentions.length > 0) return rankCandidates(adjacentMentions);
  return rankCandidates(mentions.map((mention) => ({ ...mention, score: SCORES.elsewhere })));
}
