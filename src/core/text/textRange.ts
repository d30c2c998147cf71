/** Indexes into a text. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export function getMatchRange(match: RegExpExecArray): TextRange {
  return { start: match.index, end: match.index + match[0].length };
}

export function areRangesOverlapping(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Overlapping occurrences are included. `substring` must not be empty. */
export function findSubstringRanges(text: string, substring: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = text.indexOf(substring);
  while (start >= 0) {
    ranges.push({ start, end: start + substring.length });
    start = text.indexOf(substring, start + 1);
  }
  return ranges;
}
