import fc from 'fast-check';
import { splitIntoWords } from './splitIntoWords';

const BOUNDS = { x: 0.1, y: 0.2, width: 0.5, height: 0.02 };

function listWordsFromLeft(text: string) {
  return splitIntoWords(text, BOUNDS)
    .sort((first, second) => first.x - second.x)
    .map((word) => word.text);
}

describe('splitIntoWords', () => {
  it('gives each word the share of bounds that its characters have', () => {
    expect(splitIntoWords('Total 9.50', BOUNDS)).toEqual([
      { text: 'Total', x: 0.1, y: 0.2, width: 0.25, height: 0.02 },
      { text: '9.50', x: 0.4, y: 0.2, width: 0.2, height: 0.02 },
    ]);
  });

  it('counts an astral character once', () => {
    const [astralWord, latinWord] = splitIntoWords('𠮷𠮷 ab', BOUNDS);
    expect(astralWord.width).toBe(latinWord.width);
  });

  it('returns no words for blank text', () => {
    expect(splitIntoWords(' \t', BOUNDS)).toEqual([]);
  });

  it.each([
    ['a right-to-left line', 'فاتورة رقم 123', ['123', 'رقم', 'فاتورة']],
    [
      'a Hebrew phrase in English',
      'Paid to שלום עולם today',
      ['Paid', 'to', 'עולם', 'שלום', 'today'],
    ],
    ['an English phrase in Hebrew', 'חשבונית Big Co שולמה', ['שולמה', 'Big', 'Co', 'חשבונית']],
  ])('positions the words of %s as they are printed', (_, text, expectedWords) => {
    expect(listWordsFromLeft(text)).toEqual(expectedWords);
  });

  it('keeps the words of any text in logical order and inside bounds', () => {
    const texts = fc.string({ unit: fc.constantFrom('a', '1', 'ש', '請', '😀', '.', ' ', '\n') });
    const property = fc.property(texts, (text) => {
      const words = splitIntoWords(text, BOUNDS);
      expect(words.map((word) => word.text)).toEqual(text.match(/\S+/g) ?? []);
      expect(words.filter(({ x, width }) => x < 0.0999 || x + width > 0.6001)).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });
});
