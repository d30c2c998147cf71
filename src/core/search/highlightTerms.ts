import { foldForSearch } from './searchTerms';

const SNIPPET_LEAD_LENGTH = 24;
const MAX_SNIPPET_LENGTH = 400;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into the runs that do and do not match one of the folded `terms`. */
export function highlightTerms(text: string, terms: string[]): TextSegment[] {
  const characters = [...text];
  // Folding changes lengths, so each folded code unit remembers its character's index.
  const foldedCharacters = characters.map(foldForSearch);
  const characterIndexes = foldedCharacters.flatMap((folded, index) =>
    new Array<number>(folded.length).fill(index),
  );
  const foldedText = foldedCharacters.join('');

  const isMatch = characters.map(() => false);
  for (const term of terms) {
    for (
      let start = foldedText.indexOf(term);
      start >= 0;
      start = foldedText.indexOf(term, start + 1)
    ) {
      isMatch.fill(true, characterIndexes[start], characterIndexes[start + term.length - 1] + 1);
    }
  }

  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const lastSegment = segments[segments.length - 1];
    const isCombiningMark = foldedCharacters[index] === '';
    if (lastSegment && (isCombiningMark || lastSegment.isMatch === isMatch[index]))
      lastSegment.text += character;
    else segments.push({ text: character, isMatch: isMatch[index] });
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
    .slice(lineIndex, lineIndex + 3)
    .join(' ')
    .slice(0, MAX_SNIPPET_LENGTH)
    .trim();
  const [lead, ...rest] = highlightTerms(passage, terms);
  const leadCharacters = [...lead.text];
  if (lead.isMatch || leadCharacters.length <= SNIPPET_LEAD_LENGTH) return [lead, ...rest];
  const shortLead = leadCharacters
    .slice(-SNIPPET_LEAD_LENGTH)
    .join('')
    .replace(/^\S*\s/, '');
  return [{ text: `…${shortLead}`, isMatch: false }, ...rest];
}
