import fc from 'fast-check';
import { createPageTransform, isConvexQuad } from '../imaging/pageTransform';
import { getRectCorners, UNIT_RECT, type Point, type Quad, type Rect } from '../model/geometry';
import { createPage, resolvePageGeometry, type Page } from '../model/page';
import { computeRedactionRects, createRedaction, isConfirmingScribble } from './redactionGeometry';

const PAGE = createPage({
  id: 'p',
  mode: 'photo',
  source: { path: 'p.jpg', width: 800, height: 1000 },
  isSourceCropped: true,
});
const RECT = { x: 0.1, y: 0.2, width: 0.4, height: 0.1 };

function redactAndEdit(rect: Rect, changes: Partial<Page>): Page {
  return { ...PAGE, redactions: [createRedaction(PAGE, rect)], ...changes };
}

function matchRect(rect: Rect) {
  return Object.fromEntries(
    Object.entries(rect).map(([key, value]) => [key, expect.closeTo(value)]),
  );
}

function containsPoint({ x, y, width, height }: Rect, point: Point) {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

function createPointArbitrary(minPercent: number, maxPercent: number) {
  const coordinate = fc
    .integer({ min: minPercent, max: maxPercent })
    .map((percent) => percent / 100);
  return fc.record({ x: coordinate, y: coordinate });
}

describe('computeRedactionRects', () => {
  it('turns a redaction with its page', () => {
    expect(computeRedactionRects(redactAndEdit(RECT, { manualRotation: 90 }))).toEqual([
      matchRect({ x: 0.7, y: 0.1, width: 0.1, height: 0.4 }),
    ]);
  });

  it('omits a redaction that is cropped away', () => {
    const manualCorners = getRectCorners({ x: 0, y: 0.5, width: 1, height: 0.5 });
    expect(computeRedactionRects(redactAndEdit(RECT, { manualCorners }))).toEqual([]);
  });

  it('keeps only the visible part of a redaction that crosses the horizon of a perspective crop', () => {
    const manualCorners: Quad = [
      { x: 0.4, y: 0.5 },
      { x: 0.6, y: 0.5 },
      { x: 1, y: 1 },
      { x: 0, y: 1 },
    ];
    const page = redactAndEdit({ x: 0.48, y: 0.1, width: 0.04, height: 0.425 }, { manualCorners });
    expect(computeRedactionRects(page)).toEqual([
      matchRect({ x: 0.4, y: 0, width: 0.2, height: 0.208 }),
    ]);
  });

  it('covers every redacted source point that a random crop and rotation leave on the page', () => {
    const inset = createPointArbitrary(0, 48);
    const cornersArbitrary = fc
      .tuple(inset, inset, inset, inset)
      .map(
        (insets) =>
          getRectCorners(UNIT_RECT).map(({ x, y }, index) => ({
            x: Math.abs(x - insets[index].x),
            y: Math.abs(y - insets[index].y),
          })) as Quad,
      )
      .filter(isConvexQuad);
    const property = fc.property(
      cornersArbitrary,
      fc.constantFrom(0, 90, 180, 270),
      createPointArbitrary(1, 99),
      createPointArbitrary(1, 39),
      (manualCorners, manualRotation, pagePoint, offset) => {
        const geometry = resolvePageGeometry({ ...PAGE, manualCorners, manualRotation });
        const { x, y } = createPageTransform(PAGE.source, geometry).mapPageToSource(pagePoint);
        const sourceRect = { x: x - offset.x, y: y - offset.y, width: 0.4, height: 0.4 };
        const [rect] = computeRedactionRects(
          redactAndEdit(sourceRect, { manualCorners, manualRotation }),
        );
        return containsPoint(rect, pagePoint);
      },
    );
    fc.assert(property, { seed: 7, numRuns: 1000 });
  });
});

describe('isConfirmingScribble', () => {
  it.each([
    [0.59, false],
    [0.61, true],
  ])('for a bounding box that covers %d of the rectangle returns %s', (ratio, expected) => {
    const scribble = [
      { x: 0, y: 0 },
      { x: RECT.x + ratio * RECT.width, y: 1 },
    ];
    expect(isConfirmingScribble(RECT, scribble)).toBe(expected);
  });

  it('returns false for a tap', () => {
    expect(isConfirmingScribble(RECT, [{ x: 0.2, y: 0.25 }])).toBe(false);
  });
});
