import { foldText } from '../../text/foldText';

/**
 * The phrases of each role. One string holds several, separated by commas. A phrase such as
 * "*rechnung" also matches the end of a compound word.
 */
export type Vocabulary<Role extends string> = Record<Role, string[]>;

/** A key is a phrase in canonical spelling, without spaces and punctuation. */
export interface VocabularyIndex<Role> {
  /** Maps each key to its role, and each other prefix of a key to null. */
  rolesByKey: Map<string, Role | null>;
  suffixKeys: string[];
  longKeysByLength: Map<number, string[]>;
}

/** Shorter words that differ in one letter are often both real: "shipping" and "shopping". */
const MIN_LONG_KEY_LENGTH = 9;

/** Spelling variants and the characters that OCR confuses, each mapped to one form. */
const CANONICAL_SPELLINGS: Record<string, string> = {
  '0': 'o',
  '°': 'o',
  '1': 'l',
  i: 'l',
  rn: 'm',
  ß: 'ss',
  ae: 'a',
  ueck: 'uck',
  '#': 'no',
  '№': 'no',
};
const VARIANT_PATTERN = new RegExp(Object.keys(CANONICAL_SPELLINGS).join('|'), 'g');
const ACCENTED_LETTER_PATTERN = /[\u00aa-\u024f]/;

export function canonicalizeSpelling(text: string): string {
  const foldedText = ACCENTED_LETTER_PATTERN.test(text) ? foldText(text) : text.toLowerCase();
  return foldedText.replace(VARIANT_PATTERN, (variant) => CANONICAL_SPELLINGS[variant]);
}

export function indexVocabulary<Role extends string>(
  vocabulary: Vocabulary<Role>,
): VocabularyIndex<Role> {
  const rolesByKey = new Map<string, Role | null>();
  const suffixKeys: string[] = [];
  const longKeysByLength = new Map<number, string[]>();
  for (const role of Object.keys(vocabulary) as Role[]) {
    const entries = canonicalizeSpelling(vocabulary[role].join(',')).replace(/[^a-z,*]/g, '');
    for (const entry of entries.split(',')) {
      const key = entry.replace('*', '');
      if (key !== entry) suffixKeys.push(key);
      if (key.length >= MIN_LONG_KEY_LENGTH) {
        longKeysByLength.set(key.length, [...(longKeysByLength.get(key.length) ?? []), key]);
      }
      rolesByKey.set(key, role);
      for (let end = key.length - 1; end > 0 && !rolesByKey.has(key.slice(0, end)); end--) {
        rolesByKey.set(key.slice(0, end), null);
      }
    }
  }
  return { rolesByKey, suffixKeys, longKeysByLength };
}

/** Both keys have the same length. */
function differInOneLetterAtMost(first: string, second: string): boolean {
  let differenceCount = 0;
  for (let index = 0; index < first.length && differenceCount < 2; index++) {
    if (first[index] !== second[index]) differenceCount++;
  }
  return differenceCount < 2;
}

/** The role of a long word with one misread letter, or of a compound with a known ending. */
export function findSimilarWordRole<Role>(
  { rolesByKey, suffixKeys, longKeysByLength }: VocabularyIndex<Role>,
  wordKey: string,
): Role | null {
  const similarKey =
    longKeysByLength.get(wordKey.length)?.find((key) => differInOneLetterAtMost(key, wordKey)) ??
    suffixKeys.find((key) => wordKey.endsWith(key));
  return similarKey ? (rolesByKey.get(similarKey) ?? null) : null;
}
