import type { Line, Word } from 'tesseract.js';
import { invertRotation, type Rotation, type Size } from '../../src/core/model/geometry';
import type { TextLine } from '../../src/core/model/recognition';
import type { SkiaApi } from '../../src/core/model/skiaApi';
import type { RecognizedText, Recognizer } from '../../src/services/recognizer';
import { diskUriAccess } from './diskAccess';
import { mapLines, ROTATION_MAPPINGS } from './mapBounds';
import { consumeImage, openImage, readRgbaPixels, transcodeImage } from './rasterImage';
import { TesseractEngine } from './TesseractEngine';
import { decodeQrCodes } from './zxing';

const TESSERACT_CODE_BY_TAG: Record<string, string> = { 'en-US': 'eng', 'de-DE': 'deu' };
const LANGUAGE_TAGS = Object.keys(TESSERACT_CODE_BY_TAG);

// Tesseract's word confidence runs from 0 to 100.
const MIN_SHORT_WORD_CONFIDENCE = 40;
const MIN_RELIABLE_CONFIDENCE = 75;
/** A result with this share of reliable characters is accepted without trying other rotations. */
const MIN_UPRIGHT_RELIABLE_RATIO = 0.4;
/** Another rotation has to read this many characters reliably, and twice as many as the best. */
const MIN_ROTATED_RELIABLE_COUNT = 6;

export interface NodeRecognizer extends Recognizer {
  /** Stops the worker threads, which otherwise keep the process alive. */
  terminateWorkers(): Promise<void>;
}

interface RotationResult extends RecognizedText {
  reliableCharacterCount: number;
  isAccepted: boolean;
}

function isShortWord({ text }: Word): boolean {
  return text.replace(/[^\p{L}\p{N}]/gu, '').length < 3;
}

/** Specks, rules and QR modules come out as short words of low confidence. */
function isNoise(word: Word): boolean {
  return isShortWord(word) && word.confidence < MIN_SHORT_WORD_CONFIDENCE;
}

/** Tesseract also reads text that runs downwards, which must not count as upright. */
function isReliable({ confidence, bbox }: Word): boolean {
  return confidence >= MIN_RELIABLE_CONFIDENCE && bbox.x1 - bbox.x0 > bbox.y1 - bbox.y0;
}

function countCharacters(words: Word[]): number {
  return words.reduce((count, word) => count + word.text.length, 0);
}

function convertLine(line: Line, { width, height }: Size): TextLine {
  const words = line.words.filter((word) => !isNoise(word));
  return {
    words: words.map(({ text, bbox }) => ({
      text: text.replace(/\s/g, ''),
      x: bbox.x0 / width,
      y: bbox.y0 / height,
      width: (bbox.x1 - bbox.x0) / width,
      height: (bbox.y1 - bbox.y0) / height,
    })),
  };
}

function selectLanguageCodes(languages: string[]): string[] {
  const tags = LANGUAGE_TAGS.filter((tag) => languages.includes(tag));
  return (tags.length > 0 ? tags : LANGUAGE_TAGS).map((tag) => TESSERACT_CODE_BY_TAG[tag]);
}

/** Tesseract and ZXing, with no language model. */
export function createNodeRecognizer(skia: SkiaApi): NodeRecognizer {
  const engine = new TesseractEngine();

  async function recognizeAtRotation(
    bytes: Uint8Array,
    rotation: Rotation,
    languages: string[],
  ): Promise<RotationResult> {
    const rotatedBytes = rotation === 0 ? bytes : transcodeImage(skia, bytes, { rotation });
    const size = consumeImage(openImage(skia, rotatedBytes), (image) => image.getImageInfo());
    const engineLines = await engine.readLines(rotatedBytes, selectLanguageCodes(languages));
    const lines = engineLines
      .map((line) => convertLine(line, size))
      .filter(({ words }) => words.length > 0);
    const words = engineLines.flatMap((line) => line.words).filter((word) => !isShortWord(word));
    const reliableCharacterCount = countCharacters(words.filter(isReliable));
    return {
      lines: mapLines(lines, ROTATION_MAPPINGS[invertRotation(rotation)]),
      uprightRotation: rotation,
      reliableCharacterCount,
      isAccepted: reliableCharacterCount > MIN_UPRIGHT_RELIABLE_RATIO * countCharacters(words),
    };
  }

  return {
    async recognizeText(imageUri, languages) {
      const bytes = await diskUriAccess.readUri(imageUri);
      let bestResult = await recognizeAtRotation(bytes, 0, languages);
      for (const rotation of [90, 270, 180] as const) {
        if (bestResult.isAccepted) break;
        const result = await recognizeAtRotation(bytes, rotation, languages);
        const requiredCount = Math.max(
          MIN_ROTATED_RELIABLE_COUNT,
          2 * bestResult.reliableCharacterCount,
        );
        if (result.reliableCharacterCount >= requiredCount) bestResult = result;
      }
      return { lines: bestResult.lines, uprightRotation: bestResult.uprightRotation };
    },
    async readQrCodes(imageUri) {
      const bytes = await diskUriAccess.readUri(imageUri);
      return decodeQrCodes(consumeImage(openImage(skia, bytes), readRgbaPixels));
    },
    listTextLanguages: async () => LANGUAGE_TAGS,
    getLanguageModelStatus: async () => 'unsupportedDevice',
    suggestProperties: async () => null,
    generateText: async () => null,
    terminateWorkers: () => engine.terminateWorkers(),
  };
}
