export interface TextSelection {
  start: number;
  end: number;
}

/** Moves an `index` that is inside a placeholder to that placeholder's end. */
function skipPlaceholder(pattern: string, index: number): number {
  const remainder = /^[^{}]*\}/.exec(pattern.slice(index));
  return index + (remainder?.[0].length ?? 0);
}

/**
 * Replaces `selection` in `pattern` with `placeholder`. A space separates it from an adjacent word
 * or placeholder, but not from punctuation such as "-" or "_".
 */
export function insertPlaceholder(
  pattern: string,
  selection: TextSelection,
  placeholder: string,
): { pattern: string; cursorIndex: number } {
  const startIndex = skipPlaceholder(pattern, selection.start);
  const endIndex = skipPlaceholder(pattern, selection.end);
  const textBefore = pattern.slice(0, startIndex).replace(/[\p{L}\p{N}}]$/u, '$& ');
  const textAfter = pattern.slice(endIndex).replace(/^[\p{L}\p{N}{]/u, ' $&');
  return {
    pattern: textBefore + placeholder + textAfter,
    cursorIndex: textBefore.length + placeholder.length,
  };
}
