/** Big-endian. A negative value is written in two's complement. */
export function encodeUint16(...values: number[]): number[] {
  return values.flatMap((value) => [(value >> 8) & 0xff, value & 0xff]);
}

/** Big-endian. */
export function encodeUint32(...values: number[]): number[] {
  return values.flatMap((value) => encodeUint16(value >>> 16, value));
}

/** Copies in blocks. pdf-lib's own functions copy byte by byte, which is slow without a JIT. */
export function concatenateBytes(parts: ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
