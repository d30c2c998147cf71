import { uniteRects, type Rect } from '../model/geometry';
import type { TextBox } from '../model/recognition';
import { isRightToLeft } from './textDirection';

/** Reflects the positions of `words` horizontally within their common bounds. */
function mirrorWords(words: TextBox[]): TextBox[] {
  if (words.length < 2) return words;
  const { x, width } = uniteRects(words);
  return words.map((word) => ({ ...word, x: x + width - (word.x - x) - word.width }));
}

/** Mirrors each run of words whose direction is the opposite of the line's. */
function mirrorOppositeRuns(words: TextBox[], isLineRightToLeft: boolean): TextBox[] {
  const result: TextBox[] = [];
  let run: TextBox[] = [];
  for (const word of words) {
    // A number continues the direction of the word before it (UAX #9, rules W7 and N1).
    const isOpposite = /\p{L}/u.test(word.text)
      ? isRightToLeft(word.text) !== isLineRightToLeft
      : run.length > 0 && /\p{N}/u.test(word.text);
    if (isOpposite) {
      run.push(word);
    } else {
      result.push(...mirrorWords(run), word);
      run = [];
    }
  }
  return [...result, ...mirrorWords(run)];
}

/**
 * Divides the `bounds` of a line among its words by character count. The words stay in logical
 * order, so the first word of a right-to-left line is the rightmost.
 */
export function splitIntoWords(text: string, bounds: Rect): TextBox[] {
  const lineText = text.trim();
  const characterWidth = bounds.width / [...lineText].length;
  const words: TextBox[] = [];
  let characterIndex = 0;
  for (const token of lineText.split(/(\s+)/)) {
    const characterCount = [...token].length;
    if (/\S/.test(token)) {
      words.push({
        text: token,
        x: bounds.x + characterIndex * characterWidth,
        y: bounds.y,
        width: characterCount * characterWidth,
        height: bounds.height,
      });
    }
    characterIndex += characterCount;
  }
  return isRightToLeft(lineText)
    ? mirrorWords(mirrorOppositeRuns(words, true))
    : mirrorOppositeRuns(words, false);
}
