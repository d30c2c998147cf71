import { parseISO } from 'date-fns/parseISO';
import { formatLocalDate } from '../core/model/localDate';

export interface Formatters {
  /** `isoDate` is a calendar day (`YYYY-MM-DD`) or a timestamp. */
  formatDate(isoDate: string): string;
  formatNumber(value: number): string;
  /** Two decimals, with the symbol of `currency` unless that is null. */
  formatAmount(amount: number, currency: string | null): string;
  formatByteCount(byteCount: number): string;
}

/** Intl formatters are slow to construct on Hermes, so each is built once. */
export function createFormatters(locale: string): Formatters {
  // A format keeps the time zone that it was built with, and the device's can change meanwhile.
  const dateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatWithOptions(value: number, options: Intl.NumberFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
    numberFormats.set(cacheKey, numberFormat);
    return numberFormat.format(value);
  }

  return {
    formatDate: (isoDate) => {
      const localDay = formatLocalDate(parseISO(isoDate));
      return dateFormat.format(new Date(`${localDay}T00:00:00Z`));
    },
    formatNumber: (value) => formatWithOptions(value, { maximumFractionDigits: 10 }),
    formatAmount: (amount, currency) =>
      currency !== null && /^[A-Z]{3}$/.test(currency)
        ? formatWithOptions(amount, { style: 'currency', currency })
        : formatWithOptions(amount, { minimumFractionDigits: 2 }),
    formatByteCount: (byteCount) =>
      byteCount < 999_500
        ? `${Math.max(1, Math.round(byteCount / 1000))} KB`
        : `${formatWithOptions(byteCount / 1e6, { maximumFractionDigits: 1 })} MB`,
  };
}
