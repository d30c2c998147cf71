const OMISSION_MARK = '[…]';
/** The start of a document has its sender, date and subject, and the end its total. */
const LEADING_SHARE = 2 / 3;
const MAX_LINE_LENGTH = 300;

/**
 * An upper estimate. Three ASCII letters are one token with the space before them. Tokenizers split
 * numbers into digits, so every other character is a token of its own.
 */
export function estimateTokenCount(text: string): number {
  return text.replace(/ ?[A-Za-z]{1,3}/g, '_').length;
}

function countFittingLines(lines: string[], maxTokenCount: number): number {
  let tokenCount = 0;
  const overflowIndex = lines.findIndex((line) => {
    tokenCount += estimateTokenCount(`${line}\n`);
    return tokenCount > maxTokenCount;
  });
  return overflowIndex < 0 ? lines.length : overflowIndex;
}

/** Joins `lines`, and leaves out as many from the middle as `maxTokenCount` requires. */
export function fitToTokenCount(lines: string[], maxTokenCount: number): string {
  if (countFittingLines(lines, maxTokenCount) === lines.length) return lines.join('\n');
  const shortLines = lines.map((line) => line.slice(0, MAX_LINE_LENGTH));
  const leadingCount = countFittingLines(shortLines, maxTokenCount * LEADING_SHARE);
  const leadingText = [...shortLines.slice(0, leadingCount), OMISSION_MARK].join('\n');
  const reversedLines = shortLines.slice(leadingCount).reverse();
  const trailingCount = countFittingLines(
    reversedLines,
    maxTokenCount - estimateTokenCount(leadingText),
  );
  return [leadingText, ...reversedLines.slice(0, trailingCount).reverse()].join('\n');
}
