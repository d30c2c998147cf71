import type { VaultSettings } from '../model/destination';
import { renderTemplateBody } from '../template/renderTemplateBody';
import type { Template, TemplateContext } from '../template/template';
import { resolveDefaultValues } from '../template/templateProperties';
import { formatCodeBlock } from './codeBlock';
import { formatFrontMatter, type NoteProperty } from './frontMatter';
import { normalizeText, splitPluginSyntax, splitScriptDelimiters } from './inertText';

interface NoteLabels {
  textHeading: string;
  /** `pageNumber` starts at 1. */
  formatPageLabel(pageNumber: number): string;
}

interface NoteContent {
  template: Template | null;
  settings: VaultSettings;
  context: TemplateContext;
  properties: NoteProperty[];
  embedLink: string;
  pageTexts: string[];
  labels: NoteLabels;
}

function renderTextSection(pageTexts: string[], labels: NoteLabels): string[] {
  const pageBlocks = pageTexts.flatMap((pageText, pageIndex) => {
    const text = splitPluginSyntax(normalizeText(pageText)).trim();
    // Dataview runs a block that starts with "=" or "$=", so the label is inside the fence.
    const labelledText = `${labels.formatPageLabel(pageIndex + 1)}\n${text}`;
    return text === '' ? [] : [formatCodeBlock('text', labelledText)];
  });
  return pageBlocks.length > 0 ? [`## ${labels.textHeading}`, ...pageBlocks] : [];
}

/** Splitting the finished text also catches a `<%` that forms where two parts meet. */
function joinSections(sections: string[]): string {
  return splitScriptDelimiters(`${sections.filter((section) => section !== '').join('\n\n')}\n`);
}

export function renderNote(content: NoteContent): string {
  const { template, settings, context, properties } = content;
  const defaultValues = template ? resolveDefaultValues(template, settings, context) : undefined;
  return joinSections([
    formatFrontMatter(properties, defaultValues),
    template ? renderTemplateBody(template, settings, context) : '',
    content.embedLink,
    ...renderTextSection(content.pageTexts, content.labels),
  ]);
}

/** `body` is Markdown. Text from a photo must enter it through `formatCodeBlock`. */
export function renderNoteWithBody(body: string): string {
  return joinSections([normalizeText(body).trim()]);
}
