import { AppError } from '../model/appError';
import { getEntryName, getFileStem } from '../vault/vaultPath';
import { parseFrontMatter } from './parseFrontMatter';
import { removeOmittedTokens } from './placeholderTokens';
import type { Template } from './template';
import { applyWhitespaceControl, getSourceLineNumber, tokenizeTemplate } from './tokenizeTemplate';

const DELIMITER = '---';
const PROPERTY_LINE_PATTERN = /^[\p{L}\w-]+:(?: |$)/u;

/** Throws `templateInvalid` with the file's name and the number of the offending line. */
export function parseTemplate(path: string, text: string): Template {
  const tokenized = tokenizeTemplate(text);
  const { lines, placeholders, tags } = tokenized;

  function createSyntaxError(lineIndex: number, reason: string): AppError {
    const lineNumber = getSourceLineNumber(tokenized, lineIndex);
    return new AppError('templateInvalid', `${reason} at ${path}:${lineNumber}`, {
      fileName: getEntryName(path),
      lineNumber,
    });
  }

  const unclosedTagIndex = lines.findIndex((line) => line.includes('<%'));
  if (unclosedTagIndex >= 0) throw createSyntaxError(unclosedTagIndex, 'unclosed Templater tag');

  // Scripts and empty lines can precede the opening delimiter.
  const visibleLines = lines.map((line) => removeOmittedTokens(line, placeholders).trimEnd());
  const openingIndex = visibleLines.findIndex((line) => line !== '');
  const isOpened = visibleLines[openingIndex]?.trimStart() === DELIMITER;
  const closingIndex = isOpened ? visibleLines.indexOf(DELIMITER, openingIndex + 1) : -1;
  if (isOpened && closingIndex < 0 && PROPERTY_LINE_PATTERN.test(lines[openingIndex + 1] ?? '')) {
    throw createSyntaxError(openingIndex, 'unclosed front matter');
  }

  const frontMatterLines = closingIndex < 0 ? [] : lines.slice(openingIndex + 1, closingIndex);
  const { document, errorLineIndex } = parseFrontMatter(frontMatterLines, placeholders);
  if (errorLineIndex !== null) {
    throw createSyntaxError(openingIndex + 1 + errorLineIndex, 'invalid front matter');
  }

  return {
    path,
    name: getFileStem(path),
    frontMatter: document,
    body: applyWhitespaceControl(lines.slice(closingIndex + 1).join('\n'), tags),
    placeholders,
    hasOmittedScripts: placeholders.some(({ kind }) => kind === 'script'),
  };
}
