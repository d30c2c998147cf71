/** Obsidian ends a tag at ASCII and general punctuation, except for `_`, `-` and `/`. */
const FORBIDDEN_CHARACTER_PATTERN =
  /[!-,.:-@[-^`{-~\p{Cc}\ud800-\udfff\u2000-\u200b\u200e-\u206f\u2e00-\u2e7f]/gu;

/** Returns `text` as one valid tag without `#`, or null when it is empty or only digits. */
export function normalizeTag(text: string): string | null {
  const tag = text
    .replace(/\s/g, ' ')
    .replace(FORBIDDEN_CHARACTER_PATTERN, '')
    .split('/')
    .map((level) => level.trim().replace(/ +/g, '-'))
    .filter((level) => level !== '')
    .join('/')
    .normalize('NFC');
  return /^\d*$/.test(tag) ? null : tag;
}

/** Drops invalid tags, and repeated ones ignoring case. */
export function normalizeTags(texts: string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of texts.map(normalizeTag)) {
    if (tag !== null && !tagsByKey.has(tag.toLowerCase())) tagsByKey.set(tag.toLowerCase(), tag);
  }
  return [...tagsByKey.values()];
}

export function parseTags(text: string): string[] {
  return normalizeTags(text.split(/[\s,;#]+/));
}
