import type { PageText, TextBox } from '../../model/recognition';

export const CELL_SEPARATOR = '\t';

/** A gap ends a cell when it is wider than both of these. */
const CELL_GAP_IN_LINE_HEIGHTS = 1;
const CELL_GAP_IN_CHARACTERS = 1.8;
/** The vertical distance between the centers of two cells of one row, in line heights. */
const MAX_ROW_OFFSET = 0.6;
const COMPARED_ROW_COUNT = 3;

/** All words at one height of a page, whichever lines the OCR engine put them in. */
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

/** Consecutive words of one line without a cell gap. */
interface WordRun {
  words: TextBox[];
  left: number;
  right: number;
  centerY: number;
  height: number;
}

function hasCellGap(first: TextBox, second: TextBox, page: PageText): boolean {
  const gap = Math.max(second.x - first.x - first.width, first.x - second.x - second.width);
  const lineHeight = (Math.min(first.height, second.height) * page.height) / page.width;
  const characterWidth = (first.width + second.width) / (first.text.length + second.text.length);
  return (
    gap > lineHeight * CELL_GAP_IN_LINE_HEIGHTS && gap > characterWidth * CELL_GAP_IN_CHARACTERS
  );
}

function createWordRun(words: TextBox[]): WordRun {
  const run = { words, left: Infinity, right: -Infinity, centerY: 0, height: 0 };
  for (const { x, y, width, height } of words) {
    run.left = Math.min(run.left, x);
    run.right = Math.max(run.right, x + width);
    run.centerY += (y + height / 2) / words.length;
    run.height += height / words.length;
  }
  return run;
}

function splitIntoWordRuns(page: PageText): WordRun[] {
  const wordGroups: TextBox[][] = [];
  for (const { words } of page.lines) {
    words.forEach((word, index) => {
      if (index === 0 || hasCellGap(words[index - 1], word, page)) wordGroups.push([]);
      wordGroups[wordGroups.length - 1].push(word);
    });
  }
  return wordGroups.map(createWordRun);
}

/** In line heights. Infinite when `run` lies over or under a run of the row. */
function measureRowOffset(rowRuns: WordRun[], run: WordRun): number {
  const isStacked = rowRuns.some(({ left, right }) => {
    const overlap = Math.min(right, run.right) - Math.max(left, run.left);
    return overlap > Math.min(right - left, run.right - run.left) / 2;
  });
  const [{ centerY, height }] = rowRuns;
  return isStacked ? Infinity : (run.centerY - centerY) / ((run.height + height) / 2);
}

function groupIntoRows(runs: WordRun[]): WordRun[][] {
  const rows: WordRun[][] = [];
  for (const run of runs.sort((first, second) => first.centerY - second.centerY)) {
    const recentRows = rows.slice(-COMPARED_ROW_COUNT);
    const offsets = recentRows.map((rowRuns) => measureRowOffset(rowRuns, run));
    const minOffset = Math.min(...offsets);
    if (minOffset <= MAX_ROW_OFFSET) recentRows[offsets.indexOf(minOffset)].push(run);
    else rows.push([run]);
  }
  return rows;
}

function createTextRow(runs: WordRun[], page: PageText, pageIndex: number): TextRow {
  const words = runs.sort((first, second) => first.left - second.left).flatMap((run) => run.words);
  const row: TextRow = { pageIndex, text: '', words, wordOffsets: [], above: null, below: null };
  words.forEach((word, index) => {
    if (index > 0) row.text += hasCellGap(words[index - 1], word, page) ? CELL_SEPARATOR : ' ';
    row.wordOffsets.push(row.text.length);
    row.text += /[\u0300-\u036f]/.test(word.text) ? word.text.normalize('NFC') : word.text;
  });
  return row;
}

/** The rows of `page` from top to bottom. */
export function buildTextRows(page: PageText, pageIndex: number): TextRow[] {
  const rows = groupIntoRows(splitIntoWordRuns(page)).map((runs) =>
    createTextRow(runs, page, pageIndex),
  );
  rows.forEach((row, index) => {
    row.above = rows[index - 1] ?? null;
    row.below = rows[index + 1] ?? null;
  });
  return rows;
}
