import { insertSnippet, restorePlainPunctuation } from './sourceEditing';

const BOX = { opening: '[', closing: ']' };
const ARROW = { opening: ' --> ', isOutsideLabel: true };

describe('insertSnippet', () => {
  it('puts the caret between the delimiters', () => {
    expect(insertSnippet('A', { start: 1, end: 1 }, BOX)).toEqual({ source: 'A[]', caretIndex: 2 });
  });

  it('encloses the selection', () => {
    expect(insertSnippet('APay', { start: 1, end: 4 }, BOX).source).toBe('A[Pay]');
  });

  it('puts an arrow behind the label that ends at the caret', () => {
    expect(insertSnippet('A["Pay"]', { start: 6, end: 6 }, ARROW).source).toBe('A["Pay"] --> ');
  });
});

describe('restorePlainPunctuation', () => {
  it.each([
    ['A —> B', 'A --> B'],
    ['A[“Pay”]', 'A["Pay"]'],
    ['A{„Bezahlt?“}', 'A{"Bezahlt?"}'],
  ])('turns %s into %s', (source, expectedSource) => {
    expect(restorePlainPunctuation(source)).toBe(expectedSource);
  });

  it.each(['A["Say (“hi”) —> go"]', 'A[Say “hi”]', 'A[“Hi” — he said]'])(
    'keeps the label of %s',
    (source) => {
      expect(restorePlainPunctuation(source)).toBe(source);
    },
  );
});
