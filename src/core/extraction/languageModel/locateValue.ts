import { isValidIBAN } from 'ibantools';
import { foldToAlphanumeric } from '../../text/foldText';
import { getMatchRange, type TextRange } from '../../text/textRange';
import { parseCurrency } from '../parsing/currencySymbols';
import { detectDateOrder } from '../parsing/dateOrder';
import { normalizeIban } from '../parsing/iban';
import { matchAmounts } from '../parsing/matchAmounts';
import { matchDates } from '../parsing/matchDates';
import { parseNumber } from '../parsing/parseNumber';
import { listCurrencyMentions } from '../rules/findCurrency';
import type { Mention } from '../rules/rankCandidates';
import type { TextRow } from '../text/textRows';

/** Finds where `rows` print the value that `text` spells. Returns null when they do not. */
export type LocateValue = (
  text: string,
  rows: TextRow[],
  locale: string,
) => Mention<string | number> | null;

function findMention<Value>(
  rows: TextRow[],
  findInRow: (row: TextRow) => (TextRange & { value: Value }) | undefined,
): Mention<Value> | null {
  for (const row of rows) {
    const match = findInRow(row);
    if (match) return { ...match, row };
  }
  return null;
}

/** The runs of letters and digits in `text`. */
function listTokens(text: string): (TextRange & { key: string })[] {
  return Array.from(text.matchAll(/[\p{L}\p{N}]+/gu), (match) => ({
    key: foldToAlphanumeric(match[0]),
    ...getMatchRange(match),
  }));
}

export const locateDate: LocateValue = (text, rows, locale) => {
  const order = detectDateOrder(rows, locale);
  const [date] = matchDates(text, order);
  if (!date) return null;
  return findMention(rows, (row) =>
    matchDates(row.text, order).find(({ value }) => value === date.value),
  );
};

/** The sign is the printed one. */
export const locateAmount: LocateValue = (text, rows, locale) => {
  const amount = matchAmounts(text)[0]?.value ?? parseNumber(text, locale);
  if (amount === null) return null;
  return findMention(rows, (row) =>
    matchAmounts(row.text).find(({ value }) => Math.abs(value) === Math.abs(amount)),
  );
};

function locateNumericWord(value: number, rows: TextRow[], locale: string): Mention<number> | null {
  return findMention(rows, ({ words, wordOffsets }) => {
    const wordIndex = words.findIndex((word) => parseNumber(word.text, locale) === value);
    if (wordIndex < 0) return undefined;
    const start = wordOffsets[wordIndex];
    return { value, start, end: start + words[wordIndex].text.length };
  });
}

/** Any number, such as the 312 of "312 kWh". */
export const locateNumber: LocateValue = (text, rows, locale) => {
  const amount = locateAmount(text, rows, locale);
  if (amount) return amount;
  const value = parseNumber(text.replace(/\D+$/, ''), locale);
  return value === null ? null : locateNumericWord(value, rows, locale);
};

export const locateCurrency: LocateValue = (text, rows, locale) => {
  const currency = parseCurrency(text, locale);
  return findMention(rows, (row) =>
    listCurrencyMentions(row, locale).find(({ value }) => value === currency),
  );
};

/** Ignores case, accents and punctuation, but matches only whole tokens: 123 is not in 1234. */
export const locateText: LocateValue = (text, rows) => {
  const expectedKey = foldToAlphanumeric(text);
  return findMention(rows, (row) => {
    if (!foldToAlphanumeric(row.text).includes(expectedKey)) return undefined;
    const tokens = listTokens(row.text);
    for (const [firstIndex, { start }] of tokens.entries()) {
      let key = '';
      for (const token of tokens.slice(firstIndex)) {
        key += token.key;
        if (key === expectedKey) return { value: text, start, end: token.end };
        if (!expectedKey.startsWith(key)) break;
      }
    }
    return undefined;
  });
};

export const locateIban: LocateValue = (text, rows, locale) => {
  const iban = normalizeIban(text);
  return isValidIBAN(iban) ? locateText(iban, rows, locale) : null;
};
