import type { FieldCandidate } from '../documentFields';
import { matchAmounts } from '../parsing/matchAmounts';
import { matchDates } from '../parsing/matchDates';
import { createPhraseMatcher, hasRole } from '../text/phraseMatcher';
import type { TextRow } from '../text/textRows';
import { expandToCell, findStackedCell, type TextSpan } from '../text/textSpan';
import { INVOICE_NUMBER_LABELS } from '../vocabulary/identifierLabels';
import { rankCandidates, type Mention, type ScoredMention } from './rankCandidates';

const LABEL_SCORES = { invoiceNumber: 5, invoice: 3, documentNumber: 3, number: 1 };
const LABEL_ABOVE_PENALTY = 1.5;

/** Punctuation, then a word with a digit, which may follow a short prefix as in "RE 2025-17". */
const IDENTIFIER_PATTERN =
  /^([\s:.#°º=–-]*)((?:[A-Z]{1,4} )?(?=[\w/.-]*\d)[A-Za-z\d](?:[\w/.-]*[A-Za-z\d])?)/;

const matchLabelPhrases = createPhraseMatcher(INVOICE_NUMBER_LABELS);

/** The identifier that starts at `offset`, unless it is a date or an amount. */
function readIdentifier(row: TextRow, offset: number): Mention<string> | null {
  const [, punctuation, value] = IDENTIFIER_PATTERN.exec(row.text.slice(offset)) ?? [];
  if (!value) return null;
  const start = offset + punctuation.length;
  const end = start + value.length;
  const numberStart = start + value.indexOf(' ') + 1;
  const isOtherValue = [...matchDates(row.text, 'dayFirst'), ...matchAmounts(row.text)].some(
    (other) => other.start <= numberStart && other.end >= end,
  );
  return isOtherValue ? null : { value, row, start, end };
}

function readIdentifierBelow(label: TextSpan): Mention<string> | null {
  const isLabelLast = !/\w/.test(label.row.text.slice(label.end, expandToCell(label).end));
  const cellBelow = isLabelLast ? findStackedCell(label, 'below') : null;
  const identifier = cellBelow && readIdentifier(cellBelow.row, cellBelow.start);
  return identifier?.end === cellBelow?.end ? identifier : null;
}

export function findInvoiceNumber(rows: TextRow[]): FieldCandidate<string>[] {
  const mentions: ScoredMention<string>[] = [];
  let isInvoice = false;
  for (const row of rows) {
    const phrases = matchLabelPhrases(row.text);
    isInvoice ||= hasRole(phrases, 'invoice');
    for (const { role, start, end } of phrases) {
      if (role === null) continue;
      const label = { row, start, end };
      // "No." alone labels the invoice only under its heading, and not as in "Customer No."
      if (role === 'number' && !(isInvoice && expandToCell(label).start === start)) continue;
      const identifier = readIdentifier(row, end) ?? readIdentifierBelow(label);
      if (!identifier) continue;
      const penalty = identifier.row === row ? 0 : LABEL_ABOVE_PENALTY;
      mentions.push({ ...identifier, score: LABEL_SCORES[role] - penalty });
    }
  }
  return rankCandidates(mentions);
}
