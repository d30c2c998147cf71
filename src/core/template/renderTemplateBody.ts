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
const DATAVIEW_SCRIPT_PATTERN = /^[`~]+\s*(?:dataviewjs|\$=)/;
const WIKI_LINK_PATTERN = /\[\[[^[\]\n]*\]\]/;
const LINK_TARGET_PATTERN = /\]\([^()\n]*\)/;
const SPAN_PATTERN = new RegExp(
  [CODE_PATTERN, WIKI_LINK_PATTERN, LINK_TARGET_PATTERN, TOKEN_PATTERN]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/** The name must not end the code, start a Dataview query or leave a JavaScript string. */
function escapeForCode(noteName: string, code: string): string {
  const text = noteName.replace(/`|~{3,}/g, ' ').replace(/^[ $=]*=/, '');
  return DATAVIEW_SCRIPT_PATTERN.test(code) ? text.replace(/['$]/g, '\\$&') : text;
}

/** The name comes from scanned text, and each kind of `span` has its own syntax. */
function escapeNoteName(noteName: string, span: string): string {
  if (/^[`~]/.test(span)) return escapeForCode(noteName, span);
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
