import { formatCodeBlock } from '../note/codeBlock';
import { escapeMarkdown } from '../note/inertText';
import { renderNoteWithBody } from '../note/renderNote';

interface DiagramContent {
  /** Empty for no heading. */
  heading: string;
  diagramSource: string;
  embedLink: string | null;
}

/** The text of a new note, or the section to append to an existing one. */
export function renderDiagramMarkdown({
  heading,
  diagramSource,
  embedLink,
}: DiagramContent): string {
  const blocks = [
    heading && `## ${escapeMarkdown(heading.replace(/\s+/g, ' '))}`,
    formatCodeBlock('mermaid', diagramSource.trim()),
    embedLink,
  ];
  return renderNoteWithBody(blocks.filter(Boolean).join('\n\n'));
}
