import fc from 'fast-check';
import { loadSkia } from '../../../dev/node/loadSkia';
import { consumeImage } from '../../../dev/node/rasterImage';
import { isBitSet, listColors, WHOLE_PAGE } from '../../../test/imaging/measurePixels';
import { composePageImage } from './composePageImage';
import { readPixels } from './skia/pixels';

const HEIGHT = 8;

test('paints exactly the set bits of a mask of any width black on white', async () => {
  const skia = await loadSkia();
  const maskArbitrary = fc.integer({ min: 1, max: 70 }).chain((width) => {
    const byteCount = Math.ceil(width / 8) * HEIGHT;
    return fc
      .uint8Array({ minLength: byteCount, maxLength: byteCount })
      .map((bits) => ({ width, height: HEIGHT, bits }));
  });
  fc.assert(
    fc.property(maskArbitrary, (foregroundMask) => {
      const page = consumeImage(
        composePageImage(skia, { colorImage: null, foregroundMask }),
        readPixels,
      );
      const levels = listColors(page, WHOLE_PAGE).map(([red]) => red);
      const { width } = foregroundMask;
      expect(levels).toEqual(
        Array.from({ length: width * HEIGHT }, (_, index) =>
          isBitSet(foregroundMask, index % width, Math.floor(index / width)) ? 0 : 255,
        ),
      );
    }),
    { seed: 5, numRuns: 30 },
  );
});
