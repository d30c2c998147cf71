import type { SkImage } from '@shopify/react-native-skia';
import { loadSkia } from '../../../dev/node/loadSkia';
import { drawImage, transformImage } from '../../../dev/node/rasterImage';
import { createPaint, drawText } from '../../../dev/samples/drawText';
import { computeQuadIou } from '../../../test/imaging/computeQuadIou';
import { BODY_TEXT, drawPage, PAGE_SIZE, type PageOptions } from '../../../test/imaging/drawPage';
import { drawPhoto, PHOTO_SIZE, projectSheet } from '../../../test/imaging/drawPhoto';
import { IDENTITY_GEOMETRY } from '../model/page';
import type { SkiaApi } from '../model/skiaApi';
import { createYieldIfDue } from '../model/timeSlice';
import { detectGeometry } from './detectGeometry';
import { containsPoint } from './geometry/polygon';

const CORNERS = projectSheet({ elongation: Math.SQRT2, tiltDegrees: 25, turnDegrees: -12 });
const BOX = { x: 0.1, y: 0.55, width: 0.8, height: 0.35 };
const BOX_INTERIOR = { x: 0.12, y: 0.565, width: 0.76, height: 0.32 };
const BARS = [0.04, 0.55].map((y) => ({
  rect: { x: 0, y, width: 1, height: 0.07 },
  color: '#205040',
}));

let skia: SkiaApi;
beforeAll(async () => {
  skia = await loadSkia();
});

function runDetection(source: SkImage, isSourceCropped = false) {
  return detectGeometry(skia, source, { isSourceCropped }, createYieldIfDue());
}

function drawTablePhoto(scene: Parameters<typeof drawPhoto>[3], fills: PageOptions['fills'] = []) {
  const { source } = drawPage(skia, { paperColor: '#EEEEEA', texts: BODY_TEXT, fills });
  return drawPhoto(skia, source, CORNERS, scene);
}

describe('corners', () => {
  test.each([
    ['wooden planks', { tableColor: '#A9743A', plankCount: 5, hasGrain: true }],
    ['a light table under a hard shadow', { tableColor: '#CFCBC2', hasShadow: true }],
    ['light planks under a hard shadow', { tableColor: '#B9CFB4', plankCount: 7, hasShadow: true }],
  ])('match a tilted page on %s', async (_, scene) => {
    const { corners } = await runDetection(drawTablePhoto(scene));
    expect(computeQuadIou(corners!, CORNERS)).toBeGreaterThan(0.97);
  });

  test('start at the top left of a page with a header bar that runs off the sheet', async () => {
    const headerBar = { rect: { x: 0, y: 0, width: 1, height: 0.1 }, color: '#28508C' };
    const { corners } = await runDetection(drawTablePhoto({ tableColor: '#A9743A' }, [headerBar]));
    expect(corners![0]).toEqual({
      x: expect.closeTo(CORNERS[0].x, 1.7),
      y: expect.closeTo(CORNERS[0].y, 1.7),
    });
  });

  test('enclose a corner that curls outward from a straight side', async () => {
    const sheet = skia.Path.MakeFromSVGString('M80 80 H340 V480 H66 L80 420 Z')!;
    const photo = drawImage(skia, PHOTO_SIZE, (canvas) => {
      canvas.clear(skia.Color('#6B4226'));
      canvas.drawPath(sheet, createPaint(skia, 'white'));
    });
    const curledCorner = { x: 70 / PHOTO_SIZE.width, y: 476 / PHOTO_SIZE.height };
    expect(containsPoint((await runDetection(photo)).corners!, curledCorner)).toBe(true);
  });

  test.each<[string, PageOptions]>([
    ['two bars across its width', { texts: BODY_TEXT, fills: BARS }],
    ['a picture', { texts: BODY_TEXT, fills: [{ rect: BOX, color: '#55683F' }] }],
    ['only a gray box', { fills: [{ rect: BOX, color: '#BBBBBB' }] }],
    [
      'only a drawn frame',
      {
        fills: [
          { rect: BOX, color: 'black' },
          { rect: BOX_INTERIOR, color: 'white' },
        ],
      },
    ],
    ['a hard shadow', { texts: BODY_TEXT, hasShadow: true }],
  ])('are null for a page that fills the frame and shows %s', async (_, options) => {
    expect((await runDetection(drawPage(skia, options).source)).corners).toBeNull();
  });

  test('are null when isSourceCropped is true', async () => {
    expect((await runDetection(drawTablePhoto({ tableColor: 'black' }), true)).corners).toBeNull();
  });
});

describe('skewDegrees', () => {
  test.each([
    [3, 0],
    [-7.5, 0],
    [3, 90],
  ] as const)('undoes a turn of %d° on a page rotated by %d°', async (turnDegrees, rotation) => {
    const { source } = drawPage(skia, { texts: BODY_TEXT, turnDegrees });
    const { skewDegrees } = await runDetection(transformImage(skia, source, { rotation }), true);
    expect(Math.abs(skewDegrees + turnDegrees)).toBeLessThan(0.35);
  });

  test('is 0 for straight text', async () => {
    expect(
      (await runDetection(drawPage(skia, { texts: BODY_TEXT }).source, true)).skewDegrees,
    ).toBe(0);
  });

  test('follows the middle of lines that fan out, and not a rule below them', async () => {
    const source = drawImage(skia, PAGE_SIZE, (canvas) => {
      canvas.rotate(5, PAGE_SIZE.width / 2, PAGE_SIZE.height / 2);
      for (const text of BODY_TEXT) {
        canvas.rotate(-1.5, PAGE_SIZE.width / 2, PAGE_SIZE.height / 2);
        drawText(skia, canvas, text, PAGE_SIZE);
      }
      canvas.drawRect({ x: 20, y: 200, width: 200, height: 3 }, createPaint(skia, 'black'));
    });
    expect(Math.abs((await runDetection(source, true)).skewDegrees)).toBeLessThan(2);
  });

  test('is 0 for a single slanted stroke', async () => {
    const fills = [{ rect: { x: 0.2, y: 0.5, width: 0.6, height: 0.006 }, color: 'black' }];
    expect(
      (await runDetection(drawPage(skia, { fills, turnDegrees: 12 }).source, true)).skewDegrees,
    ).toBe(0);
  });
});

test('returns IDENTITY_GEOMETRY for an image of 1 × 1 pixels', async () => {
  expect(await runDetection(drawPage(skia, { size: { width: 1, height: 1 } }).source)).toEqual(
    IDENTITY_GEOMETRY,
  );
});
