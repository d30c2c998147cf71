import type { FieldCandidate } from '../documentFields';
import { matchAmounts } from '../parsing/matchAmounts';
import { matchDates } from '../parsing/matchDates';
import { createPhraseMatcher, hasRole } from '../text/phraseMatcher';
import type { TextRow } from '../text/textRows';
import { computeSpanBounds, getSpanText, listCells, type TextSpan } from '../text/textSpan';
import { DOCUMENT_KINDS, SUBJECT_WORDS } from '../vocabulary/subjectWords';
import { MAX_TITLE_LENGTH } from './findTitles';
import { containsPostalCode } from './postalAddress';
import { rankCandidates, type ScoredMention } from './rankCandidates';

const SCORES = { labelled: 6, aboveSalutation: 2.5, documentKind: 2, largeType: 1 };
const MIN_SCORE = 2;
/** Relative to the median word height of the page. */
const LARGE_TYPE_RATIO = 1.2;
const DOCUMENT_KIND_PATTERN = new RegExp(`(?:${DOCUMENT_KINDS.join('|')})(?![a-zà-ü@])`, 'i');
const SENTENCE_PART_PATTERN = /^\p{Ll}|[,:!]$|\p{Ll}{3}\.$|(?: \S+){9}/u;

const matchSubjectPhrases = createPhraseMatcher(SUBJECT_WORDS);

function readLabelledSubject(row: TextRow): ScoredMention<string> | null {
  const [labelledText, label, value] = /^([^:\t]{2,12}):\s?([^\t]+)/.exec(row.text) ?? [];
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

function scoreHeading(
  cell: TextSpan,
  salutationRow: TextRow | undefined,
  wordHeight: number,
): number {
  const text = getSpanText(cell);
  let score = DOCUMENT_KIND_PATTERN.test(text) ? SCORES.documentKind : 0;
  if (cell.start === 0 && cell.row === salutationRow?.above && !containsPostalCode(text)) {
    score += SCORES.aboveSalutation;
  } else if (score === 0 || hasRole(matchSubjectPhrases(text), 'fieldLabel')) {
    return 0;
  }
  if (SENTENCE_PART_PATTERN.test(text) || isDateline(text) || matchAmounts(text).length > 0)
    return 0;
  const isLargeType = computeSpanBounds(cell).height >= wordHeight * LARGE_TYPE_RATIO;
  return score + (isLargeType ? SCORES.largeType : 0);
}

/** A labelled subject, the line above the salutation, or a heading that names a kind of document. */
export function findSubject(pageRows: TextRow[]): FieldCandidate<string>[] {
  const wordHeights = pageRows.flatMap((row) => row.words.map(({ height }) => height));
  const medianHeight = wordHeights.sort((first, second) => first - second)[
    Math.floor(wordHeights.length / 2)
  ];
  const salutationRow = pageRows.find(
    (row) => matchSubjectPhrases(row.text)[0]?.role === 'salutation',
  );
  const mentions = pageRows.flatMap(
    (row) =>
      readLabelledSubject(row) ??
      listCells(row).map((cell) => ({
        ...cell,
        value: getSpanText(cell),
        score: scoreHeading(cell, salutationRow, medianHeight),
      })),
  );
  return rankCandidates(
    mentions.filter(({ score, value }) => score >= MIN_SCORE && value.length <= MAX_TITLE_LENGTH),
  );
}
