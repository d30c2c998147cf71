export interface TextSelection {
  start: number;
  end: number;
}

/** With a `closing` delimiter, a snippet encloses the selection. Without one, it replaces it. */
export interface Snippet {
  opening: string;
  closing?: string;
  /** True for an arrow, which follows the label that is being typed. */
  isOutsideLabel?: boolean;
}

/** Moves a caret at the end of a label behind the label's closing delimiters. */
function skipClosingDelimiters(source: string, selection: TextSelection): TextSelection {
  const delimiters = /^"?[\])}|]+/.exec(source.slice(selection.end));
  if (!delimiters) return selection;
  const caretIndex = selection.end + delimiters[0].length;
  return { start: caretIndex, end: caretIndex };
}

/** The caret ends before the closing delimiter, where the label is typed. */
export function insertSnippet(
  source: string,
  selection: TextSelection,
  { opening, closing = '', isOutsideLabel }: Snippet,
): { source: string; caretIndex: number } {
  const { start, end } = isOutsideLabel ? skipClosingDelimiters(source, selection) : selection;
  const enclosedText = closing === '' ? '' : source.slice(start, end);
  const textBeforeCaret = source.slice(0, start) + opening + enclosedText;
  return {
    source: textBeforeCaret + closing + source.slice(end),
    caretIndex: textBeforeCaret.length,
  };
}

/** Text between plain quotes is matched first, so that it is skipped. */
const SMART_PUNCTUATION_PATTERN = /"[^"\n]*"|([—–]-?>)|(?<=[[({|])[“„]([^"“”„\n]*)[”“](?=[\])}|])/g;

/** Undoes iOS's smart punctuation in arrows and in the quotes around a whole label. */
export function restorePlainPunctuation(source: string): string {
  return source.replace(SMART_PUNCTUATION_PATTERN, (match, arrow?: string, label?: string) => {
    if (arrow) return '-->';
    return label === undefined ? match : `"${label}"`;
  });
}

/** Starts at 1. */
export function computeLineNumber(source: string, characterIndex: number): number {
  return source.slice(0, characterIndex).split('\n').length;
}
