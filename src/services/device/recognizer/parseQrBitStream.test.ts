import fc from 'fast-check';
import { parseQrBitStream } from './parseQrBitStream';

const PROPERTY_OPTIONS = { seed: 18004, numRuns: 300 };
const ALPHANUMERIC = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ $%*+-./:';

const parseHex = (hex: string) => [...Buffer.from(hex, 'hex')];
const encodeAscii = (text: string) => [...Buffer.from(text, 'ascii')];
const formatBits = (value: number, width: number) => value.toString(2).padStart(width, '0');
const packBits = (bits: string) =>
  (bits.match(/.{1,8}/g) ?? []).map((byteBits) => parseInt(byteBits.padEnd(8, '0'), 2));
const createTextArbitrary = (characters: string) =>
  fc.string({ unit: fc.constantFrom(...characters), maxLength: 40 });

const numericSegment = createTextArbitrary('0123456789').map((text) => ({
  mode: '0001',
  countWidths: [10, 12, 14],
  bytes: encodeAscii(text),
  bits: text.replace(/.{1,3}/g, (digits) => formatBits(Number(digits), digits.length * 3 + 1)),
}));
const alphanumericSegment = createTextArbitrary(ALPHANUMERIC).map((text) => ({
  mode: '0010',
  countWidths: [9, 11, 13],
  bytes: encodeAscii(text),
  bits: text.replace(/.{1,2}/g, (pair) => {
    const [first, second] = [...pair].map((character) => ALPHANUMERIC.indexOf(character));
    return pair.length === 2 ? formatBits(first * 45 + second, 11) : formatBits(first, 6);
  }),
}));
const byteSegment = fc.array(fc.nat(255), { maxLength: 40 }).map((bytes) => ({
  mode: '0100',
  countWidths: [8, 16, 16],
  bytes,
  bits: bytes.map((byte) => formatBits(byte, 8)).join(''),
}));

const LETTER_A_SEGMENT = '0100' + '00000001' + '01000001';

test.each([
  ['byte', '40b48656c6c6f20776f726c640ec11ec', 'Hello world'],
  ['numeric', '10200c566180ec11ec11ec11ec11ec11', '01234567'],
  ['alphanumeric', '205b0b78d172dc4d4340ec11ec11ec11', 'HELLO WORLD'],
])('decodes the published %s mode example', (_mode, hex, expectedText) => {
  expect(parseQrBitStream(parseHex(hex), 1)).toEqual(encodeAscii(expectedText));
});

test('decodes kanji mode to Shift JIS bytes', () => {
  const bits = '1000' + '00000010' + '0110110011111' + '1101010101010';

  expect(parseQrBitStream(packBits(bits), 1)).toEqual([0x93, 0x5f, 0xe4, 0xaa]);
});

test.each([
  ['a 1-byte ECI', '0111' + '00011010'],
  ['a 2-byte ECI', '0111' + '10000011' + '10000011'],
  ['a 3-byte ECI', '0111' + '11000001' + '10000110' + '10100000'],
  ['a structured append', '0011' + '0000' + '0001' + '01000001'],
  ['a first-position FNC1', '0101'],
  ['a second-position FNC1', '1001' + '00100101'],
])('skips %s header', (_name, header) => {
  expect(parseQrBitStream(packBits(header + LETTER_A_SEGMENT), 1)).toEqual(encodeAscii('A'));
});

test.each([
  ['a segment is longer than the codewords', '0100' + '00000101' + '01000001'],
  ['a mode is unknown', '1111' + LETTER_A_SEGMENT],
  ['a numeric group exceeds 999', '0001' + '0000000011' + '1111101000'],
])('returns null when %s', (_name, bits) => {
  expect(parseQrBitStream(packBits(bits), 1)).toBeNull();
});

test('concatenates any sequence of segments in any symbol version', () => {
  const segmentList = fc.array(fc.oneof(numericSegment, alphanumericSegment, byteSegment));
  fc.assert(
    fc.property(segmentList, fc.integer({ min: 1, max: 40 }), (segments, symbolVersion) => {
      const widthIndex = Number(symbolVersion >= 10) + Number(symbolVersion >= 27);
      const segmentBits = segments.map(
        ({ mode, countWidths, bytes, bits }) =>
          mode + formatBits(bytes.length, countWidths[widthIndex]) + bits,
      );
      const codewords = [...packBits(segmentBits.join('') + '0000'), 0xec, 0x11];

      expect(parseQrBitStream(codewords, symbolVersion)).toEqual(
        segments.flatMap(({ bytes }) => bytes),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns null or values in 0..255 for arbitrary codewords', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(255), { size: 'large' }), (codewords) => {
      const bytes = parseQrBitStream(codewords, 1) ?? [];

      expect([...Uint8Array.from(bytes)]).toEqual(bytes);
    }),
    PROPERTY_OPTIONS,
  );
});
