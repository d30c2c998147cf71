export const MAX_SOURCE_LENGTH = 10_000;
export const MAX_NODE_COUNT = 100;
export const MAX_EDGE_COUNT = 150;

export interface FlowchartNode {
  id: string;
  /** Plain text, without Mermaid's entity codes. */
  text: string;
  /** Mermaid's name of the shape, such as `diamond`. The default is a rectangle. */
  shape?: string;
}

interface FlowchartEdge {
  sourceId: string;
  targetId: string;
  /** Plain text. Empty for an edge without a label. */
  text: string;
}

export interface Flowchart {
  direction: string;
  nodes: FlowchartNode[];
  edges: FlowchartEdge[];
}

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A to Z, then A1 to Z1 and so on. None of these is a Mermaid keyword. */
export function formatNodeId(nodeIndex: number): string {
  const letter = LETTERS[nodeIndex % LETTERS.length];
  const suffix = Math.floor(nodeIndex / LETTERS.length);
  return suffix === 0 ? letter : `${letter}${suffix}`;
}
