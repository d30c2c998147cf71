import { intersectRects, type Rect } from '../model/geometry';
import type { QrCode, Recognition, RedactedPageText } from '../model/recognition';
import { redactWord } from './redactWord';

export interface PageRedactionInput {
  recognition: Recognition;
  redactionRects: Rect[];
}

export interface RedactedPage {
  text: RedactedPageText;
  /** The regions to paint black: the redactions, and every QR code that one of them touches. */
  paintedRects: Rect[];
  visibleQrCodes: QrCode[];
  /** The removed characters of each affected word. They must never be stored or shown. */
  hiddenTexts: string[];
}

export function redactPage({ recognition, redactionRects }: PageRedactionInput): RedactedPage {
  const { width, height, qrCodes } = recognition;
  // Error correction would recover a partly covered code.
  const touchedQrCodes = qrCodes.filter(({ bounds }) =>
    redactionRects.some((rect) => intersectRects(bounds, rect)),
  );
  const paintedRects = [...redactionRects, ...touchedQrCodes.map(({ bounds }) => bounds)];

  const redactedLines = recognition.lines.map(({ words }) =>
    words.map((word) => redactWord(word, paintedRects)),
  );
  const lines = redactedLines
    .map((words) => ({ words: words.flatMap(({ visibleFragments }) => visibleFragments) }))
    .filter(({ words }) => words.length > 0);

  return {
    text: { width, height, lines } as RedactedPageText,
    paintedRects,
    visibleQrCodes: qrCodes.filter((qrCode) => !touchedQrCodes.includes(qrCode)),
    hiddenTexts: redactedLines
      .flat()
      .map(({ hiddenText }) => hiddenText)
      .filter(Boolean),
  };
}
