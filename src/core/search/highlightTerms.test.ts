import fc from 'fast-check';
import { buildSnippet, highlightTerms, type TextSegment } from './highlightTerms';
import { listSearchTerms } from './searchTerms';

function formatSegments(segments: TextSegment[]) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

describe('highlightTerms', () => {
  it.each([
    ['Café Müller', 'cafe MULLER', '[Café] [Müller]'],
    ['Hauptstraße 5', 'strasse', 'Haupt[straße] 5'],
    ['Łódź', 'lodz', '[Łódź]'],
    ['Cafe\u0301 au lait', 'café', '[Cafe\u0301] au lait'],
    ['電気料金のお知らせ', '料金', '電気[料金]のお知らせ'],
    ['1+1 (net)', '(net', '1+1 [(net])'],
  ])('marks in "%s" the matches of "%s"', (text, query, expected) => {
    expect(formatSegments(highlightTerms(text, listSearchTerms(query)))).toBe(expected);
  });

  it('returns segments that concatenate to the text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), fc.nat(5), (text, startIndex) => {
        const segments = highlightTerms(
          text,
          listSearchTerms([...text].slice(startIndex, startIndex + 2).join('')),
        );
        expect(segments.map((segment) => segment.text).join('')).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

describe('buildSnippet', () => {
  it('starts at the line with the most terms', () => {
    expect(formatSegments(buildSnippet('Water\nWater bill\nMarch', ['water', 'bill']))).toBe(
      '[Water] [bill] March',
    );
  });

  it('truncates a long prefix at a word boundary', () => {
    expect(
      formatSegments(
        buildSnippet('Please transfer the outstanding amount to our account', ['account']),
      ),
    ).toBe('…amount to our [account]');
  });

  it('returns no segment without a match', () => {
    expect(buildSnippet('Water bill', ['gas'])).toEqual([]);
  });
});
