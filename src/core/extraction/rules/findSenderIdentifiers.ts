import { getMatchRange } from '../../text/textRange';
import { createPhraseMatcher } from '../text/phraseMatcher';
import type { TextRow } from '../text/textRows';
import { SENDER_IDENTIFIER_LABELS } from '../vocabulary/identifierLabels';
import { isCustomerValue } from './isCustomerValue';

/** DE 123 456 789, CHE-123.456.789, NL123456789B01, 12/345/67890, DE98ZZZ09999999999 */
const IDENTIFIER_PATTERN =
  /\b(?:[A-Z]{2} |[A-Z]{1,3}-?)?(?:\d\d ?ZZZ ?\d{6,}|\d(?:[ ./-]?\d){7,}(?:B\d\d|[A-Z])?)\b(?!,\d)/g;

const matchLabelPhrases = createPhraseMatcher(SENDER_IDENTIFIER_LABELS);

function listRowIdentifiers(row: TextRow): string[] {
  return [...row.text.matchAll(IDENTIFIER_PATTERN)].flatMap((match) => {
    const span = { row, ...getMatchRange(match) };
    const label = matchLabelPhrases(row.text.slice(0, span.start))
      .filter(({ role }) => role !== 'number')
      .pop();
    if (label?.role !== 'identifier' || isCustomerValue(span)) return [];
    return match[0].replace(/[^A-Z\d]/g, '');
  });
}

/** The labelled tax and creditor numbers of `rows`, without those marked as the customer's. */
export function findSenderIdentifiers(rows: TextRow[]): string[] {
  return [...new Set(rows.flatMap(listRowIdentifiers))];
}
