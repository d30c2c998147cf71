import { computeMedian } from '../../ocr/median';
import type { TextRow } from './textRows';
import { computeSpanBounds, type TextSpan } from './textSpan';

const LARGE_TYPE_RATIO = 1.4;

/** Large type is clearly taller than the median word of `pageRows`. */
export function createLargeTypePredicate(pageRows: TextRow[]): (span: TextSpan) => boolean {
  const medianHeight = computeMedian(
    pageRows.flatMap((row) => row.words.map(({ height }) => height)),
  );
  return (span) => computeSpanBounds(span).height >= medianHeight * LARGE_TYPE_RATIO;
}
