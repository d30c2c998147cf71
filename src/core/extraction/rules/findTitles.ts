import { uniteRects } from '../../model/geometry';
import type { RedactedDocument } from '../../model/recognition';
import { formatLineText } from '../../ocr/pageText';
import type { FieldCandidate } from '../documentFields';
import { computeCompanyKey } from './companyKey';

export const MAX_TITLE_LENGTH = 80;

/** The first non-empty line of at most MAX_TITLE_LENGTH characters. */
export function findFirstLine({ pages }: RedactedDocument): FieldCandidate<string>[] {
  for (const [pageIndex, { lines }] of pages.entries()) {
    for (const line of lines) {
      const value = formatLineText(line);
      if (value !== '' && [...value].length <= MAX_TITLE_LENGTH) {
        return [{ value, source: 'rules', region: { pageIndex, bounds: uniteRects(line.words) } }];
      }
    }
  }
  return [];
}

/** Returns null without one of the parts, and the subject alone when it names the company. */
export function joinCompanyAndSubject(
  companyName: string | null | undefined,
  subject: string | null | undefined,
): string | null {
  if (!companyName || !subject) return null;
  const isCompanyNamed = computeCompanyKey(subject).includes(computeCompanyKey(companyName));
  return isCompanyNamed ? subject : `${companyName} ${subject}`;
}
