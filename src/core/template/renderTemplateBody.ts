import { findMissingFence } from '../note/codeBlock';
import { encodeLinkTarget, escapeMarkdown } from '../note/inertText';
import {
  type DateFormats,
  formatPlaceholder,
  replaceTokens,
  TOKEN_PATTERN,
} from './placeholderTokens';
import type { Template, TemplateContext } from './template';

const CODE_PATTERN = /```[^]*?```|~~~[^]*?~~~|`[^`\n]+`/;
const WIKI_LINK_PATTERN = /\[\[[^[\]\n]*\]\]/;
const LINK_TARGET_PATTERN = /\]\([^()\n]*\)/;
const SPAN_PATTERN = new RegExp(
  [CODE_PATTERN, WIKI_LINK_PATTERN, LINK_TARGET_PATTERN, TOKEN_PATTERN]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/** The name comes from scanned text. A backslash escapes nothing in code or in a link. */
function escapeNoteName(noteName: string, span: string): string {
  if (/^[`~]/.test(span)) return noteName.replace(/`|~{3,}/g, ' ');
  if (span.startsWith('[[')) return noteName;
  return span.startsWith('](') ? encodeLinkTarget(noteName) : escapeMarkdown(noteName);
}

export function renderTemplateBody(
  { body, placeholders }: Template,
  formats: DateFormats,
  { noteName, now }: TemplateContext,
): string {
  const markdown = body
    .replace(SPAN_PATTERN, (span) =>
      replaceTokens(span, placeholders, (placeholder) =>
        formatPlaceholder(placeholder, formats, { noteName: escapeNoteName(noteName, span), now }),
      ),
    )
    .replace(/^\s*\n/, '')
    .trimEnd();
  const missingFence = findMissingFence(markdown);
  return missingFence ? `${markdown}\n${missingFence}` : markdown;
}
