const NO_BREAK_SPACE = '\u00a0';

/** For example "3 pages · 93 KB". The result wraps only between its parts. */
export function joinDetails(parts: string[]): string {
  return parts.map((part) => part.replaceAll(' ', NO_BREAK_SPACE)).join(`${NO_BREAK_SPACE}· `);
}
