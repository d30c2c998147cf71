const MIN_FENCE_LENGTH = 3;
const FENCE_LINE_PATTERN = /^( {0,3})(`{3,}(?=[^`]*$)|~{3,})(.*)/;

/** The fence is longer than any backtick run in `text`, so `text` cannot close it. */
export function formatCodeBlock(language: string, text: string): string {
  const fenceLength = Array.from(text.match(/`+/g) ?? []).reduce(
    (length, backtickRun) => Math.max(length, backtickRun.length + 1),
    MIN_FENCE_LENGTH,
  );
  const fence = '`'.repeat(fenceLength);
  return `${fence}${language}\n${text}\n${fence}`;
}

/**
 * Returns the line that closes the code block in which `markdown` ends, or null. Without it, the
 * fences of any text that follows would have the opposite effect.
 */
export function findMissingFence(markdown: string): string | null {
  let openFence: { indentation: string; marker: string } | null = null;
  for (const line of markdown.split('\n')) {
    const match = FENCE_LINE_PATTERN.exec(line);
    if (!match) continue;
    const [, indentation, marker, language] = match;
    if (openFence === null) openFence = { indentation, marker };
    else if (marker.startsWith(openFence.marker) && language.trim() === '') openFence = null;
  }
  return openFence && openFence.indentation + openFence.marker;
}
