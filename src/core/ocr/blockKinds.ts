import type { Fragment } from './fragments';
import { computeMedian } from './median';

/** In text heights: about 20 Latin characters. */
const MIN_PROSE_WIDTH = 8;
/** A wrapped line is at least this share of its column's median width. */
const MIN_PROSE_FILL = 0.75;
const MIN_WRAPPED_TEXT_SHARE = 0.7;
const MIN_ADDRESS_LINE_COUNT = 3;
const MAX_ADDRESS_LINE_COUNT = 12;

/** "80333 München", "1012 AB Amsterdam", "Springfield, IL 62704" or "London SW1A 1AA". */
const POSTAL_CODE_LINE_PATTERN =
  /^([A-Z]{1,2}[- ])?\d{4,5} \p{Lu}\D+$|^\D+,? \d{5}(-\d{4})?$|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d]$/u;

export function isTrueForMost<Item>(items: Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length * 2 > items.length;
}

export function isAmount({ text, isNumeric }: Fragment): boolean {
  return isNumeric && /^\D*\d[\d.,' ]*[.,]\d\d\D*$/.test(text);
}

export function isLabel({ text }: Fragment): boolean {
  return /[:：]$/.test(text);
}

export function startsWithLabel({ text }: Fragment): boolean {
  return /^\D+[:：]( |$)/.test(text);
}

/** "Date 04.03.2025" or "Policy AB-10293": a value that needs no label from another cell. */
export function isLabelledValue(fragment: Fragment): boolean {
  return /^\p{L}\D+ .*\d/u.test(fragment.text) && !isAmount(fragment);
}

export function isPostalCodeLine({ text }: Fragment): boolean {
  return POSTAL_CODE_LINE_PATTERN.test(text);
}

function computeWidth({ startX, endX }: Fragment): number {
  return endX - startX;
}

function sumWidths(lines: Fragment[]): number {
  return lines.reduce((sum, line) => sum + computeWidth(line), 0);
}

/** True when most of the text is in long `lines` of similar width, as wrapped text is. */
export function isProse(lines: Fragment[]): boolean {
  const minFilledWidth = MIN_PROSE_FILL * computeMedian(lines.map(computeWidth));
  const wrappedLines = lines.filter(
    (line) =>
      computeWidth(line) >= Math.max(MIN_PROSE_WIDTH * line.height, minFilledWidth) &&
      !line.isNumeric &&
      !isLabel(line),
  );
  return sumWidths(wrappedLines) > MIN_WRAPPED_TEXT_SHARE * sumWidths(lines);
}

export function isAddress(lines: Fragment[]): boolean {
  return (
    lines.length >= MIN_ADDRESS_LINE_COUNT &&
    lines.length <= MAX_ADDRESS_LINE_COUNT &&
    lines.some(isPostalCodeLine) &&
    !isTrueForMost(lines, isPostalCodeLine)
  );
}
