import fc from 'fast-check';
import {
  createBitmap,
  createEncodedPage,
  createScannedPdf,
} from '../../../../test/fixtures/createScannedPdf';
import { readPdf } from '../../../../test/readers/readPdf';
import type { Bitmap } from '../../model/pageLayers';
import { createYieldIfDue } from '../../model/timeSlice';
import { encodeJbig2 } from './encodeJbig2';

/** The indexes of the `bitmaps` that PDFium does not decode bit for bit. */
async function listMismatchIndexes(bitmaps: Bitmap[]) {
  const pdf = await createScannedPdf(
    bitmaps.map((foregroundMask) => createEncodedPage({ foregroundMask })),
  );
  const { pages } = readPdf(pdf, { decodeImages: true });
  return [...bitmaps.keys()].filter((index) => {
    const [image] = pages[index].images;
    const decoded = createBitmap(image, (x, y) => image.rgba[4 * (y * image.width + x)] === 0);
    return Buffer.compare(decoded.bits, bitmaps[index].bits) !== 0;
  });
}

/** Deterministic noise in which `blackShare` of the pixels are black. */
function createNoise(width: number, height: number, blackShare: number) {
  let state = 1;
  return createBitmap({ width, height }, () => {
    state = (state * 48271) % 0x7fffffff;
    return state / 0x7fffffff < blackShare;
  });
}

describe('encodeJbig2', () => {
  it('is lossless for white, black and noisy bitmaps of every width up to 50', async () => {
    const bitmaps = Array.from({ length: 50 }, (_, index) =>
      [0, 0.02, 0.5, 1].map((blackShare) => createNoise(index + 1, 1 + (index % 7), blackShare)),
    );
    expect(await listMismatchIndexes(bitmaps.flat())).toEqual([]);
  });

  it('is lossless for any arrangement of rectangles', async () => {
    const length = fc.integer({ min: 1, max: 150 });
    const rects = fc.array(
      fc.record({ x: fc.nat(150), y: fc.nat(150), width: length, height: length }),
    );
    const samples = fc.sample(fc.record({ width: length, height: length, rects }), {
      seed: 1,
      numRuns: 200,
    });
    const bitmaps = samples.map((sample) =>
      createBitmap(sample, (x, y) =>
        sample.rects.some(
          (rect) =>
            x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height,
        ),
      ),
    );
    expect(await listMismatchIndexes(bitmaps)).toEqual([]);
  });

  it('is lossless for code streams long enough to carry into 0xFF bytes', async () => {
    const blackShares = [0.00002, 0.001, 0.1, 0.5, 0.999];
    const bitmaps = blackShares.map((blackShare) => createNoise(1001, 400, blackShare));
    expect(await listMismatchIndexes(bitmaps)).toEqual([]);
  });

  it('encodes a white page in under 100 bytes', async () => {
    const bytes = await encodeJbig2(
      createBitmap({ width: 1240, height: 1754 }),
      createYieldIfDue(),
    );
    expect(bytes.length).toBeLessThan(100);
  });

  it('rejects with cancelled when the signal is aborted', async () => {
    const result = encodeJbig2(createNoise(8, 8, 0.5), createYieldIfDue(AbortSignal.abort()));
    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('rejects bits that do not match the size', async () => {
    const bitmap = { width: 9, height: 2, bits: new Uint8Array(2) };
    await expect(encodeJbig2(bitmap, createYieldIfDue())).rejects.toThrow('bits.length 2');
  });
});
