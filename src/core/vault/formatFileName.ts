import { parseISO } from 'date-fns/parseISO';
import { formatMomentDate } from '../template/formatMomentDate';
import { hasForbiddenCharacter, sanitizeFileName } from './fileName';

const PLACEHOLDER_PATTERN = /\{(?:(title)|date(?::([^{}]+))?)\}/gi;

/** `date` is `YYYY-MM-DD`, and is the whole name when nothing else remains after sanitizing. */
export function formatFileName(
  pattern: string,
  { title, date }: { title: string; date: string },
): string {
  const fileName = pattern.replace(
    PLACEHOLDER_PATTERN,
    (_placeholder, titleKeyword?: string, dateFormat?: string) => {
      if (titleKeyword) return title;
      return dateFormat ? formatMomentDate(parseISO(date), dateFormat) : date;
    },
  );
  return sanitizeFileName(fileName) || date;
}

export function validateFileNamePattern(
  pattern: string,
): 'empty' | 'unknownPlaceholder' | 'forbiddenCharacter' | null {
  if (pattern.trim() === '') return 'empty';
  const literalText = pattern.replace(PLACEHOLDER_PATTERN, ' ');
  if (/[{}]/.test(literalText)) return 'unknownPlaceholder';
  return hasForbiddenCharacter(literalText) ? 'forbiddenCharacter' : null;
}
