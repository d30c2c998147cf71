import fc from 'fast-check';
import {
  createBitmap,
  createEncodedPage,
  createScannedPdf,
} from '../../../../test/fixtures/createScannedPdf';
import { readPdf } from '../../../../test/readers/readPdf';
import { readPdfJsText } from '../../../../test/readers/readPdfJsText';
import { getRectCorners, type Rect } from '../../model/geometry';
import type { TextLine } from '../../model/recognition';
import { splitIntoWords } from '../../ocr/splitIntoWords';

const A4_BOUNDS = { x: 0, y: 0, width: 595.28, height: 841.89 };
const TOTAL = { text: 'TOTAL', x: 0.1, y: 0.2, width: 0.3, height: 0.02 };

function createLines(texts: string[]) {
  return texts.map((text, index) => {
    const bounds = { x: 0.1, y: 0.05 + 0.03 * index, width: 0.015 * text.length, height: 0.02 };
    return { words: splitIntoWords(text, bounds) };
  });
}

function createTextPdf(...pages: TextLine[][]) {
  return createScannedPdf(pages.map((lines) => createEncodedPage({ lines })));
}

/** The largest distance between two edges, in points. `expected` is normalized. */
function computeEdgeError(actual: Rect, expected: Rect, imageBounds = A4_BOUNDS) {
  const actualCorners = getRectCorners(actual);
  const errors = getRectCorners(expected).flatMap(({ x, y }, index) => [
    imageBounds.x + x * imageBounds.width - actualCorners[index].x,
    imageBounds.y + y * imageBounds.height - actualCorners[index].y,
  ]);
  return Math.max(...errors.map(Math.abs));
}

describe.each([
  ['PDFium', (pdf: Uint8Array) => readPdf(pdf).pages],
  ['pdf.js', readPdfJsText],
])('the text layer in %s', (_, readPages) => {
  it('returns the lines of every script unchanged', async () => {
    const texts = [
      'Előfizetői díj',
      'Łódź',
      'Итого 500 ₽',
      'Invoice 7',
      'Қазақстан Счёт 7',
      'فاتورة 123',
      'المجموع ١٢٣ ريال',
      'שלום עולם',
      '請求書 合計 500円',
      'ใบแจ้งหนี้ ทั้งหมด',
      'हिन्दी में चालान',
      'Cafe\u0301 𠮷野家 😀',
      'a) b\\c (č 不',
    ];
    const [page] = readPages(await createTextPdf(createLines(texts)));
    expect(page.text.split('\n')).toEqual(texts);
  });

  it('has no space between the words of an unspaced script', async () => {
    const words = ['請求', '書の', '合計'].map((text, index) => ({
      ...TOTAL,
      text,
      x: 0.1 + 0.06 * index,
      width: 0.055,
    }));
    expect(readPages(await createTextPdf([{ words }]))[0].text).toBe('請求書の合計');
  });

  it('has a space between words whose boxes overlap', async () => {
    const words = [TOTAL, { ...TOTAL, text: 'DUE', x: 0.395 }];
    expect(readPages(await createTextPdf([{ words }]))[0].text).toBe('TOTAL DUE');
  });

  it('keeps the astral characters of different pages apart', async () => {
    const pages = readPages(await createTextPdf(createLines(['𠮷']), createLines(['😀'])));
    expect(pages.map(({ text }) => text)).toEqual(['𠮷', '😀']);
  });

  it('keeps the reading order of two columns', async () => {
    const lines = ['A1', 'A2', 'B1', 'B2'].map((text, index) => ({
      words: [{ ...TOTAL, text, x: index < 2 ? 0.1 : 0.6, y: 0.2 + 0.03 * (index % 2) }],
    }));
    expect(readPages(await createTextPdf(lines))[0].text).toBe('A1\nA2\nB1\nB2');
  });
});

describe('the text layer', () => {
  it('puts a word within 3 pt of its box', async () => {
    const [word] = readPdf(await createTextPdf([{ words: [TOTAL] }])).pages[0].words;
    expect(computeEdgeError(word, TOTAL)).toBeLessThan(3);
  });

  it('puts every word of an uneven line within 3 pt of its box', async () => {
    const createPerMilleArbitrary = (min: number, max: number) =>
      fc.integer({ min, max }).map((value) => value / 1000);
    const box = fc.record({
      text: fc.stringMatching(/^[a-z]{1,12}$/),
      y: createPerMilleArbitrary(500, 510),
      width: createPerMilleArbitrary(10, 157),
      height: createPerMilleArbitrary(5, 25),
    });
    const lines = fc
      .sample(fc.array(box, { minLength: 1, maxLength: 6 }), { seed: 1, numRuns: 100 })
      .map((boxes) => ({
        words: boxes.map((word, index) => ({ ...word, x: 0.013 + 0.157 * index })),
      }));
    const { pages } = readPdf(await createTextPdf(...lines.map((line) => [line])));
    const errors = lines.flatMap(({ words }, pageIndex) =>
      words.map((word, index) => computeEdgeError(pages[pageIndex].words[index], word)),
    );
    expect(Math.max(...errors)).toBeLessThan(3);
  });

  it('follows an image that is fitted to the chosen paper', async () => {
    const foregroundMask = createBitmap({ width: 100, height: 400 });
    const page = createEncodedPage({ foregroundMask, lines: [{ words: [TOTAL] }] });
    const [word] = readPdf(await createScannedPdf([page], { paperSize: 'letter' })).pages[0].words;
    expect(computeEdgeError(word, TOTAL, { x: 207, y: 0, width: 198, height: 792 })).toBeLessThan(
      3,
    );
  });

  it('gives pdf.js one span at the start of each word', async () => {
    const words = [TOTAL, { ...TOTAL, text: 'DUE', x: 0.405 }];
    expect(readPdfJsText(await createTextPdf([{ words }]))[0].items).toMatchObject([
      { text: 'TOTAL', x: 60 },
      { text: 'DUE', x: 241 },
    ]);
  });

  it('changes no pixel of the rendered page', async () => {
    const { pages } = readPdf(await createTextPdf([{ words: [TOTAL] }], []), { renderScale: 1 });
    expect(Buffer.compare(pages[0].rendering.rgba, pages[1].rendering.rgba)).toBe(0);
  });

  it('omits empty and degenerate boxes', async () => {
    const defects = [{ text: '' }, { width: 0 }, { height: -1 }, { x: NaN }, { y: Infinity }];
    const words = [...defects.map((fields) => ({ ...TOTAL, text: 'bad', ...fields })), TOTAL];
    expect(readPdf(await createTextPdf([{ words: [] }, { words }])).pages[0].text).toBe('TOTAL');
  });

  it('replaces a lone surrogate with U+FFFD', async () => {
    expect(readPdf(await createTextPdf(createLines(['a\ud800b']))).pages[0].text).toBe('a\ufffdb');
  });
});
