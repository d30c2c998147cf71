import type { Filing } from '../../core/model/filing';
import type { Runtime } from '../../workflows/runtime';

const NO_BREAK_SPACE = '\u00a0';

/** For example "4 Mar 2025 · 3 pages · €84.20". It wraps only between its parts. */
export function formatFilingDetails(
  { i18n, formatters }: Runtime,
  { documentDate, kind, pageCount, total }: Filing,
): string {
  return [
    formatters.formatDate(documentDate),
    kind === 'scan'
      ? i18n.t('common.pageCount', { count: pageCount })
      : i18n.t(`common.untitled.${kind}`),
    ...(total ? [formatters.formatAmount(total.amount, total.currency)] : []),
  ]
    .map((part) => part.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}
