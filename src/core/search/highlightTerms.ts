import { findSubstringRanges } from '../text/textRange';
import { foldForSearch } from './searchTerms';

/** The characters of a snippet before its first match. */
const MAX_PREFIX_LENGTH = 24;
const SNIPPET_LINE_COUNT = 3;
const MAX_SNIPPET_LENGTH = 400;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into the runs that do and do not match one of the folded `terms`. */
export function highlightTerms(text: string, terms: string[]): TextSegment[] {
  const characters = [...text];
  // Folding changes lengths, so this maps each folded code unit to its index in `characters`.
  const foldedCharacters = characters.map(foldForSearch);
  const characterIndexes = foldedCharacters.flatMap((folded, index) =>
    new Array<number>(folded.length).fill(index),
  );
  const foldedText = foldedCharacters.join('');

  const isMatch = characters.map(() => false);
  for (const term of terms) {
    for (const { start, end } of findSubstringRanges(foldedText, term)) {
      isMatch.fill(true, characterIndexes[start], characterIndexes[end - 1] + 1);
    }
  }

  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const lastSegment = segments[segments.length - 1];
    const isCombiningMark = foldedCharacters[index] === '';
    if (lastSegment && (isCombiningMark || lastSegment.isMatch === isMatch[index])) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch: isMatch[index] });
    }
  });
  return segments;
}

/** The passage that starts at the line of `text` with the most terms. Empty without a match. */
export function buildSnippet(text: string, terms: string[]): TextSegment[] {
  const termCounts = foldForSearch(text)
    .split('\n')
    .map((line) => terms.filter((term) => line.includes(term)).length);
  const maxTermCount = termCounts.reduce((maximum, count) => Math.max(maximum, count), 0);
  if (maxTermCount === 0) return [];

  const lineIndex = termCounts.indexOf(maxTermCount);
  const passage = text
    .split('\n')
    .slice(lineIndex, lineIndex + SNIPPET_LINE_COUNT)
    .join(' ')
    .slice(0, MAX_SNIPPET_LENGTH)
    .trim();
  const [prefix, ...otherSegments] = highlightTerms(passage, terms);
  const prefixCharacters = [...prefix.text];
  if (prefix.isMatch || prefixCharacters.length <= MAX_PREFIX_LENGTH) {
    return [prefix, ...otherSegments];
  }
  const truncatedPrefix = prefixCharacters
    .slice(-MAX_PREFIX_LENGTH)
    .join('')
    .replace(/^\S*\s/, '');
  return [{ text: `…${truncatedPrefix}`, isMatch: false }, ...otherSegments];
}
