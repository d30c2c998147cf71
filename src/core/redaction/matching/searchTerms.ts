import { computeMatchKey } from './matchKey';

/** A shorter key occurs inside unrelated words by chance. */
const MIN_SUBSTRING_KEY_LENGTH = 6;
const MIN_WORD_LENGTH = 3;
const MIN_NUMBER_LENGTH = 5;
/** Every substring of this length identifies a long number, also one with a misread digit. */
const NUMBER_WINDOW_LENGTH = 10;
const MAX_NAME_WORD_COUNT = 3;

const NUMBER_GROUPS_PATTERN = /\S*\d\S*(?: \S*\d\S*)*/g;
const CAPITALIZED_PATTERN = /^[\p{Lu}\p{Lo}]\D+$/u;
/** A year, or a short lower-case word such as "the" or "und". */
const COMMON_WORD_PATTERN = /^(?:(?:19|20)\d\d|\p{Ll}{1,4})\p{P}*$/u;

export interface SearchTerm {
  key: string;
  /** When false, a match must start and end at a token boundary. */
  canMatchSubstring: boolean;
}

/** Scripts without case join words or attach prefixes, and their words can be very short. */
function createTerms(texts: string[]): SearchTerm[] {
  return texts.flatMap((text) => {
    const key = computeMatchKey(text);
    const isCaseless = /\p{Lo} ?\p{Lo}/u.test(text);
    if (key.length < MIN_WORD_LENGTH && !isCaseless) return [];
    const isSpecific = key.length >= MIN_SUBSTRING_KEY_LENGTH || /\d{4}/.test(text);
    return { key, canMatchSubstring: isSpecific || isCaseless };
  });
}

function listNumbers(hiddenText: string): string[] {
  return (hiddenText.match(NUMBER_GROUPS_PATTERN) ?? [])
    .flatMap((groups) => [groups, ...groups.split(/[ :]/)])
    .filter((text) => /\d/.test(text))
    .map(computeMatchKey)
    .filter((key) => key.length >= MIN_NUMBER_LENGTH)
    .flatMap((key) =>
      Array.from({ length: Math.max(1, key.length - NUMBER_WINDOW_LENGTH + 1) }, (_, start) =>
        key.slice(start, start + NUMBER_WINDOW_LENGTH),
      ),
    );
}

/** Each word of a text that is only a name, otherwise each pair of capitalized words. */
function listNames(words: string[]): string[] {
  const isCapitalized = (word = ''): boolean => CAPITALIZED_PATTERN.test(word);
  if (words.length <= MAX_NAME_WORD_COUNT && words.every(isCapitalized)) return words;
  return words.flatMap((word, index) =>
    isCapitalized(word) && isCapitalized(words[index + 1]) ? `${word} ${words[index + 1]}` : [],
  );
}

/** The whole text and its numbers, names and email addresses, but not a label such as "IBAN". */
export function listIdentifyingTerms(hiddenText: string): SearchTerm[] {
  const words = hiddenText.split(/[ :]+/);
  return createTerms([
    hiddenText,
    ...listNumbers(hiddenText),
    ...listNames(words),
    ...words.filter((word) => word.includes('@')),
  ]);
}

/** Adds every uncommon word, and finds even a short `hiddenText` inside another word. */
export function listAllTerms(hiddenText: string): SearchTerm[] {
  const key = computeMatchKey(hiddenText);
  const canMatchSubstring = key.length >= MIN_WORD_LENGTH || /\d/.test(hiddenText);
  return [
    ...(key.length > 1 ? [{ key, canMatchSubstring }] : []),
    ...listIdentifyingTerms(hiddenText),
    ...createTerms(hiddenText.split(/[ :/-]/).filter((word) => !COMMON_WORD_PATTERN.test(word))),
  ];
}
