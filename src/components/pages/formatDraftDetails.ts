import type { Page } from '../../core/model/page';
import { isPagePending } from '../../core/model/pageStatus';
import { computeMedian } from '../../core/ocr/median';
import { estimatePdfByteCount } from '../../core/pdf/estimatePdfByteCount';
import { joinDetails } from '../../i18n/joinDetails';
import type { Runtime } from '../../workflows/runtime';

/**
 * For example "3 pages · 93 KB". The size is approximate while a page is pending or has failed: a
 * page without an output counts as the median page.
 */
export function formatDraftDetails({ i18n, formatters }: Runtime, pages: Page[]): string {
  const pageCountText = i18n.t('common.pageCount', { count: pages.length });
  const knownByteCounts = pages.flatMap(({ output }) => output?.byteCount ?? []);
  if (knownByteCounts.length === 0) return pageCountText;

  const medianByteCount = computeMedian(knownByteCounts);
  const size = formatters.formatByteCount(
    estimatePdfByteCount(pages.map(({ output }) => output?.byteCount ?? medianByteCount)),
  );
  const isApproximate = knownByteCounts.length < pages.length || pages.some(isPagePending);
  return joinDetails([
    pageCountText,
    isApproximate ? i18n.t('pages.approximateSize', { size }) : size,
  ]);
}
