import type { flowchart as flowchartPlugin } from '@mermaid-js/diagram-flowchart';
import type { MermaidError } from '@mermaid-js/mermaid-base';
import { convertToProblem, SIZE_PROBLEM, type DiagramProblem } from './diagramProblem';
import { MAX_NODE_COUNT, MAX_SOURCE_LENGTH, type Flowchart } from './flowchart';
import { decodeEntities } from './labelText';
import { loadMermaid } from './loadMermaid';

type MermaidModel = ReturnType<typeof flowchartPlugin.parse>['model'];

type ParsedDiagram =
  { flowchart: Flowchart; problem: null } | { flowchart: null; problem: DiagramProblem };

function isMermaidError(error: unknown): error is MermaidError {
  return error instanceof Error && 'diagnostics' in error;
}

function decodeLabel(label: string): string {
  return decodeEntities(label.replace(/<br\s*\/?>/gi, ' '));
}

function convertToFlowchart({ direction, vertices, edges }: MermaidModel): Flowchart {
  return {
    direction,
    nodes: vertices.map(({ id, text, type }) => ({ id, text: decodeLabel(text), shape: type })),
    edges: edges.map(({ start, end, text }) => ({
      sourceId: start,
      targetId: end,
      text: decodeLabel(text),
    })),
  };
}

/** Checks `source` with the renderer's parser and against the size limits. It runs no layout. */
export async function parseDiagram(source: string): Promise<ParsedDiagram> {
  if (source.length > MAX_SOURCE_LENGTH) return { flowchart: null, problem: SIZE_PROBLEM };
  const mermaid = await loadMermaid();
  try {
    const { parse } = await mermaid.prepare(source);
    const flowchart = convertToFlowchart(parse.model as MermaidModel);
    return flowchart.nodes.length > MAX_NODE_COUNT
      ? { flowchart: null, problem: SIZE_PROBLEM }
      : { flowchart, problem: null };
  } catch (error) {
    if (!isMermaidError(error)) throw error;
    return { flowchart: null, problem: convertToProblem(error, source) };
  }
}
