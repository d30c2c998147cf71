import { intersectRects, type Rect } from '../model/geometry';
import type { TextBox, TextLine } from '../model/recognition';

const PAGE_BOUNDS: Rect = { x: 0, y: 0, width: 1, height: 1 };

function isInsidePage({ x, y, width, height }: Rect): boolean {
  return x >= 0 && y >= 0 && x + width <= 1 && y + height <= 1;
}

function sanitizeWord(word: TextBox): TextBox | null {
  const visibleBounds = intersectRects(word, PAGE_BOUNDS);
  if (!visibleBounds || word.text.trim() === '') return null;
  return isInsidePage(word) ? word : { ...word, ...visibleBounds };
}

/** Clamps boxes to the page. Drops words without text or area, and lines without words. */
export function sanitizeLines(lines: TextLine[]): TextLine[] {
  return lines
    .map((line) => ({ words: line.words.flatMap((word) => sanitizeWord(word) ?? []) }))
    .filter(({ words }) => words.length > 0);
}
