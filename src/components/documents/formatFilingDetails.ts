import type { Filing } from '../../core/model/filing';
import { joinDetails } from '../../i18n/joinDetails';
import type { Runtime } from '../../workflows/runtime';

/** For example "4 Mar 2025 · 3 pages · €84.20". */
export function formatFilingDetails(
  { i18n, formatters }: Runtime,
  { documentDate, kind, pageCount, total }: Filing,
): string {
  return joinDetails([
    formatters.formatDate(documentDate),
    kind === 'scan'
      ? i18n.t('common.pageCount', { count: pageCount })
      : i18n.t(`common.untitled.${kind}`),
    ...(total ? [formatters.formatAmount(total.amount, total.currency)] : []),
  ]);
}
