import { extractFlowchartSource, removeActiveSyntax } from './cleanModelAnswer';
import type { DiagramProblem } from './diagramProblem';
import { formatNodeId, MAX_SOURCE_LENGTH, type Flowchart, type FlowchartNode } from './flowchart';
import { formatFlowchart } from './formatFlowchart';
import type { DiagramLabel } from './groupLabels';
import { parseDiagram } from './parseDiagram';

export interface ModelDiagram {
  diagramSource: string;
  problem: DiagramProblem | null;
}

/** The nodes have the ids that the prompt gives the labels. */
function convertToNodes(labels: DiagramLabel[]): FlowchartNode[] {
  return labels.map(({ text }, labelIndex) => ({ id: formatNodeId(labelIndex), text }));
}

/** A source with one unconnected node for each label. */
export function formatLabelSource(labels: DiagramLabel[]): string {
  return formatFlowchart({ direction: 'TD', nodes: convertToNodes(labels), edges: [] });
}

/** Gives a bare id the text of its label, and adds the labels that the model left out. */
function completeNodes({ nodes, edges }: Flowchart, labels: DiagramLabel[]): FlowchartNode[] {
  const labelNodes = convertToNodes(labels);
  const namedNodes = nodes.map((node) => {
    const labelNode = labelNodes.find(({ id }) => id === node.id);
    return labelNode && node.shape === undefined ? labelNode : node;
  });
  const usedTexts = new Set([...namedNodes, ...edges].map(({ text }) => text.toLowerCase()));
  const omittedNodes = labelNodes.filter(
    ({ id, text }) => !usedTexts.has(text.toLowerCase()) && !nodes.some((node) => node.id === id),
  );
  return [...namedNodes, ...omittedNodes];
}

/**
 * A valid answer is written anew from its nodes and edges, so nothing else of it is kept. Resolves
 * to null when `answer` holds no flowchart within the size limits.
 */
export async function parseModelAnswer(
  answer: string | null,
  labels: DiagramLabel[],
): Promise<ModelDiagram | null> {
  if (answer === null || answer.length > MAX_SOURCE_LENGTH) return null;
  const labelTexts = labels.map(({ text }) => text);
  const source = extractFlowchartSource(answer, labelTexts);
  const { flowchart, problem } = await parseDiagram(source);
  if (problem?.kind === 'tooLarge') return null;
  if (problem) return { diagramSource: removeActiveSyntax(source), problem };
  if (flowchart.nodes.length === 0) return null;
  const nodes = completeNodes(flowchart, labels);
  return { diagramSource: formatFlowchart({ ...flowchart, nodes }), problem: null };
}
