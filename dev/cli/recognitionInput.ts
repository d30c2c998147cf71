import { readFile } from 'node:fs/promises';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { z } from 'zod';
import { readPayloadEncoding } from '../../src/core/extraction/paymentCode/payloadEncoding';
import type { Rect } from '../../src/core/model/geometry';
import type { Recognition } from '../../src/core/model/recognition';
import { arrangeInReadingOrder } from '../../src/core/ocr/readingOrder';
import { splitIntoWords } from '../../src/core/ocr/splitIntoWords';

/** The format gives a code no position, so it gets the bottom right corner of its page. */
const QR_CODE_BOUNDS: Rect = { x: 0.99, y: 0.99, width: 0.01, height: 0.01 };

const qrPayloadSchema = z.string().transform((payload, context) => {
  const encoding = readPayloadEncoding(payload);
  if (encoding === 'utf-8') return [...Buffer.from(payload)];
  try {
    return [...createSinglebyteEncoder(encoding)(payload)];
  } catch {
    context.addIssue(`payload has a character outside its declared character set ${encoding}`);
    return z.NEVER;
  }
});

const pagesSchema = z.array(
  z.object({
    width: z.number().positive(),
    height: z.number().positive(),
    lines: z.array(
      z.object({
        text: z.string(),
        x: z.number(),
        y: z.number(),
        width: z.number(),
        height: z.number(),
      }),
    ),
    qrPayloads: z.array(qrPayloadSchema).nullish(),
  }),
);

/** Converts the command line's `pages` format to what OCR and QR reading would have produced. */
export function parseRecognitionPages(json: unknown): Recognition[] {
  const result = pagesSchema.safeParse(json);
  if (!result.success) throw new Error(`pages is invalid:\n${z.prettifyError(result.error)}`);
  return result.data.map(({ width, height, lines, qrPayloads }) => ({
    width,
    height,
    lines: arrangeInReadingOrder(
      lines.map(({ text, ...bounds }) => ({ words: splitIntoWords(text, bounds) })),
      { width, height },
    ),
    qrCodes: (qrPayloads ?? []).map((bytes) => ({ bytes, bounds: QR_CODE_BOUNDS })),
  }));
}

export async function readRecognitionFile(filePath: string): Promise<Recognition[]> {
  try {
    return parseRecognitionPages(JSON.parse(new TextDecoder().decode(await readFile(filePath))));
  } catch (error) {
    const message = `--recognition "${filePath}" is not a UTF-8 JSON file of pages`;
    throw new Error(`${message}: ${(error as Error).message}`, { cause: error });
  }
}
