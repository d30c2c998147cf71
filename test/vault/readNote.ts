import { type Node, Parser } from 'commonmark';
import { parse } from 'yaml';

/** Reads a note with the reference CommonMark parser, and the YAML parser that Obsidian uses. */
export function readNote(noteText: string) {
  const match = /^---\n([^]*?\n)---\n/.exec(noteText);
  const nodes: Node[] = [];
  const walker = new Parser().parse(noteText.slice(match?.[0].length)).walker();
  for (let step = walker.next(); step; step = walker.next()) {
    if (step.entering) nodes.push(step.node);
  }
  const selectNodes = (...types: string[]) => nodes.filter(({ type }) => types.includes(type));
  return {
    properties: match ? parse(match[1]) : {},
    nodeTypes: nodes.map(({ type }) => type).filter((type) => !['document', 'text'].includes(type)),
    text: selectNodes('text')
      .map(({ literal }) => literal)
      .join(''),
    codeBlocks: selectNodes('code_block').map(({ literal }) => literal ?? ''),
    linkTargets: selectNodes('image', 'link').map(({ destination }) =>
      decodeURIComponent(destination ?? ''),
    ),
  };
}
