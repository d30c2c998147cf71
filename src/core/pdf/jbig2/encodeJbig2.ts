import type { Bitmap } from '../../model/pageLayers';
import type { YieldIfDue } from '../../model/timeSlice';
import { concatenateBytes, encodeUint16, encodeUint32 } from '../bytes';
import { ADAPTIVE_PIXEL_OFFSETS, encodeGenericRegion } from './genericRegion';

// Section numbers refer to ITU-T T.88. Segment types are listed in 7.3.
const PAGE_INFORMATION = 48;
const IMMEDIATE_LOSSLESS_GENERIC_REGION = 39;

/** A segment header (7.2) and its data. */
function createSegment(
  segmentNumber: number,
  segmentType: number,
  fields: ArrayLike<number>[],
): Uint8Array {
  const data = concatenateBytes(fields);
  return concatenateBytes([
    encodeUint32(segmentNumber),
    [segmentType],
    [0], // Referred-to segment count
    [1], // Page association
    encodeUint32(data.length),
    data,
  ]);
}

/**
 * The data of a JBIG2Decode stream: one lossless generic region in the embedded organization (D.3).
 * Symbol coding is not used, because it can replace a digit with a similar one.
 */
export async function encodeJbig2(bitmap: Bitmap, yieldIfDue: YieldIfDue): Promise<Uint8Array> {
  const { width, height, bits } = bitmap;
  if (bits.length === 0 || bits.length !== Math.ceil(width / 8) * height) {
    throw new Error(`bits.length ${bits.length} is invalid for a ${width} × ${height} bitmap`);
  }
  // 7.4.8
  const pageInformation = createSegment(0, PAGE_INFORMATION, [
    encodeUint32(width, height),
    encodeUint32(0, 0), // Resolution: unknown
    [1], // Flags: lossless, default pixel 0
    encodeUint16(0), // Striping: none
  ]);
  // 7.4.1 and 7.4.6
  const region = createSegment(1, IMMEDIATE_LOSSLESS_GENERIC_REGION, [
    encodeUint32(width, height),
    encodeUint32(0, 0), // Location on the page
    [0], // Combination operator: OR
    [0], // Flags: arithmetic coding, template 0, no typical prediction
    ADAPTIVE_PIXEL_OFFSETS,
    await encodeGenericRegion(bitmap, yieldIfDue),
  ]);
  return concatenateBytes([pageInformation, region]);
}
