import { formatLineText, formatPageText } from './pageText';
import { splitIntoWords } from './splitIntoWords';

const CHARACTER_WIDTH = 0.02;

function createTouchingWords(texts: string[]) {
  return texts.map((text, index) => ({
    text,
    x: texts.slice(0, index).join('').length * CHARACTER_WIDTH,
    y: 0.1,
    width: text.length * CHARACTER_WIDTH,
    height: 0.02,
  }));
}

function createLine(text: string) {
  return { words: splitIntoWords(text, { x: 0.1, y: 0.1, width: 0.5, height: 0.02 }) };
}

describe('formatLineText', () => {
  it.each([
    ['Japanese', ['請求', '書', 'の', '合計', '500', '円']],
    ['Thai', ['ใบ', 'แจ้ง', 'หนี้']],
  ])('joins touching %s words without spaces', (_, texts) => {
    expect(formatLineText({ words: createTouchingWords(texts) })).toBe(texts.join(''));
  });

  it.each([
    ['English', ['Amount', 'due']],
    ['Korean', ['청구', '금액']],
  ])('joins touching %s words with spaces', (_, texts) => {
    expect(formatLineText({ words: createTouchingWords(texts) })).toBe(texts.join(' '));
  });

  it('keeps a printed gap in Japanese as a space', () => {
    expect(formatLineText(createLine('合計 五百円'))).toBe('合計 五百円');
  });

  it('keeps a right-to-left line in logical order', () => {
    expect(formatLineText(createLine('فاتورة رقم 123'))).toBe('فاتورة رقم 123');
  });
});

describe('formatPageText', () => {
  it('separates lines with a line feed', () => {
    const lines = [createLine('Invoice 7'), createLine('Қазақстан Счёт 7')];
    expect(formatPageText({ width: 100, height: 100, lines })).toBe('Invoice 7\nҚазақстан Счёт 7');
  });
});
