import fc from 'fast-check';
import { PHOTO_SIZE, projectSheet } from '../../../test/imaging/drawPhoto';
import { WHOLE_PAGE } from '../../../test/imaging/measurePixels';
import { getRectCorners, type Quad } from '../model/geometry';
import { IDENTITY_GEOMETRY } from '../model/page';
import { computePageSize, createPageTransform, isConvexQuad } from './pageTransform';

const LETTER_ELONGATION = 11 / 8.5;
const [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT] = getRectCorners(WHOLE_PAGE);

describe('computePageSize', () => {
  test.each([
    ['tilted by 40°', { tiltDegrees: 40 }],
    [
      'tilted and turned under a long lens',
      { tiltDegrees: 40, turnDegrees: 25, focalLength: 1, distance: 3 },
    ],
  ])('recovers the proportions of a Letter sheet %s within 3%%', (_, pose) => {
    const corners = projectSheet({ ...pose, elongation: LETTER_ELONGATION });
    const { width, height } = computePageSize(PHOTO_SIZE, { ...IDENTITY_GEOMETRY, corners });
    expect(Math.abs(height / width / LETTER_ELONGATION - 1)).toBeLessThan(0.03);
  });

  test('swaps width and height for a rotation of 90°', () => {
    const size = computePageSize(
      { width: 400, height: 300 },
      { ...IDENTITY_GEOMETRY, rotation: 90 },
    );
    expect(size).toEqual({ width: 300, height: 400 });
  });

  test('keeps the proportions of a deskewed A4 page', () => {
    const size = computePageSize(
      { width: 2480, height: 3508 },
      { ...IDENTITY_GEOMETRY, skewDegrees: 4 },
    );
    expect(size.height / size.width).toBeCloseTo(3508 / 2480, 2);
  });

  test('limits a deskewed receipt to MAX_IMAGE_SIDE', () => {
    const size = computePageSize(
      { width: 1000, height: 8192 },
      { ...IDENTITY_GEOMETRY, skewDegrees: 2 },
    );
    expect(size.height).toBe(8192);
  });
});

describe('createPageTransform', () => {
  test("maps the crop's top left corner to the page's top right at a rotation of 90°", () => {
    const corners = projectSheet({ elongation: 1.4, tiltDegrees: 30, turnDegrees: 10 });
    const transform = createPageTransform(PHOTO_SIZE, { corners, skewDegrees: 0, rotation: 90 });
    expect(transform.mapSourceToPage(corners[0])).toEqual({
      x: expect.closeTo(1),
      y: expect.closeTo(0),
    });
  });

  test.each([-12, 3])('keeps the source corners on the page at skewDegrees %d', (skewDegrees) => {
    const { mapSourceToPage } = createPageTransform(PHOTO_SIZE, {
      ...IDENTITY_GEOMETRY,
      skewDegrees,
    });
    const coordinates = getRectCorners(WHOLE_PAGE)
      .map(mapSourceToPage)
      .flatMap(({ x, y }) => [x, y]);
    expect([Math.min(...coordinates), Math.max(...coordinates)]).toEqual([
      expect.closeTo(0, 6),
      expect.closeTo(1, 6),
    ]);
  });

  test('mapSourceToPage inverts mapPageToSource for any geometry', () => {
    const poseArbitrary = fc.record({
      elongation: fc.constantFrom(0.7, 1.4, 2),
      tiltDegrees: fc.integer({ min: -45, max: 45 }),
      turnDegrees: fc.integer({ min: -45, max: 45 }),
    });
    const geometryArbitrary = fc.record({
      corners: fc.option(poseArbitrary.map(projectSheet)),
      skewDegrees: fc.integer({ min: -10, max: 10 }),
      rotation: fc.constantFrom(0, 90, 180, 270),
    });
    const coordinateArbitrary = fc.nat(100).map((percent) => percent / 100);
    fc.assert(
      fc.property(geometryArbitrary, coordinateArbitrary, coordinateArbitrary, (geometry, x, y) => {
        const { mapSourceToPage, mapPageToSource } = createPageTransform(PHOTO_SIZE, geometry);
        expect(mapSourceToPage(mapPageToSource({ x, y }))).toEqual({
          x: expect.closeTo(x, 6),
          y: expect.closeTo(y, 6),
        });
      }),
      { seed: 1 },
    );
  });
});

test.each<[string, Quad, boolean]>([
  ['a clockwise', [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT], true],
  ['a counterclockwise', [TOP_LEFT, BOTTOM_LEFT, BOTTOM_RIGHT, TOP_RIGHT], false],
  ['a self-intersecting', [TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT], false],
  ['a concave', [TOP_LEFT, TOP_RIGHT, { x: 0.2, y: 0.2 }, BOTTOM_LEFT], false],
  ['a degenerate', [TOP_LEFT, TOP_LEFT, BOTTOM_RIGHT, BOTTOM_LEFT], false],
])('isConvexQuad classifies %s quad', (_, quad, expected) => {
  expect(isConvexQuad(quad)).toBe(expected);
});
