import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes, writeBarcode } from 'zxing-wasm/full';
import { computeBoundingRect } from '../../src/core/model/geometry';
import type { QrCode } from '../../src/core/model/recognition';
import type { RgbaPixels } from './rasterImage';

// Without wasmBinary, the library downloads its module from a CDN on first use.
const wasmBytes = readFileSync(require.resolve('zxing-wasm/full/zxing_full.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });

export async function decodeQrCodes(pixels: RgbaPixels): Promise<QrCode[]> {
  const results = await readBarcodes(pixels as ImageData, { formats: ['QRCode'] });
  return results.map(({ bytes, position: { topLeft, topRight, bottomRight, bottomLeft } }) => ({
    bytes: Array.from(bytes),
    bounds: computeBoundingRect(
      [topLeft, topRight, bottomRight, bottomLeft].map(({ x, y }) => ({
        x: x / pixels.width,
        y: y / pixels.height,
      })),
    ),
  }));
}

/** The rows of the QR code for `payload`, without a quiet zone. True is a dark module. */
export async function encodeQrModules(payload: string): Promise<boolean[][]> {
  const { symbol, error } = await writeBarcode(payload, { format: 'QRCode', options: 'ecLevel=M' });
  if (error) throw new Error(`cannot encode payload "${payload}": ${error}`);
  const { data, width, height } = symbol;
  return Array.from({ length: height }, (_, rowIndex) =>
    Array.from(data.subarray(rowIndex * width, (rowIndex + 1) * width), (value) => value === 0),
  );
}
