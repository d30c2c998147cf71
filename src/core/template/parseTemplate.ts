import { AppError } from '../model/appError';
import { getEntryName, getFileStem } from '../vault/vaultPath';
import { parseFrontMatter } from './parseFrontMatter';
import { removeOmittedTokens } from './placeholderTokens';
import type { Template } from './template';
import { applyWhitespaceControl, getSourceLineNumber, tokenizeTemplate } from './tokenizeTemplate';

/** The YAML parser's time grows with the square of the key count. */
const MAX_FRONT_MATTER_LINE_COUNT = 500;
const DELIMITER = '---';
const PROPERTY_LINE_PATTERN = /^[\p{L}\w-]+:(?: |$)/u;

/** Throws `templateInvalid` with the number of the offending line, or `templateTooLarge`. */
export function parseTemplate(path: string, text: string): Template {
  const fileName = getEntryName(path);
  const tokenized = tokenizeTemplate(text);
  const { lines, placeholders, tags } = tokenized;

  function createSyntaxError(lineIndex: number, reason: string): AppError {
    const lineNumber = getSourceLineNumber(tokenized, lineIndex);
    return new AppError('templateInvalid', `${reason} at ${path}:${lineNumber}`, {
      fileName,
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
  if (frontMatterLines.length > MAX_FRONT_MATTER_LINE_COUNT) {
    const message = `${frontMatterLines.length} lines exceed MAX_FRONT_MATTER_LINE_COUNT ${MAX_FRONT_MATTER_LINE_COUNT}`;
    throw new AppError('templateTooLarge', message, { fileName });
  }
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
