import { intersectRects, UNIT_RECT, type Rect } from '../model/geometry';
import type { TextBox, TextLine } from '../model/recognition';

function isInsidePage({ x, y, width, height }: Rect): boolean {
  return x >= 0 && y >= 0 && x + width <= 1 && y + height <= 1;
}

function sanitizeWord(word: TextBox): TextBox | null {
  const visibleBounds = intersectRects(word, UNIT_RECT);
  if (!visibleBounds || word.text.trim() === '') return null;
  return isInsidePage(word) ? word : { ...word, ...visibleBounds };
}

/** Clamps boxes to the page. Drops words without text or area, and lines without words. */
export function sanitizeLines(lines: TextLine[]): TextLine[] {
  return lines
    .map((line) => ({ words: line.words.flatMap((word) => sanitizeWord(word) ?? []) }))
    .filter(({ words }) => words.length > 0);
}
