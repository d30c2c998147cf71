import fc from 'fast-check';
import { computePageSize, isConvexQuad } from '../../core/imaging/pageTransform';
import { getRectCorners } from '../../core/model/geometry';
import { IDENTITY_GEOMETRY } from '../../core/model/page';
import { moveCorner } from './cropQuad';

const WHOLE_IMAGE = getRectCorners({ x: 0, y: 0, width: 1, height: 1 });
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const coordinateArbitrary = fc
  .integer({ min: -20, max: 120 })
  .map((percentage) => percentage / 100);
const draggedQuadArbitrary = fc
  .array(fc.record({ cornerIndex: fc.nat(3), x: coordinateArbitrary, y: coordinateArbitrary }), {
    minLength: 10,
    maxLength: 30,
  })
  .map((drags) =>
    drags.reduce(
      (quad, { cornerIndex, x, y }) => moveCorner(quad, cornerIndex, { x, y }),
      WHOLE_IMAGE,
    ),
  );

describe('moveCorner', () => {
  it('moves one corner to the target', () => {
    expect(moveCorner(WHOLE_IMAGE, 0, { x: 0.2, y: 0.1 })).toEqual([
      { x: 0.2, y: 0.1 },
      ...WHOLE_IMAGE.slice(1),
    ]);
  });

  it('clamps a target outside the image to its edge', () => {
    expect(moveCorner(WHOLE_IMAGE, 0, { x: -0.5, y: 0.3 })[0]).toEqual({ x: 0, y: 0.3 });
  });

  it('stops just before the diagonal for a target beyond it', () => {
    const [corner] = moveCorner(WHOLE_IMAGE, 0, { x: 1, y: 1 });

    expect(corner).toEqual({ x: expect.closeTo(0.48), y: expect.closeTo(0.48) });
  });

  it('returns a convex, clockwise quad after any sequence of drags', () => {
    fc.assert(
      fc.property(draggedQuadArbitrary, (quad) => {
        expect(isConvexQuad(quad)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('leaves a page of at least 3% of the source on each side after any sequence of drags', () => {
    fc.assert(
      fc.property(draggedQuadArbitrary, (corners) => {
        const { width, height } = computePageSize(
          { width: 1000, height: 1000 },
          { ...IDENTITY_GEOMETRY, corners },
        );
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(30);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
