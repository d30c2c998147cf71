import { foldToAlphanumeric } from '../../text/foldText';

export const TOKEN_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** Transliterations that payment codes use, then characters that OCR confuses with digits. */
const EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  ae: 'a',
  aa: 'a',
  æ: 'a',
  ue: 'u',
  oe: '0',
  œ: '0',
  ø: '0',
  ł: '1',
  ı: '1',
  o: '0',
  i: '1',
  l: '1',
};
const EQUIVALENT_PATTERN = new RegExp(Object.keys(EQUIVALENTS).join('|'), 'g');

/** `token` is one match of TOKEN_PATTERN. */
export function computeTokenKey(token: string): string {
  return foldToAlphanumeric(token).replace(EQUIVALENT_PATTERN, (match) => EQUIVALENTS[match]);
}

/** Equal for spellings that differ in case, accents, spacing, punctuation or EQUIVALENTS. */
export function computeMatchKey(text: string): string {
  return (text.match(TOKEN_PATTERN) ?? []).map(computeTokenKey).join('');
}
