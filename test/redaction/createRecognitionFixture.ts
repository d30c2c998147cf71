import { Buffer } from 'node:buffer';
import type { Rect } from '../../src/core/model/geometry';
import type { Recognition } from '../../src/core/model/recognition';
import { splitIntoWords } from '../../src/core/ocr/splitIntoWords';

export const IBAN = 'DE89370400440532013000';
export const SPACED_IBAN = 'DE89 3704 0044 0532 0130 00';
export const QR_BOUNDS: Rect = { x: 0.7, y: 0.7, width: 0.2, height: 0.2 };

export function createEpcPayload({
  payee = 'Northfield Energy',
  amount = '12.50',
  message = '',
} = {}) {
  return `BCD\n002\n1\nSCT\n\n${payee}\n${IBAN}\nEUR${amount}\n\n\n${message}`;
}

/** A square page. Line i starts at (0.1, 0.1 + 0.03 i), and each character is 0.01 × 0.02. */
export function createRecognitionFixture(lines: string[], qrPayload?: string): Recognition {
  return {
    width: 1000,
    height: 1000,
    lines: lines.map((text, index) => ({
      words: splitIntoWords(text, {
        x: 0.1,
        y: 0.1 + 0.03 * index,
        width: 0.01 * text.length,
        height: 0.02,
      }),
    })),
    qrCodes: qrPayload ? [{ bytes: [...Buffer.from(qrPayload)], bounds: QR_BOUNDS }] : [],
  };
}
