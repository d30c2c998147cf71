import { computeOverlapRatio, intersectRects, type Rect } from '../model/geometry';
import type { TextBox } from '../model/recognition';

const REMOVAL_OVERLAP_RATIO = 0.5;
/** A rectangle that covers less of a word's height than this belongs to a neighbouring line. */
const MIN_HIDING_HEIGHT_RATIO = 0.35;

export interface RedactedWord {
  /** The runs of characters that stay visible, each with its share of the word's bounds. */
  visibleFragments: TextBox[];
  hiddenText: string;
}

/** Character positions are estimated from the count, so one more is hidden on each side. */
function findHiddenCharacters(word: TextBox, characterCount: number, rects: Rect[]): boolean[] {
  const isHidden = new Array<boolean>(characterCount).fill(false);
  const characterWidth = word.width / characterCount;
  for (const rect of rects) {
    const overlap = intersectRects(word, rect);
    if (!overlap || overlap.height < word.height * MIN_HIDING_HEIGHT_RATIO) continue;
    const startIndex = Math.floor((overlap.x - word.x) / characterWidth) - 1;
    const endIndex = Math.ceil((overlap.x + overlap.width - word.x) / characterWidth) + 1;
    isHidden.fill(true, Math.max(0, startIndex), endIndex);
  }
  return isHidden;
}

export function redactWord(word: TextBox, rects: Rect[]): RedactedWord {
  const overlapRatio = rects.reduce((sum, rect) => sum + computeOverlapRatio(word, rect), 0);
  if (overlapRatio === 0) return { visibleFragments: [word], hiddenText: '' };
  if (overlapRatio >= REMOVAL_OVERLAP_RATIO) return { visibleFragments: [], hiddenText: word.text };

  const characters = [...word.text];
  const characterWidth = word.width / characters.length;
  const isHidden = findHiddenCharacters(word, characters.length, rects);
  const visibleFragments: TextBox[] = [];
  characters.forEach((character, index) => {
    if (isHidden[index]) return;
    if (index === 0 || isHidden[index - 1]) {
      visibleFragments.push({ ...word, text: '', x: word.x + index * characterWidth, width: 0 });
    }
    const fragment = visibleFragments[visibleFragments.length - 1];
    fragment.text += character;
    fragment.width += characterWidth;
  });
  return {
    visibleFragments,
    hiddenText: characters.filter((_, index) => isHidden[index]).join(''),
  };
}
