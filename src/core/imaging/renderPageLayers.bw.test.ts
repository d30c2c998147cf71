import { loadSkia } from '../../../dev/node/loadSkia';
import { addNoise } from '../../../test/imaging/addNoise';
import { BODY_TEXT, drawPage, PAGE_SIZE, type PageOptions } from '../../../test/imaging/drawPage';
import {
  getRectCenter,
  isBitSet,
  measureBlackShare,
  WHOLE_PAGE,
} from '../../../test/imaging/measurePixels';
import { renderLayers } from '../../../test/imaging/renderLayers';
import type { SkiaApi } from '../model/skiaApi';

const GRAY_PAPER = '#E6E6E6';
const BAR = { x: 0.1, y: 0.55, width: 0.8, height: 0.1 };
const BAR_END = { x: 0.6, y: 0.555, width: 0.29, height: 0.09 };
const TEXT_ON_BAR = { text: 'Amount', x: 40, y: 209, fontSize: 14 };

let skia: SkiaApi;
beforeAll(async () => {
  skia = await loadSkia();
});

async function renderMask(options: PageOptions) {
  const { source, wordRects } = drawPage(skia, options);
  const { layers } = await renderLayers(skia, { source, mode: 'bw' });
  const mask = layers.foregroundMask!;
  return { layers, mask, wordShares: wordRects.map((rect) => measureBlackShare(mask, rect)) };
}

test('returns only a mask, at twice the size of a small source', async () => {
  const { layers } = await renderMask({ size: { width: 50, height: 70 } });
  expect(layers).toMatchObject({ colorImage: null, foregroundMask: { width: 100, height: 140 } });
});

test('keeps the weight of words in a hard shadow and across its edge', async () => {
  const lit = await renderMask({ paperColor: GRAY_PAPER, texts: BODY_TEXT });
  const shaded = await renderMask({ paperColor: GRAY_PAPER, texts: BODY_TEXT, hasShadow: true });
  const changes = shaded.wordShares.map((share, index) =>
    Math.abs(share / lit.wordShares[index] - 1),
  );
  expect(Math.max(...changes)).toBeLessThan(0.3);
});

test('leaves a hard shadow and its edge white', async () => {
  const { mask } = await renderMask({ paperColor: GRAY_PAPER, hasShadow: true });
  expect(measureBlackShare(mask, WHOLE_PAGE)).toBe(0);
});

test('leaves the sensor noise of a deep shadow white', async () => {
  const { source: page } = drawPage(skia, {
    paperColor: '#787878',
    texts: BODY_TEXT,
    hasShadow: true,
  });
  const { layers } = await renderLayers(skia, { source: addNoise(skia, page, 4), mode: 'bw' });
  expect(measureBlackShare(layers.foregroundMask!, BAR)).toBe(0);
});

test('keeps pale pink pen on grainy paper', async () => {
  const rect = { x: 0.1, y: 0.75, width: 0.8, height: 2 / PAGE_SIZE.height };
  const { source: page } = drawPage(skia, {
    paperColor: GRAY_PAPER,
    texts: BODY_TEXT,
    fills: [{ rect, color: '#E6A5BE' }],
  });
  const { layers } = await renderLayers(skia, { source: addNoise(skia, page, 10), mode: 'bw' });
  expect(measureBlackShare(layers.foregroundMask!, getRectCenter(rect))).toBe(1);
});

test.each([
  ['pale pink pen', GRAY_PAPER, '#E6A5BE'],
  ['yellow pen', GRAY_PAPER, '#E6D250'],
  ['pencil', GRAY_PAPER, '#B4B4B4'],
  ['a light hairline on a digital page', 'white', '#E0E0E0'],
])('keeps %s as an unbroken line', async (_, paperColor, color) => {
  const rect = { x: 0.1, y: 0.75, width: 0.8, height: 1 / PAGE_SIZE.height };
  const { mask } = await renderMask({ paperColor, texts: BODY_TEXT, fills: [{ rect, color }] });
  expect(measureBlackShare(mask, getRectCenter(rect))).toBe(1);
});

test.each(['#202020', '#4A90D9', '#E08A1E'])(
  'keeps a bar of %s solid and its white text white',
  async (color) => {
    const { mask, wordShares } = await renderMask({
      fills: [{ rect: BAR, color }],
      texts: [{ ...TEXT_ON_BAR, color: 'white' }],
    });
    expect(measureBlackShare(mask, BAR_END)).toBe(1);
    expect(Math.abs(wordShares[0] - 0.78)).toBeLessThan(0.1);
  },
);

test('turns black text on a dark bar white', async () => {
  const { wordShares } = await renderMask({
    fills: [{ rect: BAR, color: '#7A2028' }],
    texts: [TEXT_ON_BAR],
  });
  expect(Math.abs(wordShares[0] - 0.78)).toBeLessThan(0.1);
});

test('keeps a redaction on a dark bar black', async () => {
  const redactionRect = { x: 0.3, y: 0.575, width: 0.3, height: 0.05 };
  const { source } = drawPage(skia, {
    fills: [{ rect: { ...BAR, y: 0.5, height: 0.2 }, color: '#7A2028' }],
  });
  const { layers } = await renderLayers(skia, {
    source,
    mode: 'bw',
    redactionRects: [redactionRect],
  });
  expect(measureBlackShare(layers.foregroundMask!, redactionRect)).toBe(1);
});

test('turns faint text on a dark bar white', async () => {
  const { wordShares } = await renderMask({
    fills: [{ rect: BAR, color: '#28287A' }],
    texts: [{ ...TEXT_ON_BAR, color: '#363688' }],
  });
  expect(Math.abs(wordShares[0] - 0.78)).toBeLessThan(0.1);
});

test.each(['#FFF040', '#D8D8D8', '#909090'])(
  'turns a fill of %s white and keeps its black text',
  async (color) => {
    const { mask, wordShares } = await renderMask({
      fills: [{ rect: BAR, color }],
      texts: [TEXT_ON_BAR],
    });
    expect(measureBlackShare(mask, BAR_END)).toBe(0);
    expect(Math.abs(wordShares[0] - 0.22)).toBeLessThan(0.1);
  },
);

test('leaves the padding bits of a black page 0', async () => {
  const { mask } = await renderMask({ size: { width: 21, height: 20 }, paperColor: 'black' });
  expect([41, 42, 47].map((x) => isBitSet(mask, x, 0))).toEqual([true, false, false]);
});
