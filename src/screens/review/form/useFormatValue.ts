import { useTranslation } from 'react-i18next';
import type { PropertyData, PropertyValue } from '../../../core/model/property';
import { useRuntime } from '../../../hooks/useRuntime';
import { formatPropertyValue } from '../../../i18n/formatPropertyValue';

/** Formats a value of `property`. A monetary amount gets two decimals and no symbol. */
export function useFormatValue({ type, currency }: PropertyValue): (value: PropertyData) => string {
  const { t } = useTranslation();
  const { formatters } = useRuntime();
  return (value) =>
    currency !== null && typeof value === 'number'
      ? formatters.formatAmount(value, null)
      : formatPropertyValue(t, formatters, { type, value });
}
