import { compareNewestFirst } from '../model/id';
import type { Page } from '../model/page';

export interface RedactionSummary {
  id: string;
  pageId: string;
  pageIndex: number;
  /** Starts at 1, in the order of creation. */
  redactionNumber: number;
  /** Includes words that lost only some characters. */
  wordCount: number;
  qrCodeCount: number;
}

/** Newest first. */
export function listRedactions(pages: Page[]): RedactionSummary[] {
  return pages
    .flatMap((page, pageIndex) =>
      page.redactions.map(({ id, hiddenTexts, qrCodeCorners }) => ({
        id,
        pageId: page.id,
        pageIndex,
        wordCount: hiddenTexts.flatMap((text) => text.split(' ')).length,
        qrCodeCount: qrCodeCorners.length,
      })),
    )
    .sort(compareNewestFirst)
    .map((summary, index, summaries) => ({
      ...summary,
      redactionNumber: summaries.length - index,
    }));
}

export function listHiddenTexts(pages: Page[]): string[] {
  return pages.flatMap(({ redactions }) => redactions.flatMap(({ hiddenTexts }) => hiddenTexts));
}
