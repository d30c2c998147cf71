import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes, type ReadResult, writeBarcode } from 'zxing-wasm/full';
import { computeBoundingRect, intersectRects, type Rect } from '../../src/core/model/geometry';
import type { QrCode } from '../../src/core/model/recognition';
import type { RgbaPixels } from './rasterImage';

// Without wasmBinary, the library downloads its module from a CDN on first use.
const wasmBytes = readFileSync(require.resolve('zxing-wasm/full/zxing_full.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });

const MAX_ASPECT_RATIO = 1.5;

function computePixelBounds({ position }: ReadResult): Rect {
  const { topLeft, topRight, bottomRight, bottomLeft } = position;
  return computeBoundingRect([topLeft, topRight, bottomRight, bottomLeft]);
}

/** ZXing reports a damaged code several times, and also slivers that are no code. */
function isAdditionalCode(result: ReadResult, knownResults: ReadResult[]): boolean {
  const bounds = computePixelBounds(result);
  const { width, height } = bounds;
  return (
    Math.max(width, height) < MAX_ASPECT_RATIO * Math.min(width, height) &&
    !knownResults.some((known) => intersectRects(computePixelBounds(known), bounds))
  );
}

/** Includes the codes that are located but cannot be decoded, as ML Kit does. */
export async function decodeQrCodes(pixels: RgbaPixels): Promise<QrCode[]> {
  const readResults = (returnErrors: boolean): Promise<ReadResult[]> =>
    readBarcodes(pixels as ImageData, { formats: ['QRCode'], returnErrors });
  const results = await readResults(false);
  for (const result of await readResults(true)) {
    if (isAdditionalCode(result, results)) results.push(result);
  }
  return results.map((result) => {
    const { x, y, width, height } = computePixelBounds(result);
    return {
      bytes: result.isValid ? Array.from(result.bytes) : [],
      bounds: {
        x: x / pixels.width,
        y: y / pixels.height,
        width: width / pixels.width,
        height: height / pixels.height,
      },
    };
  });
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
