import type { PageText, TextBox } from '../../model/recognition';
import { splitIntoFragments, type Fragment } from '../../ocr/fragments';
import { groupIntoRows } from '../../ocr/rows';

export const CELL_SEPARATOR = '\t';

/** In text heights. A narrower gap is a space at which the OCR engine split a line. */
const MIN_CELL_GAP = 0.9;
/** More than a printed row holds. The rules' time grows faster than a row's length. */
const MAX_ROW_LENGTH = 400;

/** All words at one height of a page, across its columns. */
export interface TextRow {
  pageIndex: number;
  /** Words are separated by a space, and cells by CELL_SEPARATOR. */
  text: string;
  words: TextBox[];
  /** The index in `text` of each word. */
  wordOffsets: number[];
  /** The adjacent rows of the same page. */
  above: TextRow | null;
  below: TextRow | null;
}

/** A sideways note in the margin would join every row that it passes. */
function isHorizontal({ text, startX, endX, height }: Fragment): boolean {
  return text.length < 3 || height < 2 * (endX - startX);
}

function createTextRow(fragments: Fragment[], pageIndex: number): TextRow {
  const row: TextRow = {
    pageIndex,
    text: '',
    words: [],
    wordOffsets: [],
    above: null,
    below: null,
  };
  fragments.forEach(({ words, startX, height }, index) => {
    const isNewCell = index > 0 && startX - fragments[index - 1].endX >= MIN_CELL_GAP * height;
    for (const word of words) {
      if (row.text.length + word.text.length > MAX_ROW_LENGTH) continue;
      if (row.text) row.text += isNewCell && word === words[0] ? CELL_SEPARATOR : ' ';
      row.words.push(word);
      row.wordOffsets.push(row.text.length);
      row.text += /[\u0300-\u036f]/.test(word.text) ? word.text.normalize('NFC') : word.text;
    }
  });
  return row;
}

/** The rows of `page` from top to bottom. */
export function buildTextRows(page: PageText, pageIndex: number): TextRow[] {
  const fragments = splitIntoFragments(page.lines, page).filter(isHorizontal);
  const rows = groupIntoRows(fragments)
    .map((rowFragments) => createTextRow(rowFragments, pageIndex))
    .filter(({ text }) => text !== '');
  rows.forEach((row, index) => {
    row.above = rows[index - 1] ?? null;
    row.below = rows[index + 1] ?? null;
  });
  return rows;
}
