import fc from 'fast-check';
import { loadSkia } from '../../../dev/node/loadSkia';
import { drawImage } from '../../../dev/node/rasterImage';
import { createPaint } from '../../../dev/samples/drawText';
import { BODY_TEXT, drawPage } from '../../../test/imaging/drawPage';
import { projectSheet } from '../../../test/imaging/drawPhoto';
import {
  decodeJpeg,
  measureBlackShare,
  measureColorError,
} from '../../../test/imaging/measurePixels';
import { renderLayers } from '../../../test/imaging/renderLayers';
import { getRectCorners, type Rect } from '../model/geometry';
import { IDENTITY_GEOMETRY, PAGE_MODES, type PageGeometry, type PageMode } from '../model/page';
import type { SkiaApi } from '../model/skiaApi';
import { createPageTransform } from './pageTransform';

const SIZE = { width: 130, height: 170 };
const CORNERS = projectSheet({ elongation: 1.4, tiltDegrees: 25, turnDegrees: 8, distance: 1.5 });

const geometryArbitrary = fc.constantFrom<PageGeometry>(
  IDENTITY_GEOMETRY,
  { corners: null, skewDegrees: -4, rotation: 180 },
  { corners: CORNERS, skewDegrees: 0, rotation: 0 },
  { corners: CORNERS, skewDegrees: 3, rotation: 90 },
);
/** At least 0.1 a side. Many touch the page's edge. */
const rectArbitrary = fc
  .tuple(fc.nat(3), fc.nat(3), fc.nat(40), fc.nat(40))
  .map(([column, row, extraWidth, extraHeight]) => {
    const [width, height] = [0.1 + extraWidth / 99, 0.1 + extraHeight / 99];
    return { x: (column / 3) * (1 - width), y: (row / 3) * (1 - height), width, height };
  });

let skia: SkiaApi;
beforeAll(async () => {
  skia = await loadSkia();
});

/** Renders a page whose source has `hiddenColor` wherever `rect` covers it. */
async function renderRedacted(
  mode: PageMode,
  geometry: PageGeometry,
  rect: Rect,
  hiddenColor: string,
  redactionRects = [rect],
) {
  const page = drawPage(skia, { size: SIZE, paperColor: '#DDD8CC', texts: BODY_TEXT });
  const hiddenCorners = getRectCorners(rect).map(
    createPageTransform(SIZE, geometry).mapPageToSource,
  );
  const source = drawImage(skia, SIZE, (canvas) => {
    canvas.drawImage(page.source, 0, 0);
    canvas.scale(SIZE.width, SIZE.height);
    canvas.drawPath(skia.Path.Polygon(hiddenCorners, true), createPaint(skia, hiddenColor));
  });
  return (await renderLayers(skia, { ...page, source, mode, geometry, redactionRects })).layers;
}

test('without a redaction, the page shows hiddenColor under the rectangle', async () => {
  const rect = { x: 0.2, y: 0.3, width: 0.5, height: 0.4 };
  const { colorImage } = await renderRedacted(
    'photo',
    { corners: CORNERS, skewDegrees: 3, rotation: 90 },
    rect,
    'navy',
    [],
  );
  expect(measureColorError(decodeJpeg(colorImage!), rect, [0, 0, 128])).toBeLessThan(10);
});

describe.each(PAGE_MODES)('in mode %s', (mode) => {
  test('the layers do not depend on the hidden pixels', async () => {
    await fc.assert(
      fc.asyncProperty(geometryArbitrary, rectArbitrary, async (geometry, rect) => {
        expect(await renderRedacted(mode, geometry, rect, 'white')).toEqual(
          await renderRedacted(mode, geometry, rect, 'navy'),
        );
      }),
      { seed: 7, numRuns: 6, endOnFailure: true },
    );
  });

  test('a redaction is black in every layer', async () => {
    await fc.assert(
      fc.asyncProperty(geometryArbitrary, rectArbitrary, async (geometry, rect) => {
        const { colorImage, foregroundMask } = await renderRedacted(mode, geometry, rect, 'white');
        if (colorImage)
          expect(measureColorError(decodeJpeg(colorImage), rect, [0, 0, 0])).toBeLessThan(5);
        if (foregroundMask) expect(measureBlackShare(foregroundMask, rect)).toBe(1);
      }),
      { seed: 11, numRuns: 10, endOnFailure: true },
    );
  });
});

test('a thin redaction along the edge of a crop is not taken for a sliver of the table', async () => {
  const rect = { x: 0, y: 0.2, width: 0.005, height: 0.6 };
  const layers = await renderRedacted(
    'bw',
    { ...IDENTITY_GEOMETRY, corners: CORNERS },
    rect,
    'white',
  );
  expect(measureBlackShare(layers.foregroundMask!, rect)).toBe(1);
});
