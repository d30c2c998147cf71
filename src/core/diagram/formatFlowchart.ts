import { formatNodeId, type Flowchart, type FlowchartNode } from './flowchart';
import { formatLabel } from './labelText';

/** The shapes that the older Mermaid versions in notes apps know too. */
const DELIMITERS_BY_SHAPE: Partial<Record<string, [string, string]>> = {
  round: ['(', ')'],
  stadium: ['([', '])'],
  circle: ['((', '))'],
  diamond: ['{', '}'],
  cylinder: ['[(', ')]'],
  lean_right: ['[/', '/]'],
};

function formatShape({ text, shape = '' }: FlowchartNode): string {
  const [opening, closing] = DELIMITERS_BY_SHAPE[shape] ?? ['[', ']'];
  return opening + formatLabel(text) + closing;
}

/** Writes one line for each edge and for each unconnected node. Nodes get new ids, in order. */
export function formatFlowchart({ direction, nodes, edges }: Flowchart): string {
  const definedIds = new Set<string>();

  function formatNode(id: string): string {
    const nodeIndex = nodes.findIndex((node) => node.id === id);
    const shape = definedIds.has(id) ? '' : formatShape(nodes[nodeIndex]);
    definedIds.add(id);
    return formatNodeId(nodeIndex) + shape;
  }

  const edgeLines = edges.map(({ sourceId, targetId, text }) => {
    const arrow = text === '' ? '-->' : `-->|${formatLabel(text)}|`;
    return `${formatNode(sourceId)} ${arrow} ${formatNode(targetId)}`;
  });
  const nodeLines = nodes.filter(({ id }) => !definedIds.has(id)).map(({ id }) => formatNode(id));
  const header = `flowchart ${direction === 'TB' ? 'TD' : direction}`;
  return [header, ...edgeLines, ...nodeLines].join('\n  ');
}
