import { insertPlaceholder } from './insertPlaceholder';

describe('insertPlaceholder', () => {
  it.each([
    { pattern: '', start: 0, end: 0, expected: '{date}' },
    { pattern: '{title}', start: 7, end: 7, expected: '{title} {date}' },
    { pattern: '{title}', start: 0, end: 0, expected: '{date} {title}' },
    { pattern: '{title}_', start: 8, end: 8, expected: '{title}_{date}' },
    { pattern: 'Scan {title}', start: 0, end: 4, expected: '{date} {title}' },
    { pattern: '{title}', start: 3, end: 3, expected: '{title} {date}' },
  ])('gives $expected for $pattern with selection $start to $end', (row) => {
    expect(insertPlaceholder(row.pattern, row, '{date}').pattern).toBe(row.expected);
  });

  it('puts the cursor behind the placeholder', () => {
    expect(insertPlaceholder('{title}', { start: 0, end: 0 }, '{date}').cursorIndex).toBe(6);
  });
});
