/** The character sets 1 to 8 of EPC069-12, by their names in the WHATWG Encoding Standard. */
const EPC_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'iso-8859-2',
  'iso-8859-4',
  'iso-8859-5',
  'iso-8859-7',
  'iso-8859-10',
  'iso-8859-15',
];

const EPC_HEADER_PATTERN = /^BCD\s+00[12]\s+([1-8])\s/;

/** The encoding that a payload declares in its ASCII header. A Swiss QR-bill is always UTF-8. */
export function readPayloadEncoding(payloadStart: string): string {
  const characterSet = EPC_HEADER_PATTERN.exec(payloadStart)?.[1] ?? '1';
  return EPC_ENCODINGS[Number(characterSet) - 1];
}
