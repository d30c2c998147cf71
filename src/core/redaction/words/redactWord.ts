import { intersectRects, type Rect, type Size } from '../../model/geometry';
import type { Recognition, TextBox, TextLine } from '../../model/recognition';
import { hasRightToLeftLetter } from '../../ocr/textDirection';
import {
  estimateCharacterIntervals,
  estimateTotalAdvance,
  splitIntoCharacters,
  type Interval,
} from './characterLayout';
import { computeCoverageSlices, transposeRect, type CoverageSlice } from './wordCoverage';
import { listWordRotations } from './wordRotation';

/** 50%, less a rounding error. */
const MIN_REMOVAL_COVERAGE = 0.5 - 1e-9;
/** A rectangle that covers less of the text's height, from one edge, hides no character. */
const MIN_HIDING_COVERAGE = 0.35;
/** In em. The box of a slanted word is thicker than its text. */
const MAX_TEXT_HEIGHT = 1.5;

/** Consecutive characters of a word, with their share of its bounds. */
export interface WordPart {
  box: TextBox;
  isHidden: boolean;
}

interface WordLayout {
  characters: string[];
  isVertical: boolean;
  /** One for each possible direction. 1 puts the first character at the left or top. */
  directions: (1 | -1)[];
}

function resolveLayout(word: TextBox, line: TextLine, recognition: Recognition): WordLayout {
  const rotations = listWordRotations(word, line, recognition);
  const forwardRotations = hasRightToLeftLetter(word.text) ? [180, 270] : [0, 90];
  return {
    characters: splitIntoCharacters(word.text),
    isVertical: rotations[0] % 180 !== 0,
    directions: rotations.map((rotation) => (forwardRotations.includes(rotation) ? 1 : -1)),
  };
}

function orientInterval({ start, end }: Interval, direction: 1 | -1): Interval {
  return direction === 1 ? { start, end } : { start: 1 - end, end: 1 - start };
}

/** The characters of such a word are not printed in their logical order or its reverse. */
function hasMixedDirections(characters: string[]): boolean {
  const alphanumerics = characters.filter((character) => /[\p{L}\p{N}]/u.test(character));
  return alphanumerics.some(hasRightToLeftLetter) && !alphanumerics.every(hasRightToLeftLetter);
}

/** The share of the box's thickness that the text takes, 0..1. */
function estimateTextHeightRatio(word: TextBox, layout: WordLayout, pageSize: Size): number {
  const aspectRatio = (word.width * pageSize.width) / (word.height * pageSize.height);
  const elongation = layout.isVertical ? 1 / aspectRatio : aspectRatio;
  return Math.min(1, (MAX_TEXT_HEIGHT * elongation) / estimateTotalAdvance(layout.characters));
}

function findHiddenCharacters(
  { characters, directions }: WordLayout,
  slices: CoverageSlice[],
  textHeightRatio: number,
): boolean[] {
  const coveredArea = slices.reduce(
    (sum, slice) => sum + (slice.end - slice.start) * slice.coverage,
    0,
  );
  const hiddenIntervals = slices
    .filter(
      (slice) => slice.isCenterCovered || slice.coverage >= MIN_HIDING_COVERAGE * textHeightRatio,
    )
    .flatMap((slice) => directions.map((direction) => orientInterval(slice, direction)));
  const isWordRemoved =
    coveredArea >= MIN_REMOVAL_COVERAGE ||
    (hiddenIntervals.length > 0 && hasMixedDirections(characters));
  return estimateCharacterIntervals(characters).map(
    ({ start, end }) =>
      isWordRemoved || hiddenIntervals.some((hidden) => hidden.start < end && start < hidden.end),
  );
}

function splitIntoParts(word: TextBox, layout: WordLayout, hiddenFlags: boolean[]): WordPart[] {
  const { characters, isVertical, directions } = layout;
  const startIndexes = [...hiddenFlags.keys()].filter(
    (index) => hiddenFlags[index] !== hiddenFlags[index - 1],
  );
  return startIndexes.map((startIndex, partIndex) => {
    const endIndex = startIndexes[partIndex + 1] ?? characters.length;
    const { start, end } = orientInterval(
      { start: startIndex / characters.length, end: endIndex / characters.length },
      directions[0],
    );
    const bounds = isVertical
      ? { y: word.y + start * word.height, height: (end - start) * word.height }
      : { x: word.x + start * word.width, width: (end - start) * word.width };
    const text = characters.slice(startIndex, endIndex).join('');
    return { box: { ...word, ...bounds, text }, isHidden: hiddenFlags[startIndex] };
  });
}

/** Splits a word of `line` into the parts that `rects` hide and leave visible, in logical order. */
export function redactWord(
  word: TextBox,
  line: TextLine,
  recognition: Recognition,
  rects: Rect[],
): WordPart[] {
  if (!rects.some((rect) => intersectRects(word, rect))) return [{ box: word, isHidden: false }];
  const layout = resolveLayout(word, line, recognition);
  const slices = layout.isVertical
    ? computeCoverageSlices(transposeRect(word), rects.map(transposeRect))
    : computeCoverageSlices(word, rects);
  const textHeightRatio = estimateTextHeightRatio(word, layout, recognition);
  return splitIntoParts(word, layout, findHiddenCharacters(layout, slices, textHeightRatio));
}
