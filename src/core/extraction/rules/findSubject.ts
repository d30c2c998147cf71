import type { FieldCandidate } from '../documentFields';
import { containsAmount } from '../parsing/matchAmounts';
import { matchDates } from '../parsing/matchDates';
import { createPhraseMatcher, hasRole } from '../text/phraseMatcher';
import type { TextRow } from '../text/textRows';
import { getSpanText, listCells, type TextSpan } from '../text/textSpan';
import { createLargeTypePredicate } from '../text/typeSize';
import { DOCUMENT_KINDS, SUBJECT_WORDS } from '../vocabulary/subjectWords';
import { MAX_TITLE_LENGTH } from './findTitles';
import { containsPostalCode } from './postalAddress';
import { rankCandidates, type ScoredMention } from './rankCandidates';

const SCORES = { labelled: 6, aboveSalutation: 2.5, documentKind: 2, largeType: 1 };
const DOCUMENT_KIND_PATTERN = new RegExp(`(?:${DOCUMENT_KINDS.join('|')})(?![a-zà-ü@])`, 'i');
const SENTENCE_PART_PATTERN = /^\p{Ll}|[,:!]$|\p{Ll}{3}\.$|(?: \S+){9}/u;

const matchSubjectPhrases = createPhraseMatcher(SUBJECT_WORDS);

function readLabelledSubject(row: TextRow): ScoredMention<string> | null {
  const [labelledText, label, value] = /^([^:\t]{2,12})[:\t][\s:]*([^\t]+)/.exec(row.text) ?? [];
  if (!labelledText) return null;
  const phrases = matchSubjectPhrases(label);
  if (phrases.length !== 1 || phrases[0].role !== 'subjectLabel') return null;
  const end = labelledText.length;
  return { row, start: end - value.length, end, value, score: SCORES.labelled };
}

function isDateline(text: string): boolean {
  const [date] = matchDates(text, 'dayFirst');
  return date?.end === text.length && /^$|[,:] ?\S{0,3} ?$/.test(text.slice(0, date.start));
}

/** Zero for a cell that is no heading. */
function scoreHeading(cell: TextSpan, salutationRow: TextRow | undefined): number {
  const text = getSpanText(cell);
  const isAboveSalutation =
    cell.start === 0 && cell.row === salutationRow?.above && !containsPostalCode(text);
  const namesDocumentKind =
    DOCUMENT_KIND_PATTERN.test(text) && !hasRole(matchSubjectPhrases(text), 'fieldLabel');
  if (!isAboveSalutation && !namesDocumentKind) return 0;
  if (SENTENCE_PART_PATTERN.test(text) || isDateline(text) || containsAmount(text)) return 0;
  return (
    (isAboveSalutation ? SCORES.aboveSalutation : 0) + (namesDocumentKind ? SCORES.documentKind : 0)
  );
}

/** A labelled subject, the line above the salutation, or a heading with a kind of document. */
export function findSubject(pageRows: TextRow[]): FieldCandidate<string>[] {
  const isInLargeType = createLargeTypePredicate(pageRows);
  const salutationRow = pageRows.find(
    (row) => matchSubjectPhrases(row.text)[0]?.role === 'salutation',
  );
  const headings = pageRows.flatMap(listCells).flatMap((cell) => {
    const score = scoreHeading(cell, salutationRow);
    if (score === 0) return [];
    return {
      ...cell,
      value: getSpanText(cell),
      score: score + (isInLargeType(cell) ? SCORES.largeType : 0),
    };
  });
  const subjects = [...pageRows.flatMap((row) => readLabelledSubject(row) ?? []), ...headings];
  return rankCandidates(subjects.filter(({ value }) => value.length <= MAX_TITLE_LENGTH));
}
