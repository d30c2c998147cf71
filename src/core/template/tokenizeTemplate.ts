import { normalizeText } from '../note/inertText';
import { parsePlaceholder } from './parsePlaceholder';
import {
  createToken,
  getPlaceholderIndex,
  TOKEN_DELIMITER_PATTERN,
  TOKEN_PATTERN,
} from './placeholderTokens';
import type { Placeholder } from './template';

interface TokenizedTemplate {
  lines: string[];
  placeholders: Placeholder[];
  /** The source text of each placeholder, with its delimiters. */
  tags: string[];
}

/** An unclosed `<%` matches to the end of the text, which keeps the scan linear. */
const TAG_PATTERN = /<%[^]*?(?:%>|$)|\{\{(?:(?!<%)[^{}\n])*\}\}/g;
const TOKEN_SPLIT_PATTERN = new RegExp(`(${TOKEN_PATTERN.source})`);

/** Replaces each placeholder with a token, or with its text if that is constant. */
export function tokenizeTemplate(text: string): TokenizedTemplate {
  const placeholders: Placeholder[] = [];
  const tags: string[] = [];
  const tokenizedText = normalizeText(text)
    .replace(TOKEN_DELIMITER_PATTERN, '')
    .replace(TAG_PATTERN, (tag) => {
      if (tag.startsWith('<%') && !tag.endsWith('%>')) return tag;
      const placeholder = parsePlaceholder(tag);
      if (placeholder.kind === 'literal' && !tag.includes('\n')) return placeholder.text;
      placeholders.push(placeholder);
      tags.push(tag);
      return createToken(placeholders.length - 1);
    });
  return { lines: tokenizedText.split('\n').map((line) => line.trimEnd()), placeholders, tags };
}

/** The 1-based line of the file for `lines[lineIndex]`. A token can stand for several lines. */
export function getSourceLineNumber({ lines, tags }: TokenizedTemplate, lineIndex: number): number {
  const precedingText = [...lines.slice(0, lineIndex), ''].join('\n');
  const sourceText = precedingText.replace(
    TOKEN_PATTERN,
    (token) => tags[getPlaceholderIndex(token)],
  );
  return sourceText.split('\n').length;
}

/** At either end of a Templater tag, "-" consumes one newline and "_" all whitespace. */
export function applyWhitespaceControl(text: string, tags: string[]): string {
  // Tokens are at the odd indexes.
  const parts = text.split(TOKEN_SPLIT_PATTERN);
  for (let index = 1; index < parts.length; index += 2) {
    const tag = tags[getPlaceholderIndex(parts[index])];
    if (tag.startsWith('<%-')) parts[index - 1] = parts[index - 1].replace(/\n$/, '');
    if (tag.startsWith('<%_')) parts[index - 1] = parts[index - 1].trimEnd();
    if (tag.endsWith('-%>')) parts[index + 1] = parts[index + 1].replace(/^\n/, '');
    if (tag.endsWith('_%>')) parts[index + 1] = parts[index + 1].trimStart();
  }
  return parts.join('');
}
