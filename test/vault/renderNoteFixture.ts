import { DEFAULT_VAULT_SETTINGS } from '../../src/core/model/destination';
import { renderNote } from '../../src/core/note/renderNote';
import { parseTemplate } from '../../src/core/template/parseTemplate';

export const TEMPLATE_CONTEXT = { noteName: 'My bill', now: new Date(2025, 2, 4, 10, 30, 15) };

export function renderNoteFixture(
  templateText: string | null,
  content: Partial<Parameters<typeof renderNote>[0]> = {},
) {
  return renderNote({
    template: templateText === null ? null : parseTemplate('Bill.md', templateText),
    settings: DEFAULT_VAULT_SETTINGS,
    context: TEMPLATE_CONTEXT,
    properties: [],
    embedLink: '![[My bill.pdf]]',
    pageTexts: [],
    labels: { textHeading: 'Text', formatPageLabel: (pageNumber) => `Page ${pageNumber}` },
    ...content,
  });
}
