import { matchAmounts } from '../../extraction/parsing/matchAmounts';
import { matchCompactDates, matchDates } from '../../extraction/parsing/matchDates';
import { findSubstringRanges, type TextRange } from '../../text/textRange';
import { computeTokenKey, TOKEN_PATTERN } from './matchKey';
import type { SearchTerm } from './searchTerms';

/** Returns the ranges of `text` that repeat hidden text. They are unordered and can overlap. */
export type TextMatcher = (text: string) => TextRange[];

type ValueParser = (text: string) => (TextRange & { value: string | number })[];

/** A date or an amount is the same value in every notation. */
const VALUE_PARSERS: ValueParser[] = [
  (text) => [
    ...matchDates(text, 'dayFirst'),
    ...matchDates(text, 'monthFirst'),
    ...matchCompactDates(text, 'dayFirst'),
  ],
  (text) => matchAmounts(text).map((amount) => ({ ...amount, value: Math.abs(amount.value) })),
];

function createValueMatcher(hiddenTexts: string[], parseValues: ValueParser): TextMatcher {
  const hiddenValues = new Set(hiddenTexts.flatMap(parseValues).map(({ value }) => value));
  if (hiddenValues.size === 0) return () => [];
  return (text) => parseValues(text).filter(({ value }) => hiddenValues.has(value));
}

function matchTerms(text: string, terms: SearchTerm[]): TextRange[] {
  let textKey = '';
  const tokensByKeyIndex: TextRange[] = [];
  for (const { 0: tokenText, index } of text.matchAll(TOKEN_PATTERN)) {
    const token = { start: index, end: index + tokenText.length };
    textKey += computeTokenKey(tokenText);
    while (tokensByKeyIndex.length < textKey.length) tokensByKeyIndex.push(token);
  }

  const ranges: TextRange[] = [];
  for (const { key, canMatchSubstring } of terms) {
    for (const { start, end } of findSubstringRanges(textKey, key)) {
      const [firstToken, lastToken] = [tokensByKeyIndex[start], tokensByKeyIndex[end - 1]];
      const isAtBoundaries =
        tokensByKeyIndex[start - 1] !== firstToken && tokensByKeyIndex[end] !== lastToken;
      if (canMatchSubstring || isAtBoundaries) {
        ranges.push({ start: firstToken.start, end: lastToken.end });
      }
    }
  }
  return ranges;
}

export function createTextMatcher(
  hiddenTexts: string[],
  listTerms: (hiddenText: string) => SearchTerm[],
): TextMatcher {
  if (hiddenTexts.length === 0) return () => [];
  const distinctTexts = [...new Set(hiddenTexts)];
  const terms = distinctTexts.flatMap(listTerms);
  const valueMatchers = VALUE_PARSERS.map((parser) => createValueMatcher(distinctTexts, parser));
  return (text) => [
    ...matchTerms(text, terms),
    ...valueMatchers.flatMap((matchValues) => matchValues(text)),
  ];
}
