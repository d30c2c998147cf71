import { CURRENCY_SOURCE } from '../parsing/currencySymbols';
import { matchAmounts, type AmountMatch } from '../parsing/matchAmounts';
import { createPhraseMatcher, hasRole, type Phrase } from '../text/phraseMatcher';
import { CELL_SEPARATOR, type TextRow } from '../text/textRows';
import { findStackedCell, getSpanText, type TextSpan } from '../text/textSpan';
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
  'card',
  'tendered',
  'grandTotal',
  'total',
  'amount',
] as const;
export type AmountKind = (typeof AMOUNT_KINDS)[number];

export interface AmountLabel {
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

const CURRENCY_PATTERN = new RegExp(CURRENCY_SOURCE, 'gi');
const MAX_LABEL_PHRASE_COUNT = 7;

const matchLabelPhrases = createPhraseMatcher(AMOUNT_LABELS);

function classifyLabel(phrases: LabelPhrase[]): AmountKind | null {
  if (hasRole(phrases, 'contained')) return 'unrelated';
  if (hasRole(phrases, 'grandTotal', 'payable', 'total', 'amount')) {
    const hasAdjustment = hasRole(phrases, 'tax', 'discount', 'surcharge', 'rounding');
    if (hasAdjustment && hasRole(phrases, 'excluding')) return 'subtotal';
    if (hasAdjustment && hasRole(phrases, 'including') && !hasRole(phrases, 'subtotal')) {
      return hasRole(phrases, 'payable') ? 'payable' : 'grandTotal';
    }
  }
  return AMOUNT_KINDS.find((kind) => hasRole(phrases, kind)) ?? null;
}

function parseLabel(text: string, isAbove: boolean): AmountLabel | null {
  const cells = text.replace(CURRENCY_PATTERN, '').split(CELL_SEPARATOR).map(matchLabelPhrases);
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

function containsAmount(cell: TextSpan | null): boolean {
  return cell !== null && matchAmounts(getSpanText(cell)).length > 0;
}

/** A heading over a column of several amounts labels none of them. */
function readLabelAbove(amount: TextSpan): AmountLabel | null {
  const cellAbove = findStackedCell(amount, 'above');
  if (!cellAbove || containsAmount(cellAbove)) return null;
  const label = parseLabel(getSpanText(cellAbove), true);
  return label && !containsAmount(findStackedCell(amount, 'below')) ? label : null;
}

function labelRowAmounts(row: TextRow): LabelledAmount[] {
  const amounts: LabelledAmount[] = [];
  for (const match of matchAmounts(row.text)) {
    const previous: LabelledAmount | undefined = amounts[amounts.length - 1];
    const label = parseLabel(row.text.slice(previous?.end ?? 0, match.start), false);
    const amount = { ...match, row, label, isLabelShared: false };
    if (!label && previous?.label && !previous.label.isAbove) {
      amount.label = previous.label;
      amount.isLabelShared = previous.isLabelShared = true;
    }
    amount.label ??= readLabelAbove(amount);
    amounts.push(amount);
  }
  return amounts;
}

/** Every amount of `rows` in order, with the label on its left or above it. */
export function labelAmounts(rows: TextRow[]): LabelledAmount[] {
  return rows.flatMap(labelRowAmounts);
}
