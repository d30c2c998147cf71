import { loadSkia } from '../../../dev/node/loadSkia';
import { BODY_TEXT, PAGE_SIZE } from '../../../test/imaging/drawPage';
import {
  getRectCenter,
  isBitSet,
  measureBlackShare,
  WHOLE_PAGE,
} from '../../../test/imaging/measurePixels';
import { renderMask } from '../../../test/imaging/renderLayers';
import type { SkiaApi } from '../model/skiaApi';

const GRAY_PAPER = '#E6E6E6';
const TEXT_PAGE = { paperColor: GRAY_PAPER, texts: BODY_TEXT };
const GRAINY_PAGE = { ...TEXT_PAGE, noiseAmplitude: 10 };
const WIDE_SIZE = { width: 600, height: 120 };
const LOWER_HALF = { x: 0, y: 0.52, width: 1, height: 0.48 };

let skia: SkiaApi;
beforeAll(async () => {
  skia = await loadSkia();
});

test('returns only a mask, at twice the size of a small source', async () => {
  const { layers } = await renderMask(skia, { size: { width: 50, height: 70 } });
  expect(layers).toMatchObject({ colorImage: null, foregroundMask: { width: 100, height: 140 } });
});

test('keeps the weight of words in a hard shadow and across its edge', async () => {
  const lit = await renderMask(skia, { paperColor: GRAY_PAPER, texts: BODY_TEXT });
  const shaded = await renderMask(skia, {
    paperColor: GRAY_PAPER,
    texts: BODY_TEXT,
    hasShadow: true,
  });
  const changes = shaded.wordShares.map((share, index) =>
    Math.abs(share / lit.wordShares[index] - 1),
  );
  expect(Math.max(...changes)).toBeLessThan(0.3);
});

test('leaves a hard shadow and its edge white', async () => {
  const { mask } = await renderMask(skia, { paperColor: GRAY_PAPER, hasShadow: true });
  expect(measureBlackShare(mask, WHOLE_PAGE)).toBe(0);
});

test('leaves a soft, deep shadow over most of the page white', async () => {
  const fills = Array.from({ length: 100 }, (_, index) => ({
    rect: { x: 0.1 + index / 300, y: 0, width: 1, height: 1 },
    color: `rgb(${Array(3).fill(Math.round(230 * 0.99 ** index))})`,
  }));
  const { mask } = await renderMask(skia, { size: WIDE_SIZE, paperColor: GRAY_PAPER, fills });
  expect(measureBlackShare(mask, WHOLE_PAGE)).toBe(0);
});

test('leaves the sensor noise of a deep shadow white', async () => {
  const page = { paperColor: '#787878', texts: BODY_TEXT, hasShadow: true, noiseAmplitude: 4 };
  const { mask } = await renderMask(skia, page);
  expect(measureBlackShare(mask, LOWER_HALF)).toBe(0);
});

test('keeps pale pink pen on grainy paper', async () => {
  const rect = { x: 0.1, y: 0.75, width: 0.8, height: 2 / PAGE_SIZE.height };
  const { mask } = await renderMask(skia, { ...GRAINY_PAGE, fills: [{ rect, color: '#E6A5BE' }] });
  expect(measureBlackShare(mask, getRectCenter(rect))).toBe(1);
});

test.each([
  ['gray body text', { fontSize: 13 }],
  ['a gray heading', { fontSize: 26, isBold: true }],
])('keeps %s below black text on grainy paper', async (_, font) => {
  const grayText = { text: 'Overdue', x: 22, y: 190, color: '#A0A0A0', ...font };
  const { wordShares } = await renderMask(skia, {
    ...GRAINY_PAGE,
    texts: [grayText, ...BODY_TEXT],
  });
  expect(wordShares[0]).toBeGreaterThan(0.2);
});

test('keeps a table rule with a contrast of 7% as an unbroken line', async () => {
  const rect = { x: 0.1, y: 0.75, width: 0.8, height: 2 / PAGE_SIZE.height };
  const { mask } = await renderMask(skia, { ...TEXT_PAGE, fills: [{ rect, color: '#D6D6D6' }] });
  expect(measureBlackShare(mask, getRectCenter(rect))).toBe(1);
});

describe('a faint dot', () => {
  const rect = { x: 0.5, y: 0.75, width: 2 / PAGE_SIZE.width, height: 2 / PAGE_SIZE.height };
  const fills = [{ rect, color: '#B4B4B4' }];

  test('is removed when it stands alone', async () => {
    const { mask } = await renderMask(skia, { ...TEXT_PAGE, fills });
    expect(measureBlackShare(mask, LOWER_HALF)).toBe(0);
  });

  test('is kept beside a number', async () => {
    const number = { text: '60', x: 134, y: 257, fontSize: 13 };
    const { mask } = await renderMask(skia, { ...TEXT_PAGE, fills, texts: [...BODY_TEXT, number] });
    expect(measureBlackShare(mask, rect)).toBe(1);
  });
});

test.each([
  ['pale pink pen', GRAY_PAPER, '#E6A5BE'],
  ['yellow pen', GRAY_PAPER, '#E6D250'],
  ['pencil', GRAY_PAPER, '#B4B4B4'],
  ['a light hairline on a digital page', 'white', '#E0E0E0'],
])('keeps %s as an unbroken line', async (_, paperColor, color) => {
  const rect = { x: 0.1, y: 0.75, width: 0.8, height: 1 / PAGE_SIZE.height };
  const { mask } = await renderMask(skia, {
    paperColor,
    texts: BODY_TEXT,
    fills: [{ rect, color }],
  });
  expect(measureBlackShare(mask, getRectCenter(rect))).toBe(1);
});

test('leaves the padding bits of a black page 0', async () => {
  const { mask } = await renderMask(skia, { size: { width: 21, height: 20 }, paperColor: 'black' });
  expect([41, 42, 47].map((x) => isBitSet(mask, x, 0))).toEqual([true, false, false]);
});
