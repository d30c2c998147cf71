import { CURRENCY_PATTERN } from '../parsing/currencySymbols';
import { containsAmount, matchAmounts, type AmountMatch } from '../parsing/matchAmounts';
import { createPhraseMatcher, hasRole, type Phrase } from '../text/phraseMatcher';
import { CELL_SEPARATOR, type TextRow } from '../text/textRows';
import { findStackedCell, getSpanText, readStackedText, type TextSpan } from '../text/textSpan';
import { AMOUNT_LABELS } from '../vocabulary/amountLabels';

type LabelPhrase = Phrase<keyof typeof AMOUNT_LABELS>;

/** A label with phrases of several kinds is of the first: "Total discount" is a discount. */
const AMOUNT_KINDS = [
  'unrelated',
  'change',
  'subtotal',
  'tax',
  'discount',
  'surcharge',
  'rounding',
  'prepayment',
  'payable',
  'payment',
  'tendered',
  'grandTotal',
  'total',
  'amount',
] as const;
export type AmountKind = (typeof AMOUNT_KINDS)[number];

interface AmountLabel {
  kind: AmountKind;
  /** The words of the label that are not in the vocabulary. */
  unknownWordCount: number;
  isAbove: boolean;
}

export interface LabelledAmount extends AmountMatch, TextSpan {
  label: AmountLabel | null;
  /** True when one label heads several amounts, as in the total row of a table. */
  isLabelShared: boolean;
}

const MAX_LABEL_PHRASE_COUNT = 7;
const MIN_SENTENCE_WORD_COUNT = 3;

const matchLabelPhrases = createPhraseMatcher(AMOUNT_LABELS);

/** "Greeting card" is an article, and "the amount of your deductible" is not the amount to pay. */
function isOrdinaryUse(kind: AmountKind, phrases: LabelPhrase[]): boolean {
  const roles = phrases.map(({ role }) => role);
  if (kind === 'payment') return roles.includes(null);
  return kind === 'amount' && roles.lastIndexOf(null) > roles.lastIndexOf(kind);
}

function classifyLabel(phrases: LabelPhrase[]): AmountKind | null {
  if (hasRole(phrases, 'contained')) return 'unrelated';
  if (hasRole(phrases, 'grandTotal', 'payable', 'total', 'amount')) {
    const hasAdjustment = hasRole(phrases, 'tax', 'discount', 'surcharge', 'rounding');
    if (hasAdjustment && hasRole(phrases, 'excluding')) return 'subtotal';
    if (hasAdjustment && hasRole(phrases, 'including') && !hasRole(phrases, 'subtotal')) {
      return hasRole(phrases, 'payable') ? 'payable' : 'grandTotal';
    }
  }
  const kind = AMOUNT_KINDS.find((candidate) => hasRole(phrases, candidate));
  return kind && !isOrdinaryUse(kind, phrases) ? kind : null;
}

/** In "Qty: 3 Total", the quantity has a number of its own and says nothing about the amount. */
function listCellPhrases(text: string): LabelPhrase[] {
  return matchLabelPhrases(text).filter(
    ({ role, end }) => role !== 'unrelated' || !/^\W*\d/.test(text.slice(end)),
  );
}

function parseLabel(text: string, isAbove: boolean): AmountLabel | null {
  const cells = text.replace(CURRENCY_PATTERN, '').split(CELL_SEPARATOR).map(listCellPhrases);
  // A label can span cells, but a cell with other words belongs to another column.
  const [nearestCell = [], ...otherCells] = cells.filter((cell) => cell.length > 0).reverse();
  const phrases = [
    ...otherCells.filter((cell) => cell.every(({ role }) => role !== null)).flat(),
    ...nearestCell.slice(-MAX_LABEL_PHRASE_COUNT),
  ];
  const kind = classifyLabel(phrases);
  const unknownWordCount = phrases.filter(({ role }) => role === null).length;
  return kind && { kind, unknownWordCount, isAbove };
}

/** On a narrow receipt, a long label pushes its amount into the next row. */
function readWrappedLabelText({ row }: TextSpan): string {
  const hasWords = /\p{L}/u.test(row.text.replace(CURRENCY_PATTERN, ''));
  return hasWords ? '' : (row.above?.text ?? '');
}

function isTopOfColumn(amount: TextSpan): boolean {
  const cell = findStackedCell(amount, 'below');
  return cell !== null && containsAmount(getSpanText(cell)) && !parseLabel(cell.row.text, false);
}

/** A heading over a column of several amounts labels none of them. */
function readLabelAbove(amount: TextSpan): AmountLabel | null {
  const textAbove = readStackedText(amount, 'above') || readWrappedLabelText(amount);
  const label = containsAmount(textAbove) ? null : parseLabel(textAbove, true);
  return label && !isTopOfColumn(amount) ? label : null;
}

/** The label on the left wins, unless it is a word in a sentence and a plain one is above. */
function readLabel(amount: TextSpan, labelStart: number): AmountLabel | null {
  const leftLabel = parseLabel(amount.row.text.slice(labelStart, amount.start), false);
  if (leftLabel && leftLabel.unknownWordCount < MIN_SENTENCE_WORD_COUNT) return leftLabel;
  const labelAbove = readLabelAbove(amount);
  return labelAbove?.unknownWordCount === 0 ? labelAbove : (leftLabel ?? labelAbove);
}

function labelRowAmounts(row: TextRow): LabelledAmount[] {
  const amounts: LabelledAmount[] = [];
  for (const match of matchAmounts(row.text)) {
    const previous: LabelledAmount | undefined = amounts[amounts.length - 1];
    const amount: LabelledAmount = { ...match, row, label: null, isLabelShared: false };
    amount.label = readLabel(amount, previous?.end ?? 0);
    if (!amount.label && previous?.label && !previous.label.isAbove) {
      amount.label = previous.label;
      amount.isLabelShared = true;
      previous.isLabelShared = true;
    }
    amounts.push(amount);
  }
  return amounts;
}

/** Every amount of `rows` in order, with the label on its left or above it. */
export function labelAmounts(rows: TextRow[]): LabelledAmount[] {
  return rows.flatMap(labelRowAmounts);
}
