import type { FieldCandidate } from '../documentFields';
import { matchAmounts } from '../parsing/matchAmounts';
import { containsDate, matchDates } from '../parsing/matchDates';
import { createPhraseMatcher, hasRole, type Phrase } from '../text/phraseMatcher';
import type { TextRow } from '../text/textRows';
import { expandToCell, findStackedCell, type TextSpan } from '../text/textSpan';
import { INVOICE_NUMBER_LABELS } from '../vocabulary/identifierLabels';
import { rankCandidates, type Mention, type ScoredMention } from './rankCandidates';

type LabelPhrase = Phrase<keyof typeof INVOICE_NUMBER_LABELS>;

const LABEL_SCORES = { invoiceNumber: 5, invoice: 3, documentNumber: 3, number: 1 };
const LABEL_ABOVE_PENALTY = 1.5;
const MAX_HEADING_ROW_DISTANCE = 4;

const IDENTIFIER_PATTERN = new RegExp(
  [
    String.raw`^([\s:;.#°º*'’=–-]*)`, // the label's punctuation
    String.raw`((?:[A-Z]{1,4} )?`, // the prefix of "RE 2025-17"
    String.raw`(?=[\w/.-]*\d)[A-Za-z\d](?:[\w/.-]*[A-Za-z\d])?`, // a word with a digit
    String.raw`(?:(?: \d{3,})+(?=\t|$))?)`, // the further groups of "2025 0042"
  ].join(''),
);
/** After the word "Invoice" alone, these are no invoice numbers: "2024", "1 of 2". */
const YEAR_OR_PAGE_PATTERN = /^(?:(?:19|20)\d\d(?![\w/.-])|\d+ (?:of|von) \d+(?![\d./-]| \w))/;

const matchLabelPhrases = createPhraseMatcher(INVOICE_NUMBER_LABELS);

function readIdentifier(row: TextRow, offset: number): Mention<string> | null {
  const [, punctuation, value] = IDENTIFIER_PATTERN.exec(row.text.slice(offset)) ?? [];
  if (!value) return null;
  const start = offset + punctuation.length;
  return { value, row, start, end: start + value.length };
}

function isOtherKindOfNumber({ row, start, end, value }: Mention<string>): boolean {
  const numberStart = start + value.search(/\d/);
  return (
    YEAR_OR_PAGE_PATTERN.test(row.text.slice(start)) ||
    [...matchDates(row.text, 'dayFirst'), ...matchAmounts(row.text)].some(
      (other) => other.start <= numberStart && other.end >= end,
    )
  );
}

function readIdentifierBelow(label: TextSpan): Mention<string> | null {
  const isLabelLast = !/\w/.test(label.row.text.slice(label.end, expandToCell(label).end));
  const cellBelow = isLabelLast ? findStackedCell(label, 'below') : null;
  const identifier = cellBelow && readIdentifier(cellBelow.row, cellBelow.start);
  return identifier?.end === cellBelow?.end ? identifier : null;
}

/** "No. 42" has a cell of its own, unlike "Customer No. 42" and "No. 42, High Street". */
function isAloneInCell(label: TextSpan, identifier: TextSpan): boolean {
  const remainingText = identifier.row.text.slice(identifier.end, expandToCell(identifier).end);
  return (
    expandToCell(label).start === label.start && (!remainingText || containsDate(remainingText))
  );
}

function listRowMentions(
  row: TextRow,
  phrases: LabelPhrase[],
  isNearHeading: boolean,
): ScoredMention<string>[] {
  return phrases.flatMap(({ role, start, end }, index) => {
    if (role === null || role === 'billTo') return [];
    const label = { row, start, end };
    const identifier = readIdentifier(row, end) ?? readIdentifierBelow(label);
    if (!identifier) return [];
    const kind =
      role === 'number' && phrases[index - 1]?.role === 'invoice' ? 'invoiceNumber' : role;
    if (kind === 'number' && !(isNearHeading && isAloneInCell(label, identifier))) return [];
    // Directly after "Invoice No.", even "2025.12" is an invoice number.
    const isExplicit =
      kind === 'invoiceNumber' &&
      identifier.row === row &&
      identifier.start < expandToCell(label).end;
    if (!isExplicit && isOtherKindOfNumber(identifier)) return [];
    const penalty = identifier.row === row ? 0 : LABEL_ABOVE_PENALTY;
    return { ...identifier, score: LABEL_SCORES[kind] - penalty };
  });
}

export function findInvoiceNumber(rows: TextRow[]): FieldCandidate<string>[] {
  const rowPhrases = rows.map(({ text }) => matchLabelPhrases(text));
  const headingFlags = rowPhrases.map((phrases) => hasRole(phrases, 'invoice', 'billTo'));
  return rankCandidates(
    rows.flatMap((row, index) => {
      const isNearHeading = headingFlags
        .slice(Math.max(0, index - MAX_HEADING_ROW_DISTANCE), index + MAX_HEADING_ROW_DISTANCE)
        .includes(true);
      return listRowMentions(row, rowPhrases[index], isNearHeading);
    }),
  );
}
