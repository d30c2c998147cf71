import type { RedactedDocument } from '../../model/recognition';
import { formatPageText } from '../../ocr/pageText';
import { buildTextRows, type TextRow } from './textRows';

const LEADING_PAGE_COUNT = 5;
const TRAILING_PAGE_COUNT = 3;

function isOuterPage(pageIndex: number, pageCount: number): boolean {
  return pageIndex < LEADING_PAGE_COUNT || pageIndex >= pageCount - TRAILING_PAGE_COUNT;
}

/** The rows of the first and the last pages, where a long document states its date and total. */
export function buildOuterRows({ pages }: RedactedDocument): TextRow[] {
  return pages.flatMap((page, pageIndex) =>
    isOuterPage(pageIndex, pages.length) ? buildTextRows(page, pageIndex) : [],
  );
}

/** The rows of the remaining pages. A page whose text fails `hasValue` is skipped, to save time. */
export function buildInnerRows(
  { pages }: RedactedDocument,
  hasValue: (pageText: string) => boolean,
): TextRow[] {
  return pages.flatMap((page, pageIndex) =>
    !isOuterPage(pageIndex, pages.length) && hasValue(formatPageText(page))
      ? buildTextRows(page, pageIndex)
      : [],
  );
}
