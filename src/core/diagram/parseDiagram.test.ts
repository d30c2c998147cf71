import { formatNodeId, MAX_EDGE_COUNT, MAX_NODE_COUNT, MAX_SOURCE_LENGTH } from './flowchart';
import { parseDiagram } from './parseDiagram';

function listNodes(nodeCount: number) {
  return Array.from({ length: nodeCount }, (_, index) => formatNodeId(index)).join('\n');
}

describe('parseDiagram', () => {
  it.each([
    ['A --> B[Notify', 'unclosedLabel', ']'],
    ['A --> B{Paid?', 'unclosedLabel', '}'],
    ['A -->|yes B', 'unclosedLabel', '|'],
    ['A["Notify]', 'unclosedLabel', '"'],
    ['A->B', 'shortArrow', expect.any(String)],
    ['A -> B', 'shortArrow', expect.any(String)],
    ['A[Pay] -> B[Ship]', 'shortArrow', expect.any(String)],
    ['A -->', 'missingNode', ''],
    ['A --> end', 'reservedWord', 'end'],
    ['A[]', 'emptyLabel', ']'],
    ['A[f(x)]', 'unquotedLabel', '('],
    ['Order arrives --> B', 'unexpectedText', 'arrives'],
    ['subgraph Shop', 'unclosedSubgraph', 'subgraph'],
  ])('reports "%s" as %s with its line number', async (line, kind, token) => {
    const { problem } = await parseDiagram(`flowchart TD\n\n  %% A comment\n  ${line}`);

    expect(problem).toMatchObject({ kind, token, lineNumber: 4 });
  });

  it.each(['', 'A --> B', 'flowchart XY', 'sequenceDiagram\nA->>B: Hi'])(
    'reports %j as missingHeader',
    async (source) => {
      expect((await parseDiagram(source)).problem?.kind).toBe('missingHeader');
    },
  );

  it.each([
    ['MAX_NODE_COUNT', listNodes(MAX_NODE_COUNT + 1)],
    ['MAX_EDGE_COUNT', 'A --> B\n'.repeat(MAX_EDGE_COUNT + 1)],
    ['MAX_SOURCE_LENGTH', `A[${'a'.repeat(MAX_SOURCE_LENGTH)}]`],
  ])('reports a source above %s as tooLarge', async (_limitName, statements) => {
    expect((await parseDiagram(`flowchart TD\n${statements}`)).problem?.kind).toBe('tooLarge');
  });

  it('accepts MAX_NODE_COUNT nodes', async () => {
    const { flowchart } = await parseDiagram(`flowchart TD\n${listNodes(MAX_NODE_COUNT)}`);

    expect(flowchart?.nodes).toHaveLength(MAX_NODE_COUNT);
  });
});
