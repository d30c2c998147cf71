import { loadSkia } from '../../../dev/node/loadSkia';
import { drawPage } from '../../../test/imaging/drawPage';
import { measureBlackShare } from '../../../test/imaging/measurePixels';
import { renderLayers, renderMask } from '../../../test/imaging/renderLayers';
import type { SkiaApi } from '../model/skiaApi';

const BAR = { x: 0.1, y: 0.55, width: 0.8, height: 0.1 };
const BAR_END = { x: 0.6, y: 0.555, width: 0.29, height: 0.09 };
const TEXT_ON_BAR = { text: 'Amount', x: 40, y: 209, fontSize: 14 };

let skia: SkiaApi;
beforeAll(async () => {
  skia = await loadSkia();
});

test.each(['#202020', '#4A90D9', '#E08A1E'])(
  'keeps a bar of %s solid and its white text white',
  async (color) => {
    const { mask, wordShares } = await renderMask(skia, {
      fills: [{ rect: BAR, color }],
      texts: [{ ...TEXT_ON_BAR, color: 'white' }],
    });
    expect(measureBlackShare(mask, BAR_END)).toBe(1);
    expect(Math.abs(wordShares[0] - 0.78)).toBeLessThan(0.1);
  },
);

test.each(['#B8B8B8', '#8FC7F0'])(
  'turns a light bar of %s black when it has white text',
  async (color) => {
    const { mask } = await renderMask(skia, {
      fills: [{ rect: BAR, color }],
      texts: [{ ...TEXT_ON_BAR, color: 'white', isBold: true }],
    });
    expect(measureBlackShare(mask, BAR_END)).toBe(1);
  },
);

test('turns black text on a dark bar white', async () => {
  const { wordShares } = await renderMask(skia, {
    fills: [{ rect: BAR, color: '#7A2028' }],
    texts: [TEXT_ON_BAR],
  });
  expect(Math.abs(wordShares[0] - 0.78)).toBeLessThan(0.1);
});

test('does not reveal text under black marker', async () => {
  const { wordShares } = await renderMask(skia, {
    fills: [{ rect: BAR, color: '#141414' }],
    texts: [{ ...TEXT_ON_BAR, color: 'black' }],
  });
  expect(wordShares).toEqual([1]);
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
  const { wordShares } = await renderMask(skia, {
    fills: [{ rect: BAR, color: '#28287A' }],
    texts: [{ ...TEXT_ON_BAR, color: '#363688' }],
  });
  expect(Math.abs(wordShares[0] - 0.78)).toBeLessThan(0.1);
});

test('turns faint text white on a bar that a gradient darkens by more than its contrast', async () => {
  const fills = Array.from({ length: 40 }, (_, index) => ({
    rect: { ...BAR, x: BAR.x + index / 100, width: BAR.width - index / 100 },
    color: `rgb(${Array(3).fill(80 - index)})`,
  }));
  const texts = [{ ...TEXT_ON_BAR, color: 'rgba(0, 0, 0, 0.12)' }];
  const { wordShares } = await renderMask(skia, { fills, texts });
  expect(Math.abs(wordShares[0] - 0.78)).toBeLessThan(0.1);
});

test.each(['#FFF040', '#D8D8D8', '#909090'])(
  'turns a fill of %s white and keeps its black text',
  async (color) => {
    const { mask, wordShares } = await renderMask(skia, {
      fills: [{ rect: BAR, color }],
      texts: [TEXT_ON_BAR],
    });
    expect(measureBlackShare(mask, BAR_END)).toBe(0);
    expect(Math.abs(wordShares[0] - 0.22)).toBeLessThan(0.1);
  },
);
