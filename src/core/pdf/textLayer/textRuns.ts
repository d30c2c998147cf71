import type { Size } from '../../model/geometry';
import type { TextBox } from '../../model/recognition';
import { hasSpaceBetween } from '../../ocr/pageText';

// All lengths in this file are points, with a bottom-left origin.

export interface PositionedWord {
  text: string;
  /** An integer, because short numbers compress better. */
  left: number;
  width: number;
  hasTrailingSpace: boolean;
}

/** Consecutive words of a line that share one baseline and height, and so select as one bar. */
export interface TextRun {
  words: PositionedWord[];
  bottom: number;
  top: number;
}

/** How far a run's top and bottom may be from those of its words. */
const MAX_VERTICAL_ERROR = 2;
/** pdf.js and poppler drop the space between words that touch. */
const MIN_SPACE_WIDTH = 1.75;
const MIN_WORD_WIDTH = 0.5;

function positionWord(
  word: TextBox,
  nextWord: TextBox | undefined,
  pageWidth: number,
): PositionedWord {
  const left = Math.round(word.x * pageWidth);
  let right = (word.x + word.width) * pageWidth;
  const hasTrailingSpace = nextWord !== undefined && hasSpaceBetween(word, nextWord);
  if (nextWord && nextWord.x > word.x + word.width / 2) {
    const nextLeft = Math.round(nextWord.x * pageWidth);
    // Readers turn any gap into a space, so a word of an unspaced script reaches the next one.
    right = hasTrailingSpace ? Math.min(right, nextLeft - MIN_SPACE_WIDTH) : nextLeft;
  }
  return { text: word.text, left, width: Math.max(MIN_WORD_WIDTH, right - left), hasTrailingSpace };
}

function canShareEdge(edges: number[], newEdge: number): boolean {
  return Math.max(newEdge, ...edges) - Math.min(newEdge, ...edges) <= 2 * MAX_VERTICAL_ERROR;
}

/** A level line is one run. A sloped line, or one with several type sizes, is several. */
export function splitIntoRuns(words: TextBox[], pageSize: Size): TextRun[] {
  const groups: { words: PositionedWord[]; bottoms: number[]; tops: number[] }[] = [];
  words.forEach((word, index) => {
    const top = (1 - word.y) * pageSize.height;
    const bottom = top - word.height * pageSize.height;
    let group = groups[groups.length - 1];
    if (!group || !canShareEdge(group.bottoms, bottom) || !canShareEdge(group.tops, top)) {
      group = { words: [], bottoms: [], tops: [] };
      groups.push(group);
    }
    group.words.push(positionWord(word, words[index + 1], pageSize.width));
    group.bottoms.push(bottom);
    group.tops.push(top);
  });
  // Each run covers as much of its words as MAX_VERTICAL_ERROR allows.
  return groups.map(({ words: runWords, bottoms, tops }) => ({
    words: runWords,
    bottom: Math.max(Math.min(...bottoms), Math.max(...bottoms) - MAX_VERTICAL_ERROR),
    top: Math.min(Math.max(...tops), Math.min(...tops) + MAX_VERTICAL_ERROR),
  }));
}
