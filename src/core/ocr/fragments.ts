import { computeRectCenter, type Point, type Size } from '../model/geometry';
import type { TextBox, TextLine } from '../model/recognition';
import { computeMedian } from './median';
import { formatLineText } from './pageText';

/**
 * Consecutive words of a line with no wide gap between them: a table cell, or a line of one column.
 * Coordinates are pixels of the deskewed page, and x grows in the page's reading direction.
 */
export interface Fragment {
  words: TextBox[];
  text: string;
  /** A third or more of `text` is digits: an amount, a quantity, a date or an identifier. */
  isNumeric: boolean;
  startX: number;
  endX: number;
  centerY: number;
  height: number;
}

/** In text heights. A wider gap may separate cells or columns. */
const MAX_WORD_GAP = 0.9;
/** In character widths. It keeps the words of monospaced type together. */
const MAX_SPACE_WIDTH = 1.7;
const MIN_SKEW_WORD_COUNT = 3;

function computePixelCenter(word: TextBox, pageSize: Size): Point {
  const { x, y } = computeRectCenter(word);
  return { x: x * pageSize.width, y: y * pageSize.height };
}

/** The median slope (dy/dx) of the lines. */
function estimateSkew(lines: TextLine[], pageSize: Size): number {
  const slopes = lines
    .filter(({ words }) => words.length >= MIN_SKEW_WORD_COUNT)
    .map(({ words }) => {
      const first = computePixelCenter(words[0], pageSize);
      const last = computePixelCenter(words[words.length - 1], pageSize);
      return (last.y - first.y) / (last.x - first.x);
    });
  return computeMedian(slopes.filter((slope) => Math.abs(slope) < 1));
}

function splitAtWideGaps({ words }: TextLine, pageSize: Size): TextBox[][] {
  const textHeight = computeMedian(words.map((word) => word.height)) * pageSize.height;
  const maxGap = Math.max(
    (MAX_WORD_GAP * textHeight) / pageSize.width,
    MAX_SPACE_WIDTH * computeMedian(words.map((word) => word.width / word.text.length)),
  );
  // Gaps are found in visual order, and each group keeps the logical order.
  const visualIndexes = [...words.keys()].sort((first, second) => words[first].x - words[second].x);
  const groups: number[][] = [];
  let endX = -Infinity;
  for (const index of visualIndexes) {
    if (words[index].x - endX > maxGap) groups.push([]);
    groups[groups.length - 1].push(index);
    endX = Math.max(endX, words[index].x + words[index].width);
  }
  return groups.map((group) =>
    group.sort((first, second) => first - second).map((index) => words[index]),
  );
}

function splitLine(line: TextLine, pageSize: Size, skew: number): Fragment[] {
  // The fragments share the line's y, so that a curved line is not broken into several rows.
  const centerY = computeMedian(
    line.words.map((word) => computePixelCenter(word, pageSize)).map(({ x, y }) => y - x * skew),
  );
  return splitAtWideGaps(line, pageSize).map((words) => {
    const text = formatLineText({ words });
    const shiftX = centerY * skew;
    return {
      words,
      text,
      isNumeric: (text.match(/\p{Nd}/gu)?.length ?? 0) * 3 >= text.length,
      startX: Math.min(...words.map(({ x }) => x)) * pageSize.width + shiftX,
      endX: Math.max(...words.map(({ x, width }) => x + width)) * pageSize.width + shiftX,
      centerY,
      height: computeMedian(words.map(({ height }) => height)) * pageSize.height,
    };
  });
}

export function splitIntoFragments(lines: TextLine[], pageSize: Size): Fragment[] {
  const skew = estimateSkew(lines, pageSize);
  return lines.flatMap((line) => splitLine(line, pageSize, skew));
}

export function mirrorFragment(fragment: Fragment): Fragment {
  return { ...fragment, startX: -fragment.endX, endX: -fragment.startX };
}
