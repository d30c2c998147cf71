import fc from 'fast-check';
import { computePageSize } from '../../core/imaging/pageTransform';
import { computeNormalizedSize } from '../../core/model/importLimits';
import { IDENTITY_GEOMETRY } from '../../core/model/page';
import { createSurfacePool } from './createSurfacePool';

function createPoolFixture() {
  const canvas = { save: () => 1, clipRect() {}, restoreToCount() {} };
  const disposeNativeSurface = jest.fn();
  const makeNativeSurface = jest
    .fn()
    .mockImplementation(() => ({ getCanvas: () => canvas, dispose: disposeNativeSurface }));
  return {
    makeSurface: createSurfacePool(makeNativeSurface),
    makeNativeSurface,
    disposeNativeSurface,
  };
}

test('creates one native surface for 200 pages of different sizes', () => {
  const { makeSurface, makeNativeSurface } = createPoolFixture();

  for (let pageIndex = 0; pageIndex < 200; pageIndex++) {
    makeSurface(2400 + pageIndex, 3600 - pageIndex)?.dispose();
  }

  expect(makeNativeSurface).toHaveBeenCalledTimes(1);
});

test('does not dispose of the native surface', () => {
  const { makeSurface, disposeNativeSurface } = createPoolFixture();

  makeSurface(100, 100)?.dispose();

  expect(disposeNativeSurface).not.toHaveBeenCalled();
});

test('does not reuse a native surface that is in use', () => {
  const { makeSurface, makeNativeSurface } = createPoolFixture();

  makeSurface(100, 100);
  makeSurface(100, 100);

  expect(makeNativeSurface).toHaveBeenCalledTimes(2);
});

test('returns a surface for every source size and page size within the import limits', () => {
  const { makeSurface } = createPoolFixture();
  const side = fc.integer({ min: 1000, max: 15_000 });
  fc.assert(
    fc.property(side, side, fc.integer({ min: 0, max: 15 }), (width, height, skewDegrees) => {
      const sourceSize = computeNormalizedSize({ width, height });
      const pageSize = computePageSize(sourceSize, { ...IDENTITY_GEOMETRY, skewDegrees });
      for (const size of [sourceSize, pageSize]) {
        expect(makeSurface(size.width, size.height)).not.toBeNull();
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
