import { Buffer } from 'node:buffer';

const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = Buffer.from([0xff, 0xd9]);

function isJpegTruncated(file: Buffer): boolean {
  // The header segments are skipped, because an EXIF thumbnail has its own end marker.
  let offset = 2;
  while (offset + 4 <= file.length && file[offset + 1] !== JPEG_START_OF_SCAN) {
    const isMarker = file[offset] === 0xff && file[offset + 1] !== 0xff;
    offset += isMarker ? 2 + file.readUInt16BE(offset + 2) : 1;
  }
  return !file.includes(JPEG_END_OF_IMAGE, offset);
}

/** Skia decodes a truncated JPEG, PNG or WebP without an error, and leaves the rest blank. */
export function isImageTruncated(bytes: Uint8Array): boolean {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (file.length < 8) return true;
  const signature = file.toString('latin1', 0, 4);
  if (signature.startsWith('\xff\xd8')) return isJpegTruncated(file);
  if (signature === '\x89PNG') return !file.includes('IEND');
  return signature === 'RIFF' && file.readUInt32LE(4) + 8 > file.length;
}
