import { loadSkia } from '../../../dev/node/loadSkia';
import { BODY_TEXT, drawPage, type PageOptions } from '../../../test/imaging/drawPage';
import { getRectCenter, measureColorError, WHOLE_PAGE } from '../../../test/imaging/measurePixels';
import { renderLayers, renderPixels } from '../../../test/imaging/renderLayers';
import { IDENTITY_GEOMETRY, PAGE_MODES } from '../model/page';
import type { SkiaApi } from '../model/skiaApi';

/** Clockwise from the top left. */
const QUADRANTS = [
  [0, 0],
  [0.5, 0],
  [0.5, 0.5],
  [0, 0.5],
].map(([x, y]) => ({ x, y, width: 0.5, height: 0.5 }));
const QUADRANT_COLORS = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 0],
];

let skia: SkiaApi;
beforeAll(async () => {
  skia = await loadSkia();
});

describe('Photo mode', () => {
  test('keeps the color of the paper', async () => {
    const { source } = drawPage(skia, { paperColor: 'rgb(225, 205, 160)' });
    const page = await renderPixels(skia, { source, mode: 'photo' });
    expect(measureColorError(page, WHOLE_PAGE, [225, 205, 160])).toBeLessThan(2);
  });

  test('keeps the resolution of a redacted 4000 × 3000 source', async () => {
    const { source } = drawPage(skia, { size: { width: 4000, height: 3000 } });
    const { layers } = await renderLayers(skia, {
      source,
      mode: 'photo',
      redactionRects: [QUADRANTS[0]],
    });
    expect(layers).toMatchObject({
      colorImage: { width: 4000, height: 3000 },
      foregroundMask: null,
    });
  });

  test.each([90, 270] as const)('moves all four corners at a rotation of %d°', async (rotation) => {
    const fills = QUADRANTS.map((rect, index) => ({
      rect,
      color: `rgb(${QUADRANT_COLORS[index]})`,
    }));
    const { source } = drawPage(skia, { size: { width: 400, height: 300 }, fills });
    const page = await renderPixels(skia, {
      source,
      mode: 'photo',
      geometry: { ...IDENTITY_GEOMETRY, rotation },
    });
    const errors = QUADRANT_COLORS.map((color, index) =>
      measureColorError(page, getRectCenter(QUADRANTS[(index + rotation / 90) % 4]), color),
    );
    expect([page.width, page.height]).toEqual([300, 400]);
    expect(Math.max(...errors)).toBeLessThan(4);
  });
});

describe('isBlank', () => {
  const punchHole = { rect: { x: 0.03, y: 0.3, width: 0.03, height: 0.02 }, color: 'black' };

  test.each<[boolean, string, PageOptions]>([
    [true, 'shaded paper', { paperColor: '#DDD8CC', hasShadow: true }],
    [true, 'a punch hole', { fills: [punchHole] }],
    [false, 'one word', { texts: [{ ...BODY_TEXT[0], text: 'Paid' }] }],
    [
      false,
      'a picture without text',
      { fills: [{ rect: getRectCenter(WHOLE_PAGE), color: 'teal' }] },
    ],
  ])('is %s for %s', async (expected, _, options) => {
    expect((await renderLayers(skia, drawPage(skia, options))).isBlank).toBe(expected);
  });
});

test.each(PAGE_MODES)('renders a white source of 1 × 1 pixels in mode %s', async (mode) => {
  const { source } = drawPage(skia, { size: { width: 1, height: 1 } });
  expect(
    measureColorError(await renderPixels(skia, { source, mode }), WHOLE_PAGE, [255, 255, 255]),
  ).toBe(0);
});
