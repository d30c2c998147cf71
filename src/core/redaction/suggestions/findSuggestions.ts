import { parsePaymentCode } from '../../extraction/paymentCode/parsePaymentCode';
import type { QrCode } from '../../model/recognition';
import { areRangesOverlapping, type TextRange } from '../../text/textRange';
import { createLeakDetector } from '../matching/leakDetector';
import { computeMatchKey } from '../matching/matchKey';
import { listIdentifyingTerms } from '../matching/searchTerms';
import { createTextMatcher, type TextMatcher } from '../matching/textMatcher';
import type { RedactionTarget } from '../redactionGeometry';
import type { RedactedPage } from '../redactPage';
import { matchSensitiveData, type SensitiveMatch } from './matchSensitiveData';
import { indexPageText } from './textRegions';

export interface RedactionSuggestion {
  kind: SensitiveMatch['kind'] | 'text' | 'qrCode';
  /** True when it repeats text that is redacted elsewhere. */
  isOccurrence: boolean;
  /** As printed. Empty for a QR code. */
  text: string;
  targets: RedactionTarget[];
}

type SuggestedRange = TextRange & Pick<RedactionSuggestion, 'kind'>;
type SuggestionFinder = (pageId: string, page: RedactedPage) => RedactionSuggestion[];

/** Joins ranges that overlap or have one separator between them. */
function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of [...ranges].sort((first, second) => first.start - second.start)) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous && start <= previous.end + 1) previous.end = Math.max(previous.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

function listEncodedValues({ bytes }: QrCode): (string | number | null)[] {
  const payload = new TextDecoder().decode(Uint8Array.from(bytes));
  const paymentCode = parsePaymentCode(bytes);
  // A payment code can have another character set, and has its own notation for the amount.
  return paymentCode
    ? [payload, paymentCode.payee, paymentCode.message, paymentCode.amount]
    : [payload];
}

/** An occurrence grows to the whole of an IBAN, card number or email address that it overlaps. */
function matchSuggestedRanges(text: string, matchOccurrences: TextMatcher): SuggestedRange[] {
  const occurrences = matchOccurrences(text);
  const sensitiveMatches = matchSensitiveData(text);
  const isOccurrence = (match: TextRange): boolean =>
    occurrences.some((occurrence) => areRangesOverlapping(occurrence, match));
  const occurrenceRanges = mergeRanges([...occurrences, ...sensitiveMatches.filter(isOccurrence)]);
  return [
    ...occurrenceRanges.map((range): SuggestedRange => ({ ...range, kind: 'text' })),
    ...sensitiveMatches.filter((match) => !isOccurrence(match)),
  ];
}

export function createSuggestionFinder(hiddenTexts: string[]): SuggestionFinder {
  const matchOccurrences = createTextMatcher(hiddenTexts, listIdentifyingTerms);
  const isLeak = createLeakDetector(hiddenTexts);

  return (pageId, page) => {
    const { text, listRegions } = indexPageText(page.text);
    const textSuggestions = matchSuggestedRanges(text, matchOccurrences).map((range) => {
      const regions = listRegions(range);
      return {
        kind: range.kind,
        isOccurrence: range.kind === 'text',
        text: regions.map((region) => region.text).join(' '),
        targets: regions.map(({ rect }) => ({ pageId, rect })),
      };
    });
    const qrCodeSuggestions = page.visibleQrCodes
      .filter((qrCode) => listEncodedValues(qrCode).some(isLeak))
      .map(({ bounds }): RedactionSuggestion => ({
        kind: 'qrCode',
        isOccurrence: true,
        text: '',
        targets: [{ pageId, rect: bounds }],
      }));
    return [...textSuggestions, ...qrCodeSuggestions];
  };
}

/** Makes one suggestion of all with the same kind and text, such as a footer on every page. */
export function mergeSuggestions(suggestions: RedactionSuggestion[]): RedactionSuggestion[] {
  const suggestionsByKey = new Map<string, RedactionSuggestion>();
  for (const suggestion of suggestions) {
    const key = `${suggestion.kind}|${computeMatchKey(suggestion.text)}`;
    const merged = suggestionsByKey.get(key) ?? { ...suggestion, targets: [] };
    merged.targets.push(...suggestion.targets);
    suggestionsByKey.set(key, merged);
  }
  return [...suggestionsByKey.values()];
}
