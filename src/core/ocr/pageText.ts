import type { PageText, TextBox, TextLine } from '../model/recognition';

const UNSPACED_RANGES = [
  '\\u0e00-\\u109f', // Thai, Lao, Tibetan and Myanmar
  '\\u1780-\\u17ff', // Khmer
  '\\u3000-\\u30ff', // CJK punctuation and kana
  '\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{3ffff}', // Han
  '\\uff00-\\uff9f', // Fullwidth forms and halfwidth kana
].join('');
const UNSPACED_START_PATTERN = new RegExp(`^[${UNSPACED_RANGES}]`, 'u');
const UNSPACED_END_PATTERN = new RegExp(`[${UNSPACED_RANGES}]$`, 'u');

/** The smallest printed gap that counts as a space in an unspaced script, in character widths. */
const MIN_SPACE_WIDTH = 0.6;

/** Engines split unspaced scripts into words too, so there only a printed gap is a space. */
export function hasSpaceBetween(word: TextBox, nextWord: TextBox): boolean {
  if (!UNSPACED_END_PATTERN.test(word.text) && !UNSPACED_START_PATTERN.test(nextWord.text)) {
    return true;
  }
  const characterWidth = (word.width + nextWord.width) / [...word.text, ...nextWord.text].length;
  const gap = Math.max(nextWord.x - word.x - word.width, word.x - nextWord.x - nextWord.width);
  return gap >= MIN_SPACE_WIDTH * characterWidth;
}

export function formatLineText({ words }: TextLine): string {
  return words
    .map((word, index) =>
      index > 0 && hasSpaceBetween(words[index - 1], word) ? ` ${word.text}` : word.text,
    )
    .join('');
}

export function formatPageText(page: PageText): string {
  return page.lines.map(formatLineText).join('\n');
}
