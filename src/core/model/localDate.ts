import { formatISO } from 'date-fns/formatISO';

/** The calendar day of `timestamp` in the device's time zone, as `YYYY-MM-DD`. */
export function formatLocalDate(timestamp: Date): string {
  return formatISO(timestamp, { representation: 'date' });
}
