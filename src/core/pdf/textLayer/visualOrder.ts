import type { TextBox } from '../../model/recognition';
import { hasRightToLeftLetter } from '../../ocr/textDirection';

/** A number or a Latin word, which stays left-to-right, or else any one character. */
const DIRECTIONAL_UNIT_PATTERN =
  /[\p{N}\p{Script=Latin}]+(?:[.,:/+-][\p{N}\p{Script=Latin}]+)*|[^]/gu;

function reverseRightToLeftText(text: string): string {
  if (!hasRightToLeftLetter(text)) return text;
  return (text.match(DIRECTIONAL_UNIT_PATTERN) ?? []).reverse().join('');
}

/** Orders words and their characters from left to right. PDF readers restore the logical order. */
export function convertToVisualOrder(words: TextBox[]): TextBox[] {
  return words
    .map((word) => ({ ...word, text: reverseRightToLeftText(word.text) }))
    .sort((first, second) => first.x - second.x);
}
