import type { FieldCandidate } from '../documentFields';
import type { AmountKind, LabelledAmount } from './labelAmounts';
import { rankCandidates } from './rankCandidates';

const LABEL_SCORES: Partial<Record<AmountKind, number>> = {
  grandTotal: 11,
  payable: 10,
  total: 9,
  amount: 5,
  payment: 5,
};
const BONUSES = { equalsCashLessChange: 7, equalsPayment: 4, equalsSubtotalPlusTax: 1 };
const PENALTIES = { unknownWord: 1, labelAbove: 3, sharedLabel: 3, zero: 3 };
const MAX_PENALIZED_WORD_COUNT = 3;
/** Any labelled amount ranks above the unlabelled ones, whose score is 0. */
const MIN_LABELLED_SCORE = 0.5;
/** The amounts of one calculation are at most this many amounts apart. */
const CALCULATION_LENGTH = 8;
const ADJUSTMENT_KINDS: AmountKind[] = ['tax', 'surcharge', 'discount', 'rounding'];
const TOTAL_KINDS: AmountKind[] = ['grandTotal', 'payable', 'total', 'amount'];

/** An amount with its neighbours in document order. */
interface Calculation {
  before: LabelledAmount[];
  amount: LabelledAmount;
  after: LabelledAmount[];
}

function hasKind({ label }: LabelledAmount, ...kinds: AmountKind[]): boolean {
  return label !== null && kinds.includes(label.kind);
}

function convertToCents({ value }: LabelledAmount): number {
  return Math.round(Math.abs(value) * 100);
}

function listCents(amounts: LabelledAmount[], ...kinds: AmountKind[]): number[] {
  return amounts.filter((amount) => hasKind(amount, ...kinds)).map(convertToCents);
}

/** The bonus for an amount that the customer then paid, by card or in cash less the change. */
function scorePayment({ amount, after }: Calculation): number {
  const cents = convertToCents(amount);
  const [changeCents = 0] = listCents(after, 'change');
  const paidCents = listCents(after, 'tendered', 'payment');
  if (cents === 0 || !paidCents.includes(cents + changeCents)) return 0;
  if (changeCents > 0) return BONUSES.equalsCashLessChange;
  return amount.label ? BONUSES.equalsPayment : 0;
}

function equalsSubtotalPlusTax({ before, amount }: Calculation): boolean {
  const taxCents = listCents(before, 'tax');
  return listCents(before, 'subtotal').some((subtotalCents) =>
    taxCents.includes(convertToCents(amount) - subtotalCents),
  );
}

/** A later total differs from this one by the tax, tip, discount or rounding between them. */
function isIntermediate({ amount, after }: Calculation): boolean {
  return after.some((later, laterIndex) => {
    if (!hasKind(later, ...TOTAL_KINDS) || later.isLabelShared) return false;
    const increase = convertToCents(later) - convertToCents(amount);
    const kinds = ADJUSTMENT_KINDS.filter((kind) =>
      increase > 0 ? kind !== 'discount' : kind === 'discount' || kind === 'rounding',
    );
    const adjustments = listCents(after.slice(0, laterIndex), ...kinds);
    const adjustmentSum = adjustments.reduce((sum, cents) => sum + cents, 0);
    return increase !== 0 && [...adjustments, adjustmentSum].includes(Math.abs(increase));
  });
}

/** This amount is what remains of an earlier total after a payment. */
function isAfterPrepayment({ before, amount }: Calculation): boolean {
  const totalIndex = before.findIndex(
    (earlier) => hasKind(earlier, 'grandTotal', 'total') && earlier.value > amount.value,
  );
  const payments = listCents(before.slice(totalIndex), 'prepayment', 'tendered', 'payment');
  return totalIndex >= 0 && payments.some((cents) => cents > 0);
}

function scoreAmount(calculation: Calculation): number {
  const { value, label, isLabelShared } = calculation.amount;
  const labelScore = label && LABEL_SCORES[label.kind];
  if (!labelScore) return scorePayment(calculation);
  if (isIntermediate(calculation) || isAfterPrepayment(calculation)) return MIN_LABELLED_SCORE;

  let score = labelScore + scorePayment(calculation);
  score -= Math.min(label.unknownWordCount, MAX_PENALIZED_WORD_COUNT) * PENALTIES.unknownWord;
  if (label.isAbove) score -= PENALTIES.labelAbove;
  if (isLabelShared) score -= PENALTIES.sharedLabel;
  if (value === 0) score -= PENALTIES.zero;
  if (equalsSubtotalPlusTax(calculation)) score += BONUSES.equalsSubtotalPlusTax;
  return Math.max(score, MIN_LABELLED_SCORE);
}

export function hasLabelledTotal(amounts: LabelledAmount[]): boolean {
  return amounts.some((amount) => hasKind(amount, 'grandTotal', 'payable', 'total'));
}

/** A labelled total wins. Without one, the largest amount adjacent to a currency does. */
export function findTotal(amounts: LabelledAmount[]): FieldCandidate<number>[] {
  const scoredAmounts = amounts.map((amount, index) => {
    const before = amounts.slice(Math.max(0, index - CALCULATION_LENGTH), index);
    const after = amounts.slice(index + 1, index + 1 + CALCULATION_LENGTH);
    return { ...amount, score: scoreAmount({ before, amount, after }) };
  });
  return rankCandidates(
    scoredAmounts
      .filter(({ score, currencySymbol }) => score > 0 || currencySymbol !== null)
      .sort((first, second) => Math.abs(second.value) - Math.abs(first.value)),
  );
}
