// The segment formats are those of ISO/IEC 18004, section 7.4.

const ALPHANUMERIC_CHARACTERS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ $%*+-./:';
const MODE_BIT_COUNT = 4;
const TERMINATOR_MODE = 0;
const STRUCTURED_APPEND_MODE = 3;
const FNC1_FIRST_MODE = 5;
const ECI_MODE = 7;
const FNC1_SECOND_MODE = 9;

class BitReader {
  private bitIndex = 0;

  constructor(private readonly codewords: number[]) {}

  hasBits(bitCount: number): boolean {
    return this.bitIndex + bitCount <= this.codewords.length * 8;
  }

  readBits(bitCount: number): number {
    if (!this.hasBits(bitCount)) {
      throw new RangeError(`bitCount ${bitCount} at bitIndex ${this.bitIndex} exceeds codewords`);
    }
    let value = 0;
    for (const endIndex = this.bitIndex + bitCount; this.bitIndex < endIndex; this.bitIndex++) {
      const bit = (this.codewords[this.bitIndex >> 3] >> (7 - (this.bitIndex % 8))) & 1;
      value = value * 2 + bit;
    }
    return value;
  }
}

/** Reads characters that are packed in groups as the digits of one number in base `radix`. */
function readPackedCharacters(
  reader: BitReader,
  characterCount: number,
  radix: number,
  maxGroupLength: number,
): number[] {
  const bytes: number[] = [];
  while (bytes.length < characterCount) {
    const groupLength = Math.min(maxGroupLength, characterCount - bytes.length);
    const valueCount = radix ** groupLength;
    const value = reader.readBits(Math.ceil(Math.log2(valueCount)));
    if (value >= valueCount) throw new RangeError(`value ${value} exceeds ${valueCount - 1}`);
    for (let exponent = groupLength - 1; exponent >= 0; exponent--) {
      bytes.push(ALPHANUMERIC_CHARACTERS.charCodeAt(Math.floor(value / radix ** exponent) % radix));
    }
  }
  return bytes;
}

function readShiftJisCharacter(reader: BitReader): number[] {
  const value = reader.readBits(13);
  const offset = Math.floor(value / 0xc0) * 0x100 + (value % 0xc0);
  const code = offset + (offset < 0x1f00 ? 0x8140 : 0xc140);
  return [code >> 8, code & 0xff];
}

interface DataMode {
  /** The width of the character count for symbol versions 1-9, 10-26 and 27-40. */
  countWidths: [number, number, number];
  readBytes(reader: BitReader, length: number): number[];
}

const NUMERIC_MODE: DataMode = {
  countWidths: [10, 12, 14],
  readBytes: (reader, length) => readPackedCharacters(reader, length, 10, 3),
};
const ALPHANUMERIC_MODE: DataMode = {
  countWidths: [9, 11, 13],
  readBytes: (reader, length) => readPackedCharacters(reader, length, 45, 2),
};
const BYTE_MODE: DataMode = {
  countWidths: [8, 16, 16],
  readBytes: (reader, length) => Array.from({ length }, () => reader.readBits(8)),
};
const KANJI_MODE: DataMode = {
  countWidths: [8, 10, 12],
  readBytes: (reader, length) => Array.from({ length }, () => readShiftJisCharacter(reader)).flat(),
};
const DATA_MODES = new Map([
  [1, NUMERIC_MODE],
  [2, ALPHANUMERIC_MODE],
  [4, BYTE_MODE],
  [8, KANJI_MODE],
]);

/** Skips a segment that adds no bytes to the message. */
function skipControlSegment(reader: BitReader, mode: number): void {
  if (mode === ECI_MODE) {
    // The leading bits 0, 10 and 110 give the designator a length of 1, 2 and 3 bytes.
    const firstByte = reader.readBits(8);
    if (firstByte >= 0x80) reader.readBits(firstByte >= 0xc0 ? 16 : 8);
  } else if (mode === STRUCTURED_APPEND_MODE) {
    reader.readBits(16);
  } else if (mode === FNC1_SECOND_MODE) {
    reader.readBits(8);
  } else if (mode !== FNC1_FIRST_MODE) {
    throw new RangeError(`mode ${mode} is unknown`);
  }
}

function readMessage(reader: BitReader, symbolVersion: number): number[] {
  const versionRangeIndex = [9, 26, Infinity].findIndex((maximum) => symbolVersion <= maximum);
  const bytes: number[] = [];
  // A message that fills the symbol has a shortened terminator, or none.
  while (reader.hasBits(MODE_BIT_COUNT)) {
    const mode = reader.readBits(MODE_BIT_COUNT);
    if (mode === TERMINATOR_MODE) break;
    const dataMode = DATA_MODES.get(mode);
    if (dataMode) {
      const length = reader.readBits(dataMode.countWidths[versionRangeIndex]);
      bytes.push(...dataMode.readBytes(reader, length));
    } else {
      skipControlSegment(reader, mode);
    }
  }
  return bytes;
}

/** The message bytes in the data codewords of a QR symbol. Null when they are malformed. */
export function parseQrBitStream(codewords: number[], symbolVersion: number): number[] | null {
  try {
    return readMessage(new BitReader(codewords), symbolVersion);
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
