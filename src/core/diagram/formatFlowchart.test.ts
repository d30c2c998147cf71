import fc from 'fast-check';
import { formatFlowchart } from './formatFlowchart';
import { parseDiagram } from './parseDiagram';

const SYNTAX_TOKENS = [
  ...'"`\\#&<>%$:*_[](){}|;/-=@!~ a1ß請',
  ...['<%', '%>', '%%', '-->', '<b>', '<br>', '#quot;', '&lt;', 'end', 'click A', 'direction LR'],
];
const labelArbitrary = fc
  .string({ unit: fc.constantFrom(...SYNTAX_TOKENS), minLength: 1, maxLength: 8 })
  .map((text) => text.replace(/ +/g, ' ').trim())
  .filter((text) => text !== '');
const shapeArbitrary = fc.constantFrom(
  'square',
  'round',
  'stadium',
  'circle',
  'diamond',
  'cylinder',
  'lean_right',
);

function createFlowchart(text: string, shape = 'square') {
  return {
    direction: 'TB',
    nodes: [
      { id: 'A', text, shape },
      { id: 'B', text: 'Next', shape: 'square' },
    ],
    edges: [{ sourceId: 'A', targetId: 'B', text }],
  };
}

describe('formatFlowchart', () => {
  it('defines each node at its first use and lists unconnected nodes last', () => {
    const source = formatFlowchart({
      direction: 'LR',
      nodes: [
        { id: 'start', text: 'In stock?', shape: 'diamond' },
        { id: 'end', text: 'Ship' },
        { id: 'note', text: 'Draft' },
      ],
      edges: [
        { sourceId: 'start', targetId: 'end', text: 'yes' },
        { sourceId: 'end', targetId: 'start', text: '' },
      ],
    });

    expect(source).toBe('flowchart LR\n  A{In stock?} -->|yes| B[Ship]\n  B --> A\n  C[Draft]');
  });

  it('writes a source that Mermaid parses to the same flowchart, for any label', async () => {
    const property = fc.asyncProperty(labelArbitrary, shapeArbitrary, async (text, shape) => {
      const flowchart = createFlowchart(text, shape);
      expect(await parseDiagram(formatFlowchart(flowchart))).toEqual({ flowchart, problem: null });
    });
    await fc.assert(property, { seed: 8, numRuns: 500 });
  });

  it('writes no script delimiter, tag, comment or backtick, for any label', () => {
    const property = fc.property(labelArbitrary, (text) => {
      expect(formatFlowchart(createFlowchart(text))).not.toMatch(/<%|%>|%%|<[a-z/]|`/);
    });
    fc.assert(property, { seed: 8, numRuns: 500 });
  });
});
