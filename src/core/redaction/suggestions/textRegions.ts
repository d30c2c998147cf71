import { uniteRects, type Rect, type Size } from '../../model/geometry';
import type { PageText, TextBox } from '../../model/recognition';
import { splitIntoFragments } from '../../ocr/fragments';
import { formatLineText } from '../../ocr/pageText';
import { areRangesOverlapping, type TextRange } from '../../text/textRange';

/** In text heights. OCR boxes are tight, and can cut off the edges of glyphs. */
const PADDING = 0.12;

/** Words of one line, and the rectangle that redacts them. */
export interface TextRegion {
  text: string;
  rect: Rect;
}

interface IndexedText {
  /** Every word of the page, each followed by a space. */
  text: string;
  /** The whole words that `range` of `text` touches, as one region for each line. */
  listRegions(range: TextRange): TextRegion[];
}

function createTextRegion(words: TextBox[], pageSize: Size): TextRegion {
  const { x, y, width, height } = uniteRects(words);
  const textHeight = Math.max(
    ...words.map((word) => Math.min(word.width * pageSize.width, word.height * pageSize.height)),
  );
  const paddingX = (PADDING * textHeight) / pageSize.width;
  const paddingY = (PADDING * textHeight) / pageSize.height;
  return {
    text: formatLineText({ words }),
    rect: {
      x: x - paddingX,
      y: y - paddingY,
      width: width + 2 * paddingX,
      height: height + 2 * paddingY,
    },
  };
}

/** The cells of a table row, and blocks that stand side by side, are separate lines. */
export function listLineRegions(page: PageText): TextRegion[] {
  return splitIntoFragments(page.lines, page).map(({ words }) => createTextRegion(words, page));
}

export function indexPageText(page: PageText): IndexedText {
  let text = '';
  const indexedLines = page.lines.map(({ words }) =>
    words.map((word) => {
      const start = text.length;
      text += `${word.text} `;
      return { word, start, end: start + word.text.length };
    }),
  );
  return {
    text,
    listRegions: (range) =>
      indexedLines.flatMap((indexedWords) => {
        const words = indexedWords
          .filter((indexedWord) => areRangesOverlapping(indexedWord, range))
          .map(({ word }) => word);
        return words.length > 0 ? createTextRegion(words, page) : [];
      }),
  };
}
