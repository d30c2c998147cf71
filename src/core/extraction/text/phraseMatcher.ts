import { foldText } from '../../text/foldText';
import type { TextRange } from './textSpan';

/**
 * The phrases of each role. One string holds several, separated by commas. A phrase such as
 * "*rechnung" also matches the end of a compound word.
 */
export type Vocabulary<Role extends string> = Record<Role, string[]>;

/** A phrase of the vocabulary, or a single other word with the role null. */
export interface Phrase<Role extends string> extends TextRange {
  role: Role | null;
}

/** A single 0 or 1 inside a word is a misread letter. */
const WORD_PATTERN = /\p{L}(?:[\p{L}°]|[01](?![\d.,/-]))*|[#№]/gu;

/** Spelling variants and the characters that OCR confuses, each mapped to one form. */
const CANONICAL_SPELLINGS: Record<string, string> = {
  '0': 'o',
  '°': 'o',
  '1': 'l',
  i: 'l',
  rn: 'm',
  ß: 'ss',
  ae: 'a',
  '#': 'no',
  '№': 'no',
};
const VARIANT_PATTERN = new RegExp(Object.keys(CANONICAL_SPELLINGS).join('|'), 'g');

function canonicalizeSpelling(text: string): string {
  const foldedText = /[ª-ɏ]/.test(text) ? foldText(text) : text.toLowerCase();
  return foldedText.replace(VARIANT_PATTERN, (variant) => CANONICAL_SPELLINGS[variant]);
}

interface VocabularyIndex<Role> {
  /** Maps each phrase to its role, and each other prefix of a phrase to null. */
  rolesByKey: Map<string, Role | null>;
  suffixes: { suffix: string; role: Role }[];
}

function indexVocabulary<Role extends string>(vocabulary: Vocabulary<Role>): VocabularyIndex<Role> {
  const { rolesByKey, suffixes }: VocabularyIndex<Role> = { rolesByKey: new Map(), suffixes: [] };
  for (const role of Object.keys(vocabulary) as Role[]) {
    const entries = canonicalizeSpelling(vocabulary[role].join(',')).replace(/[^a-z,*]/g, '');
    for (const entry of entries.split(',')) {
      const key = entry.replace('*', '');
      if (key !== entry) suffixes.push({ suffix: key, role });
      rolesByKey.set(key, role);
      for (let end = key.length - 1; end > 0 && !rolesByKey.has(key.slice(0, end)); end--) {
        rolesByKey.set(key.slice(0, end), null);
      }
    }
  }
  return { rolesByKey, suffixes };
}

function matchLongestPhrase<Role extends string>(
  { rolesByKey, suffixes }: VocabularyIndex<Role>,
  words: (TextRange & { key: string })[],
  firstIndex: number,
): Phrase<Role> {
  const { key: firstKey, start, end } = words[firstIndex];
  const compoundRole = suffixes.find(({ suffix }) => firstKey.endsWith(suffix))?.role;
  let phrase: Phrase<Role> = { role: compoundRole ?? null, start, end };
  let key = '';
  for (let index = firstIndex; index < words.length; index++) {
    key += words[index].key;
    const role = rolesByKey.get(key);
    if (role === undefined) break;
    if (role !== null) phrase = { role, start, end: words[index].end };
  }
  return phrase;
}

/**
 * Returns a function that splits a text into phrases, taking the longest at each word. It ignores
 * case, accents, punctuation and spaces, so "Sub-Total" and "S U B T O T A L" are both "subtotal".
 */
export function createPhraseMatcher<Role extends string>(
  vocabulary: Vocabulary<Role>,
): (text: string) => Phrase<Role>[] {
  // Built on first use, to keep it out of the app's start-up.
  let vocabularyIndex: VocabularyIndex<Role> | undefined;
  return (text) => {
    vocabularyIndex ??= indexVocabulary(vocabulary);
    const words = Array.from(text.matchAll(WORD_PATTERN), (match) => ({
      key: canonicalizeSpelling(match[0]),
      start: match.index,
      end: match.index + match[0].length,
    }));
    const phrases: Phrase<Role>[] = [];
    for (let index = 0; index < words.length; index++) {
      if (words[index].start < (phrases[phrases.length - 1]?.end ?? 0)) continue;
      phrases.push(matchLongestPhrase(vocabularyIndex, words, index));
    }
    return phrases;
  };
}

export function hasRole<Role extends string>(
  phrases: Phrase<Role>[],
  ...roles: NoInfer<Role>[]
): boolean {
  return phrases.some(({ role }) => role !== null && roles.includes(role));
}
