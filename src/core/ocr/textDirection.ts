/** The Unicode blocks whose default bidirectional class is R or AL, as Hebrew and Arabic. */
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

function listLetters(text: string): string[] {
  return text.match(/\p{L}/gu) ?? [];
}

function countRightToLeftLetters(text: string): number {
  if (!RIGHT_TO_LEFT_PATTERN.test(text)) return 0;
  return listLetters(text).filter((letter) => RIGHT_TO_LEFT_PATTERN.test(letter)).length;
}

export function hasRightToLeftLetter(text: string): boolean {
  return countRightToLeftLetters(text) > 0;
}

/** True when at least half of the letters in `text` are right-to-left. Digits do not count. */
export function isRightToLeft(text: string): boolean {
  const letterCount = countRightToLeftLetters(text);
  return letterCount > 0 && letterCount * 2 >= listLetters(text).length;
}
