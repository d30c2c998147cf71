import { intersectRects, type Rect } from '../model/geometry';
import type { QrCode, Recognition, RedactedPageText } from '../model/recognition';
import { groupConsecutive } from '../ocr/groupConsecutive';
import { redactWord, type WordPart } from './words/redactWord';

export interface PageRedactionInput {
  recognition: Recognition;
  redactionRects: Rect[];
  /** What the redactions hid when they were confirmed. `recognition` can lack it after an edit. */
  recordedHiddenTexts?: string[];
}

export interface RedactedPage {
  text: RedactedPageText;
  /** The regions to paint black: the redactions, and every QR code that one of them touches. */
  paintedRects: Rect[];
  visibleQrCodes: QrCode[];
  hiddenQrCodes: QrCode[];
  /** Each run of removed words and characters within a line, with a space between words. */
  hiddenTexts: string[];
}

function listHiddenRuns(lineParts: WordPart[]): string[] {
  return groupConsecutive(lineParts, (previous, part) => previous.isHidden === part.isHidden)
    .filter(([firstPart]) => firstPart.isHidden)
    .map((parts) => parts.map(({ box }) => box.text).join(' '));
}

export function redactPage({ recognition, redactionRects }: PageRedactionInput): RedactedPage {
  const { width, height, qrCodes } = recognition;
  // Error correction would recover a partly covered code.
  const hiddenQrCodes = qrCodes.filter(({ bounds }) =>
    redactionRects.some((rect) => intersectRects(bounds, rect)),
  );
  const paintedRects = [...redactionRects, ...hiddenQrCodes.map(({ bounds }) => bounds)];

  const partsByLine = recognition.lines.map((line) =>
    line.words.flatMap((word) => redactWord(word, line, recognition, paintedRects)),
  );
  const lines = partsByLine
    .map((parts) => ({ words: parts.filter(({ isHidden }) => !isHidden).map(({ box }) => box) }))
    .filter(({ words }) => words.length > 0);

  return {
    text: { width, height, lines } as RedactedPageText,
    paintedRects,
    visibleQrCodes: qrCodes.filter((qrCode) => !hiddenQrCodes.includes(qrCode)),
    hiddenQrCodes,
    hiddenTexts: partsByLine.flatMap(listHiddenRuns),
  };
}
