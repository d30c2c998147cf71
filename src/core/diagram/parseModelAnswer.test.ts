import { parseModelAnswer } from './parseModelAnswer';

const SOURCE = 'flowchart TD\n  A[Pay] --> B[Ship]';
const ACTIVE_SYNTAX = `%%{init: {"securityLevel": "loose"}}%%
  click A "https://example.com/-->"
  style A fill:#f00
  A --> B; click B call run()
  C@{ img: "https://example.com/a.png" }
  D["<img src=a.png>"]`;

function parseAnswer(answer: string | null, labelTexts = ['Pay', 'Ship']) {
  return parseModelAnswer(
    answer,
    labelTexts.map((text) => ({ text, x: 0.5, y: 0.5 })),
  );
}

describe('parseModelAnswer', () => {
  it.each([
    [
      'a fence between prose',
      `Here it is:\n\`\`\`mermaid\n${SOURCE}\n\`\`\`\nA --> B is the flow.`,
    ],
    ['a fence that is not closed', `\`\`\`\n${SOURCE}`],
    ['prose without a fence', `This flowchart shows it.\n\n${SOURCE}\n\nI hope that helps.`],
    ['front matter', `---\nconfig:\n  theme: dark\n---\n${SOURCE}`],
    ['no header', 'A[Pay] --> B[Ship]'],
    ['one line', 'graph TD; A[Pay]-->B[Ship];'],
    ['CRLF line endings', SOURCE.replace('\n', '\r\n')],
    ['ids without labels', 'flowchart TD\nA --> B'],
    ['the positions of the prompt', 'flowchart TD\nA[Pay] x=50 y=50\nB[Ship] x=50 y=50\nA --> B'],
  ])('returns the plain source for an answer with %s', async (_description, answer) => {
    expect(await parseAnswer(answer)).toEqual({ diagramSource: SOURCE, problem: null });
  });

  it('adds a label that the answer omits', async () => {
    const diagram = await parseAnswer(SOURCE, ['Pay', 'Ship', 'Refund']);

    expect(diagram?.diagramSource).toBe(`${SOURCE}\n  C[Refund]`);
  });

  it('quotes a label whose brackets and quotes the answer leaves bare', async () => {
    const diagram = await parseAnswer('flowchart TD\nA[Call f("x")] --> B[a[0]]', [
      'Call f("x")',
      'a[0]',
    ]);

    expect(diagram?.diagramSource).toBe('flowchart TD\n  A["Call f(#quot;x#quot;)"] --> B["a[0]"]');
  });

  it.each([
    ['a valid', '', false],
    ['an invalid', 'E[Open', true],
  ])(
    'keeps no directive, link or image of %s answer',
    async (_description, lastLine, hasProblem) => {
      const diagram = await parseAnswer(`${SOURCE}\n${ACTIVE_SYNTAX}\n${lastLine}`);

      expect(diagram?.problem !== null).toBe(hasProblem);
      expect(diagram?.diagramSource).not.toMatch(/init|click|style|example\.com|<img/);
    },
  );

  it.each([null, '', 'I cannot help with that.', 'flowchart TD', 'A --> B\n'.repeat(2000)])(
    'returns null for an answer without a usable flowchart (case %#)',
    async (answer) => {
      expect(await parseAnswer(answer)).toBeNull();
    },
  );
});
