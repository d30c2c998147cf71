import type { RedactedDocument } from '../../model/recognition';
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
