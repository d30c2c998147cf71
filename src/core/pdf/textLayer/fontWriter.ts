import { arrayAsString, Cache, PDFString, type PDFRef } from 'pdf-lib/cjs';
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
/** FixedPitch and Symbolic (ISO 32000-1, 9.8.2). */
const FONT_FLAGS = 0b101;

/** The same in every PDF, so they are compressed once, on first use. */
const fontStreams = Cache.populatedBy(() => {
  const program = createFontProgram();
  const cidToGidMap = new Uint8Array(2 * CID_COUNT);
  for (let cid = 0; cid < CID_COUNT; cid++) cidToGidMap[2 * cid + 1] = GLYPH_ID;
  return {
    programByteCount: program.length,
    program: deflateBytes(program),
    cidToGidMap: deflateBytes(cidToGidMap),
  };
});

/** ISO 32000-1, 9.7.4. */
function addCidFont(writer: ObjectWriter): PDFRef {
  const { program, programByteCount, cidToGidMap } = fontStreams.access();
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
    FontFile2: writer.addStream({ Filter: 'FlateDecode', Length1: programByteCount }, program),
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
    CIDToGIDMap: writer.addStream({ Filter: 'FlateDecode' }, cidToGidMap),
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
