import { findMissingFence } from './codeBlock';
import { normalizeText, splitScriptDelimiters } from './inertText';

/**
 * Returns the text to add after `noteText` so that `markdown` starts a block of its own, in the
 * note's line endings. It is "" when the note already ends with `markdown`, as it does when a save
 * is retried after a kill.
 */
export function formatAppendedText(noteText: string, markdown: string): string {
  const existingText = noteText.replace(/\r\n/g, '\n');
  const block = splitScriptDelimiters(normalizeText(markdown)).trim();
  if (existingText.trimEnd().endsWith(block)) return '';

  const lineEnd = existingText === '' || existingText.endsWith('\n') ? '' : '\n';
  const missingFence = findMissingFence(existingText);
  const text = `${lineEnd}${missingFence ? `${missingFence}\n` : ''}\n${block}\n`;
  return noteText.includes('\r\n') ? text.replace(/\n/g, '\r\n') : text;
}
