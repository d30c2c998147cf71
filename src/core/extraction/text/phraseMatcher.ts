import type { TextRange } from '../../text/textRange';
import {
  canonicalizeSpelling,
  findSimilarWordRole,
  indexVocabulary,
  type Vocabulary,
  type VocabularyIndex,
} from './vocabularyIndex';

/** A phrase of the vocabulary, or a single other word with the role null. */
export interface Phrase<Role extends string> extends TextRange {
  role: Role | null;
}

/** A single 0 or 1 inside a word is a misread letter. */
const WORD_PATTERN = /\p{L}(?:[\p{L}°]|[01](?![\d.,/-]))*|[#№]/gu;

function matchLongestPhrase<Role extends string>(
  vocabularyIndex: VocabularyIndex<Role>,
  words: (TextRange & { key: string })[],
  firstIndex: number,
): Phrase<Role> {
  const { key: firstKey, start, end } = words[firstIndex];
  let phrase: Phrase<Role> = { role: findSimilarWordRole(vocabularyIndex, firstKey), start, end };
  let key = '';
  for (let index = firstIndex; index < words.length; index++) {
    key += words[index].key;
    const role = vocabularyIndex.rolesByKey.get(key);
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
