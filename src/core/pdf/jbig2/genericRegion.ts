import type { Bitmap } from '../../model/pageLayers';
import type { YieldIfDue } from '../../model/timeSlice';
import { createArithmeticEncoder, type ArithmeticEncoder } from './arithmeticEncoder';

// Template 0 with its adaptive pixels at their nominal positions (ITU-T T.88 6.2.5.3 and 6.2.5.4).
// The numbers are the bits of the context in which pixel X is coded:
//
//   upper row        15 14 13 12 11
//   middle row    10  9  8  7  6  5  4
//   current row 3  2  1  0  X

/** The x and y offsets of the four adaptive pixels: context bits 4, 10, 11 and 15. */
export const ADAPTIVE_PIXEL_OFFSETS = [3, -1, -3, -1, 2, -2, -2, -2];

const CONTEXT_COUNT = 0x10000;
const WHITE_CONTEXT = 0;
const BLACK_CONTEXT = 0xffff;
const ROWS_PER_YIELD = 8;

function encodeRow(
  { encodeBit, encodeRun }: ArithmeticEncoder,
  upperRow: Uint8Array,
  middleRow: Uint8Array,
  currentRow: Uint8Array,
  width: number,
): void {
  const lastIndex = currentRow.length - 1;
  // Each window holds 24 pixels of its row: the previous byte, the byte at `index` and the next.
  let upper = upperRow[0];
  let middle = middleRow[0];
  let current = currentRow[0];
  for (let index = 0; index <= lastIndex; index++) {
    upper = ((upper & 0xffff) << 8) | (upperRow[index + 1] ?? 0);
    middle = ((middle & 0xffff) << 8) | (middleRow[index + 1] ?? 0);
    current = ((current & 0xffff) << 8) | (currentRow[index + 1] ?? 0);

    if ((upper | middle | current) === 0 && index < lastIndex) {
      // Most of a page is white. The run ends where a black pixel would enter a window.
      let end = index + 2;
      while (end <= lastIndex && (upperRow[end] | middleRow[end] | currentRow[end]) === 0) end++;
      encodeRun(WHITE_CONTEXT, 0, 8 * (end - 1 - index));
      index = end - 2;
    } else if ((upper & middle & current) === 0xffffff) {
      encodeRun(BLACK_CONTEXT, 1, 8);
    } else {
      const lastShift = index < lastIndex ? 8 : 16 - (width - 8 * index);
      for (let shift = 15; shift >= lastShift; shift--) {
        const context =
          (((upper >> (shift - 2)) & 0x1f) << 11) |
          (((middle >> (shift - 3)) & 0x7f) << 4) |
          ((current >> (shift + 1)) & 0xf);
        encodeBit(context, (current >> shift) & 1);
      }
    }
  }
}

/** The inverse of the generic region decoding procedure (6.2.5.7), without typical prediction. */
export async function encodeGenericRegion(
  { width, height, bits }: Bitmap,
  yieldIfDue: YieldIfDue,
): Promise<Uint8Array> {
  const encoder = createArithmeticEncoder(CONTEXT_COUNT);
  const rowByteCount = Math.ceil(width / 8);
  // Pixels outside the bitmap are 0 (6.2.5.2).
  let upperRow: Uint8Array = new Uint8Array(rowByteCount);
  let middleRow = upperRow;
  for (let y = 0; y < height; y++) {
    if (y % ROWS_PER_YIELD === 0) await yieldIfDue();
    const currentRow = bits.subarray(y * rowByteCount, (y + 1) * rowByteCount);
    encodeRow(encoder, upperRow, middleRow, currentRow, width);
    upperRow = middleRow;
    middleRow = currentRow;
  }
  return encoder.flushBytes();
}
