export interface TextSelection {
  start: number;
  end: number;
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
  const textBefore = pattern.slice(0, selection.start).replace(/[\p{L}\p{N}}]$/u, '$& ');
  const textAfter = pattern.slice(selection.end).replace(/^[\p{L}\p{N}{]/u, ' $&');
  return {
    pattern: textBefore + placeholder + textAfter,
    cursorIndex: textBefore.length + placeholder.length,
  };
}
