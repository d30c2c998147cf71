import { typedArrayFor } from 'pdf-lib/cjs';
import { encodeUint16, encodeUint32 } from '../bytes';

// A minimal TrueType font. The comments use the field names of the OpenType specification.

export const FONT_NAME = 'Glyphless';
export const UNITS_PER_EM = 1000;
export const GLYPH_WIDTH = 500;
export const ASCENT = 875;
export const DESCENT = ASCENT - UNITS_PER_EM;
export const GLYPH_BOUNDS = [0, DESCENT, GLYPH_WIDTH, ASCENT];
/** The glyph of every character. Its two bytes are equal, so a CIDToGIDMap repeats one byte. */
export const GLYPH_ID = 0x0101;

const GLYPH_COUNT = GLYPH_ID + 1;
const VERSION_1 = 0x00010000;
const CHECKSUM_TOTAL = 0xb1b0afba;
const CHECKSUM_ADJUSTMENT_OFFSET = 8;

/** A diagonal without area. It paints nothing, but gives viewers a box to select. */
function createGlyph(): number[] {
  return [
    ...encodeUint16(1, ...GLYPH_BOUNDS), // numberOfContours, bounds
    ...encodeUint16(1, 0), // endPtsOfContours, instructionLength
    ...[1, 1], // flags: two points on the curve
    ...encodeUint16(0, GLYPH_WIDTH), // x deltas
    ...encodeUint16(DESCENT, UNITS_PER_EM), // y deltas
  ];
}

/** Sorted by tag, as the table directory requires. */
function createTables(): Record<string, number[]> {
  const glyph = createGlyph();
  const zeroPerGlyph = Array<number>(2 * GLYPH_COUNT).fill(0);
  const name = encodeUint16(...typedArrayFor(FONT_NAME));
  return {
    cmap: [
      ...encodeUint16(0, 1), // version, numTables
      ...encodeUint16(1, 0, 0, 12), // Macintosh Roman, subtableOffset
      ...encodeUint16(6, 12, 0, 0x20, 1, GLYPH_ID), // format 6, mapping only the space
    ],
    glyf: glyph,
    head: [
      ...encodeUint32(VERSION_1, VERSION_1, 0, 0x5f0f3cf5), // checksumAdjustment, magicNumber
      ...encodeUint16(3, UNITS_PER_EM), // flags: baseline and side bearing at 0
      ...encodeUint32(0, 0, 0, 0), // created, modified
      ...encodeUint16(...GLYPH_BOUNDS),
      ...encodeUint16(0, 3, 2), // macStyle, lowestRecPPEM, fontDirectionHint
      ...encodeUint16(0, 0), // indexToLocFormat, glyphDataFormat
    ],
    hhea: [
      ...encodeUint32(VERSION_1),
      ...encodeUint16(ASCENT, DESCENT, 0), // lineGap
      ...encodeUint16(GLYPH_WIDTH, 0, 0, GLYPH_WIDTH), // advanceWidthMax to xMaxExtent
      ...encodeUint16(1, 0, 0), // caretSlopeRise, caretSlopeRun, caretOffset
      ...encodeUint16(0, 0, 0, 0, 0, 1), // reserved, metricDataFormat, numberOfHMetrics
    ],
    hmtx: [...encodeUint16(GLYPH_WIDTH), ...zeroPerGlyph], // advanceWidth, left side bearings
    loca: [...zeroPerGlyph, ...encodeUint16(glyph.length / 2)], // Only the last glyph has data
    maxp: [
      ...encodeUint32(VERSION_1),
      ...encodeUint16(GLYPH_COUNT, 2, 1), // numGlyphs, maxPoints, maxContours
      ...encodeUint16(0, 0, 1), // maxCompositePoints, maxCompositeContours, maxZones
      ...encodeUint16(0, 0, 0, 0, 0, 0, 0, 0), // No instructions or components
    ],
    name: [
      ...encodeUint16(0, 1, 18), // version, count, storageOffset
      ...encodeUint16(3, 1, 0x409, 6, name.length, 0), // The PostScript name, in UTF-16
      ...name,
    ],
    post: encodeUint32(0x00030000, 0, 0, 1, 0, 0, 0, 0), // No glyph names, isFixedPitch
  };
}

/** The sum of `bytes` as big-endian 32-bit integers. */
function computeChecksum(bytes: number[]): number {
  return bytes.reduce((sum, byte, index) => (sum + (byte << (24 - 8 * (index % 4)))) >>> 0, 0);
}

export function createFontProgram(): Uint8Array {
  const tables = createTables();
  const tableCount = Object.keys(tables).length;
  const entrySelector = Math.floor(Math.log2(tableCount));
  const searchRange = 16 * 2 ** entrySelector;
  const directory = [
    ...encodeUint32(VERSION_1),
    ...encodeUint16(tableCount, searchRange, entrySelector, 16 * tableCount - searchRange),
  ];
  const dataOffset = directory.length + 16 * tableCount;
  const data: number[] = [];
  let headOffset = 0;
  for (const [tag, table] of Object.entries(tables)) {
    const offset = dataOffset + data.length;
    if (tag === 'head') headOffset = offset;
    directory.push(
      ...typedArrayFor(tag),
      ...encodeUint32(computeChecksum(table), offset, table.length),
    );
    data.push(...table);
    while (data.length % 4 !== 0) data.push(0);
  }
  const font = [...directory, ...data];
  const adjustment = encodeUint32(CHECKSUM_TOTAL - computeChecksum(font));
  font.splice(headOffset + CHECKSUM_ADJUSTMENT_OFFSET, adjustment.length, ...adjustment);
  return new Uint8Array(font);
}
