import { add } from 'date-fns/add';
import type { VaultSettings } from '../model/destination';
import { formatMomentDate } from './formatMomentDate';
import type { Placeholder, TemplateContext } from './template';

// A token is a placeholder's index between two Unicode noncharacters, which are reserved for
// internal use. YAML reads it as plain text, whereas it reads `{{date}}` as a nested map.
export const TOKEN_PATTERN = /\ufdd0\d+\ufdd1/g;
export const TOKEN_DELIMITER_PATTERN = /[\ufdd0\ufdd1]/g;

export type DateFormats = Pick<VaultSettings, 'dateFormat' | 'timeFormat'>;

export function createToken(placeholderIndex: number): string {
  return `\ufdd0${placeholderIndex}\ufdd1`;
}

export function getPlaceholderIndex(token: string): number {
  return Number(token.slice(1, -1));
}

export function findPlaceholders(text: string, placeholders: Placeholder[]): Placeholder[] {
  return Array.from(
    text.match(TOKEN_PATTERN) ?? [],
    (token) => placeholders[getPlaceholderIndex(token)],
  );
}

/** One pass, so the text that `getReplacement` returns is never expanded again. */
export function replaceTokens(
  text: string,
  placeholders: Placeholder[],
  getReplacement: (placeholder: Placeholder, token: string) => string,
): string {
  return text.replace(TOKEN_PATTERN, (token) =>
    getReplacement(placeholders[getPlaceholderIndex(token)], token),
  );
}

export function isOmitted({ kind }: Placeholder): boolean {
  return kind === 'script' || kind === 'unknown';
}

export function removeOmittedTokens(text: string, placeholders: Placeholder[]): string {
  return replaceTokens(text, placeholders, (placeholder, token) =>
    isOmitted(placeholder) ? '' : token,
  );
}

export function formatPlaceholder(
  placeholder: Placeholder,
  { dateFormat, timeFormat }: DateFormats,
  { noteName, now }: TemplateContext,
): string {
  switch (placeholder.kind) {
    case 'title':
      return noteName;
    case 'date':
      return formatMomentDate(add(now, placeholder.offset), placeholder.format ?? dateFormat);
    case 'time':
      return formatMomentDate(add(now, placeholder.offset), placeholder.format ?? timeFormat);
    case 'literal':
    case 'unknown':
      return placeholder.text;
    case 'script':
      return '';
  }
}
