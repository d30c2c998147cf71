import { loadSkia } from '../../../dev/node/loadSkia';
import { readRgbaPixels } from '../../../dev/node/rasterImage';
import { decodeQrCodes, encodeQrModules } from '../../../dev/node/zxing';
import { BODY_TEXT, drawPage, PAGE_SIZE, type PageOptions } from '../../../test/imaging/drawPage';
import { drawPhoto, projectSheet } from '../../../test/imaging/drawPhoto';
import {
  decodeJpeg,
  getRectCenter,
  measureBlackShare,
  measureColorError,
  measureMeanColor,
  measureRange,
  WHOLE_PAGE,
} from '../../../test/imaging/measurePixels';
import { renderLayers, renderPixels } from '../../../test/imaging/renderLayers';
import type { Quad } from '../model/geometry';
import { IDENTITY_GEOMETRY } from '../model/page';
import type { SkiaApi } from '../model/skiaApi';
import { decodeImage } from './decodeImage';

const LAMP_LIT_PAPER = 'rgb(225, 205, 160)';
const GRAY_PAPER = 'rgb(230, 230, 230)';
const LOWER_HALF = { x: 0, y: 0.52, width: 1, height: 0.48 };
const FILL = { x: 0.1, y: 0.55, width: 0.8, height: 0.3 };
const TEXT_ON_FILL = { text: 'Amount', x: 40, y: 205, fontSize: 13 };

let skia: SkiaApi;
beforeAll(async () => {
  skia = await loadSkia();
});

function renderPage(options: PageOptions) {
  return renderPixels(skia, drawPage(skia, { texts: BODY_TEXT, ...options }));
}

describe('the paper becomes white', () => {
  test('under a warm lamp', async () => {
    const page = await renderPage({ paperColor: LAMP_LIT_PAPER });
    expect(measureRange(page, LOWER_HALF).min).toBeGreaterThan(250);
  });

  test('in a hard shadow and along its edge', async () => {
    const page = await renderPage({ paperColor: GRAY_PAPER, hasShadow: true });
    expect(measureRange(page, LOWER_HALF).min).toBeGreaterThan(240);
  });

  test('in the corners that deskewing adds', async () => {
    const { source } = drawPage(skia, { paperColor: LAMP_LIT_PAPER });
    const page = await renderPixels(skia, {
      source,
      geometry: { ...IDENTITY_GEOMETRY, skewDegrees: 5 },
    });
    expect(measureColorError(page, WHOLE_PAGE, [255, 255, 255])).toBeLessThan(0.5);
  });

  test('in a dim photo that is deskewed', async () => {
    const { source } = drawPage(skia, { paperColor: 'rgb(80, 100, 120)' });
    const page = await renderPixels(skia, {
      source,
      geometry: { ...IDENTITY_GEOMETRY, skewDegrees: 8 },
    });
    expect(measureRange(page, getRectCenter(WHOLE_PAGE)).min).toBeGreaterThan(250);
  });

  test('along the edge of a crop that includes a deep wedge of a gray table', async () => {
    const sheetCorners = projectSheet({ elongation: Math.SQRT2, tiltDegrees: 0 });
    const sheet = drawPage(skia, { paperColor: GRAY_PAPER }).source;
    const source = drawPhoto(skia, sheet, sheetCorners, { tableColor: '#909090' });
    const [topLeft, ...otherCorners] = sheetCorners;
    const corners: Quad = [{ x: topLeft.x - 0.04, y: topLeft.y }, ...otherCorners];
    const page = await renderPixels(skia, { source, geometry: { ...IDENTITY_GEOMETRY, corners } });
    expect(measureRange(page, { x: 0, y: 0.05, width: 0.2, height: 0.9 }).min).toBeGreaterThan(240);
  });

  test('along the edges of a crop that includes a sliver of the table', async () => {
    const pose = { elongation: Math.SQRT2, tiltDegrees: 15 };
    const sheet = drawPage(skia, { paperColor: GRAY_PAPER }).source;
    const source = drawPhoto(skia, sheet, projectSheet({ ...pose, distance: 1.93 }), {
      tableColor: '#402810',
    });
    const geometry = { ...IDENTITY_GEOMETRY, corners: projectSheet({ ...pose, distance: 1.9 }) };
    expect(
      measureRange(await renderPixels(skia, { source, geometry }), WHOLE_PAGE).min,
    ).toBeGreaterThan(240);
  });
});

test('a table rule with a contrast of 7% keeps at least that contrast', async () => {
  const rect = { x: 0.1, y: 0.75, width: 0.8, height: 2 / PAGE_SIZE.height };
  const page = await renderPage({ paperColor: GRAY_PAPER, fills: [{ rect, color: '#D6D6D6' }] });
  expect(measureMeanColor(page, getRectCenter(rect))[0]).toBeLessThan(0.93 * 255);
});

describe('color', () => {
  test('stays in a blue stamp that covers 0.5% of the page', async () => {
    const rect = { x: 0.6, y: 0.7, width: 0.1, height: 0.05 };
    const page = await renderPage({
      paperColor: LAMP_LIT_PAPER,
      fills: [{ rect, color: '#3046A0' }],
    });
    const [red, , blue] = measureMeanColor(page, getRectCenter(rect));
    expect(blue - red).toBeGreaterThan(60);
  });

  test.each([
    ['a picture', [90, 140, 190], [86, 147, 207]],
    ['highlighter', [230, 225, 110], [255, 249, 110]],
    ['a gray box', [150, 150, 150], [159, 159, 159]],
  ])('stays in %s on gray paper, relative to the paper', async (_, color, expected) => {
    const page = await renderPage({
      paperColor: GRAY_PAPER,
      fills: [{ rect: FILL, color: `rgb(${color})` }],
    });
    expect(measureColorError(page, getRectCenter(FILL), expected)).toBeLessThan(8);
  });

  test('stays in a pale green band that is 7 mm wide', async () => {
    const rect = { x: 0.4, y: 0.5, width: 0.17, height: 0.5 };
    const page = await renderPage({
      paperColor: GRAY_PAPER,
      fills: [{ rect, color: 'rgb(205, 228, 200)' }],
    });
    const [red, green] = measureMeanColor(page, getRectCenter(rect));
    expect(green - red).toBeGreaterThan(10);
  });

  test('stays in a light table fill of a digital page', async () => {
    const page = await renderPage({ fills: [{ rect: FILL, color: 'rgb(244, 244, 244)' }] });
    expect(measureColorError(page, getRectCenter(FILL), [244, 244, 244])).toBeLessThan(2);
  });

  test('stays in the dark ground of a page with white text', async () => {
    const texts = BODY_TEXT.map((text) => ({ ...text, color: 'white' }));
    const page = await renderPage({ paperColor: 'rgb(60, 60, 70)', texts });
    expect(measureColorError(page, LOWER_HALF, [60, 60, 70])).toBeLessThan(4);
  });
});

describe('the layers', () => {
  test('have every black word in foregroundMask', async () => {
    const page = drawPage(skia, { paperColor: GRAY_PAPER, texts: BODY_TEXT, hasShadow: true });
    const { layers } = await renderLayers(skia, page);
    const shares = page.wordRects.map((rect) => measureBlackShare(layers.foregroundMask!, rect));
    expect(Math.min(...shares)).toBeGreaterThan(0.1);
  });

  test.each([
    ['every word', '#666666', '#888888', true],
    ['no word', '#969696', '#666666', false],
  ])(
    'have %s of a photo in foregroundMask for text of %s with one line of %s',
    async (_, color, lineColor, expected) => {
      const texts = BODY_TEXT.map((text, index) => ({
        ...text,
        color: index === 0 ? lineColor : color,
      }));
      const page = drawPage(skia, { paperColor: GRAY_PAPER, texts });
      const mask = (await renderLayers(skia, page)).layers.foregroundMask;
      const maskedStates = page.wordRects.map(
        (rect) => mask !== null && measureBlackShare(mask, rect) > 0.1,
      );
      expect(new Set(maskedStates)).toEqual(new Set([expected]));
    },
  );

  test('have no trace of the black words in colorImage', async () => {
    const { layers } = await renderLayers(skia, drawPage(skia, { texts: BODY_TEXT }));
    expect(measureRange(decodeJpeg(layers.colorImage!), WHOLE_PAGE).min).toBeGreaterThan(235);
  });

  test('have a pale rule that crosses a word in colorImage only', async () => {
    const rect = { x: 0.05, y: 205 / PAGE_SIZE.height, width: 0.9, height: 2 / PAGE_SIZE.height };
    const page = drawPage(skia, {
      paperColor: GRAY_PAPER,
      fills: [{ rect, color: '#C8C8C8' }],
      texts: [{ ...TEXT_ON_FILL, y: 202, fontSize: 24 }],
    });
    const { layers } = await renderLayers(skia, page);
    expect(measureBlackShare(layers.foregroundMask!, rect)).toBe(0);
  });

  test('have text outside wordRects in colorImage only', async () => {
    const { source, wordRects } = drawPage(skia, { texts: [...BODY_TEXT, TEXT_ON_FILL] });
    const unrecognizedRect = wordRects.pop()!;
    const { layers } = await renderLayers(skia, { source, wordRects });
    expect(measureBlackShare(layers.foregroundMask!, unrecognizedRect)).toBe(0);
    expect(measureRange(decodeJpeg(layers.colorImage!), unrecognizedRect).min).toBeLessThan(80);
  });

  test.each([
    ['red text', 'white', '#C01818'],
    ['gray text on a digital page', 'white', '#888888'],
    ['white text on a dark bar', '#303030', 'white'],
  ])('have no foregroundMask for %s', async (_, fillColor, color) => {
    const page = drawPage(skia, {
      fills: [{ rect: FILL, color: fillColor }],
      texts: [{ ...TEXT_ON_FILL, color }],
    });
    expect((await renderLayers(skia, page)).layers.foregroundMask).toBeNull();
  });
});

test('a QR code with modules of 0.3 mm stays scannable on an A4 page with masked text', async () => {
  const size = { width: 2480, height: 3508 };
  const payload = 'BCD 002 1 SCT Beispiel GmbH DE89370400440532013000 EUR12.50 '.repeat(3);
  const moduleSize = { width: 0.3 / 210, height: 0.3 / 297 };
  const fills = (await encodeQrModules(payload)).flatMap((modules, row) =>
    modules.flatMap((isDark, column) => {
      const rect = {
        x: 0.5 + column * moduleSize.width,
        y: 0.5 + row * moduleSize.height,
        ...moduleSize,
      };
      return isDark ? [{ rect, color: 'black' }] : [];
    }),
  );
  const texts = [{ text: 'Invoice', x: 200, y: 300, fontSize: 50 }];
  const { layers } = await renderLayers(skia, drawPage(skia, { size, fills, texts }));
  const [code] = await decodeQrCodes(readRgbaPixels(decodeImage(skia, layers.colorImage!.bytes)));
  expect(layers.foregroundMask).not.toBeNull();
  expect(String.fromCharCode(...code.bytes)).toBe(payload);
});
