import { Buffer } from 'node:buffer';
import { encode } from 'jpeg-js';
import type { Size } from '../../src/core/model/geometry';
import type { Bitmap, JpegImage, PageLayers } from '../../src/core/model/pageLayers';
import type { TextLine } from '../../src/core/model/recognition';
import type { PaperSize } from '../../src/core/model/settings';
import { createYieldIfDue } from '../../src/core/model/timeSlice';
import { encodePage } from '../../src/core/pdf/encodePage';
import { writePdf } from '../../src/core/pdf/writePdf';
import { redactDocument } from '../../src/core/redaction/redactDocument';

const A4_PIXEL_SIZE: Size = { width: 210, height: 297 };

export function createBitmap(
  { width, height }: Size,
  isBlack: (x: number, y: number) => boolean = () => false,
): Bitmap {
  const rowByteCount = Math.ceil(width / 8);
  const bits = new Uint8Array(rowByteCount * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (isBlack(x, y)) bits[y * rowByteCount + (x >> 3)] |= 0x80 >> (x % 8);
    }
  }
  return { width, height, bits };
}

export function createSolidJpeg({ width, height }: Size, rgb: number[]): JpegImage {
  const data = Buffer.alloc(4 * width * height, Buffer.from([...rgb, 255]));
  return { width, height, bytes: encode({ width, height, data }, 95).data };
}

/** Without layers, the page is a white A4 page in Black & White. */
export function createEncodedPage({
  colorImage = null,
  foregroundMask = colorImage ? null : createBitmap(A4_PIXEL_SIZE),
  lines = [],
}: Partial<PageLayers> & { lines?: TextLine[] } = {}): Promise<Uint8Array> {
  const recognition = { ...A4_PIXEL_SIZE, lines, qrCodes: [] };
  const [text] = redactDocument([{ recognition, redactionRects: [] }]).pages;
  return encodePage({ colorImage, foregroundMask }, text, createYieldIfDue());
}

/** A real PDF from the app's own writer. */
export async function createScannedPdf(
  encodedPages: (Uint8Array | Promise<Uint8Array>)[],
  { title = 'Scan', paperSize = 'auto' }: { title?: string; paperSize?: PaperSize } = {},
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  await writePdf({
    title,
    paperSize,
    createdAt: new Date('2025-03-04T10:20:30Z'),
    pageCount: encodedPages.length,
    readPage: async (pageIndex) => encodedPages[pageIndex],
    write: async (bytes) => void chunks.push(bytes),
  });
  return Buffer.concat(chunks);
}
