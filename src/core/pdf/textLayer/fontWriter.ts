import { arrayAsString, PDFString, type PDFRef } from 'pdf-lib/cjs';
import { deflateBytes } from '../deflateBytes';
import type { ObjectWriter } from '../objectWriter';
import { ZERO_WIDTH_CIDS } from './characterEncoder';
import {
  ASCENT,
  createFontProgram,
  DESCENT,
  FONT_NAME,
  GLYPH_BOUNDS,
  GLYPH_ID,
  GLYPH_WIDTH,
} from './fontProgram';

const CID_COUNT = 0x10000;
/** Of RunLengthDecode, which stores a run as 257 - length and the byte (ISO 32000-1, 7.4.5). */
const MAX_RUN_LENGTH = 128;
/** FixedPitch and Symbolic (ISO 32000-1, 9.8.2). */
const FONT_FLAGS = 0b101;

/** Maps every CID to GLYPH_ID. Deflating these 128 kB directly would take 50 ms without a JIT. */
function addCidToGidMap(writer: ObjectWriter): PDFRef {
  const run = String.fromCharCode(257 - MAX_RUN_LENGTH, GLYPH_ID & 0xff);
  const runs = run.repeat((2 * CID_COUNT) / MAX_RUN_LENGTH);
  return writer.addStream({ Filter: ['FlateDecode', 'RunLengthDecode'] }, deflateBytes(runs));
}

/** ISO 32000-1, 9.7.4. */
function addCidFont(writer: ObjectWriter): PDFRef {
  const program = createFontProgram();
  const descriptor = writer.addDictionary({
    Type: 'FontDescriptor',
    FontName: FONT_NAME,
    Flags: FONT_FLAGS,
    FontBBox: GLYPH_BOUNDS,
    ItalicAngle: 0,
    Ascent: ASCENT,
    Descent: DESCENT,
    CapHeight: ASCENT,
    StemV: 0,
    FontFile2: writer.addStream(
      { Filter: 'FlateDecode', Length1: program.length },
      deflateBytes(program),
    ),
  });
  return writer.addDictionary({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: FONT_NAME,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    FontDescriptor: descriptor,
    DW: GLYPH_WIDTH,
    W: [ZERO_WIDTH_CIDS.first, ZERO_WIDTH_CIDS.last, 0],
    CIDToGIDMap: addCidToGidMap(writer),
  });
}

/** Adds the text layer's fonts to one PDF. Pages with equal ToUnicode CMaps share a font. */
export class FontWriter {
  private cidFont: PDFRef | null = null;
  private readonly fontsByCmap = new Map<string, PDFRef>();

  constructor(private readonly writer: ObjectWriter) {}

  resolveFont(toUnicodeCmap: Uint8Array): PDFRef {
    const key = arrayAsString(toUnicodeCmap);
    const font = this.fontsByCmap.get(key) ?? this.addFont(toUnicodeCmap);
    this.fontsByCmap.set(key, font);
    return font;
  }

  private addFont(toUnicodeCmap: Uint8Array): PDFRef {
    this.cidFont ??= addCidFont(this.writer);
    return this.writer.addDictionary({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: FONT_NAME,
      Encoding: 'Identity-H',
      DescendantFonts: [this.cidFont],
      ToUnicode: this.writer.addStream({ Filter: 'FlateDecode' }, toUnicodeCmap),
    });
  }
}
