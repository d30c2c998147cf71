import type { CoordinateSpace } from '../../../../modules/recognizer/coordinateSpace';
import type {
  LanguageModelModule,
  NativeModelStatus,
} from '../../../../modules/recognizer/LanguageModelModule';
import type { NativeQrCodes, QrReaderModule } from '../../../../modules/recognizer/QrReaderModule';
import type {
  NativeTextLine,
  TextRecognizerModule,
} from '../../../../modules/recognizer/TextRecognizerModule';
import type { Rect } from '../../../core/model/geometry';
import type { QrCode, TextLine } from '../../../core/model/recognition';
import { splitIntoWords } from '../../../core/ocr/splitIntoWords';
import type { LanguageModelStatus, Recognizer } from '../../recognizer';
import { callNative } from '../nativeErrors';
import { findUprightRotation } from './findUprightRotation';
import { normalizeBounds } from './normalizeBounds';
import { parseQrBitStream } from './parseQrBitStream';

interface RecognizerModules {
  textRecognizer: TextRecognizerModule;
  qrReader: QrReaderModule;
  languageModel: LanguageModelModule;
}

const MODEL_STATUSES: Record<NativeModelStatus, LanguageModelStatus> = {
  available: 'available',
  deviceNotEligible: 'unsupportedDevice',
  unavailable: 'unsupportedDevice',
  appleIntelligenceNotEnabled: 'disabledInSystem',
  modelNotReady: 'notReady',
  downloadable: 'notReady',
  downloading: 'notReady',
};

/** A word without bounds gets its share of the line's, so that a redaction can still remove it. */
function convertLine(line: NativeTextLine, space: CoordinateSpace): TextLine {
  const lineRect = normalizeBounds(line.bounds, space);
  if (!lineRect) return { words: [] };
  const estimateRect = (wordIndex: number): Rect =>
    splitIntoWords(line.words.map(({ text }) => text).join(' '), lineRect)[wordIndex] ?? lineRect;
  return {
    words: line.words.map(({ text, bounds }, wordIndex) => ({
      ...(normalizeBounds(bounds, space) ?? estimateRect(wordIndex)),
      text,
    })),
  };
}

/** A code without a readable message is kept, because a redaction must still cover it whole. */
function convertQrCodes({ coordinateSpace, codes }: NativeQrCodes): QrCode[] {
  return codes.flatMap(({ bounds, bytes, bitStream }) => {
    const rect = normalizeBounds(bounds, coordinateSpace);
    const parsedBytes = bitStream && parseQrBitStream(bitStream.codewords, bitStream.symbolVersion);
    return rect ? [{ bytes: parsedBytes ?? bytes, bounds: rect }] : [];
  });
}

export function createRecognizer({
  textRecognizer,
  qrReader,
  languageModel,
}: RecognizerModules): Recognizer {
  // A refusal, a quota and an overlong prompt all mean the same to callers: no answer.
  const generateResponse = (prompt: string, keys: string[]): Promise<string | null> =>
    languageModel.generateResponse(prompt, keys).then(
      (response) => response ?? null,
      () => null,
    );

  return {
    async recognizeText(imageUri, languages) {
      const text = await callNative('recognitionFailed', () =>
        textRecognizer.recognizeText(imageUri, languages),
      );
      return {
        lines: text.lines.map((line) => convertLine(line, text.coordinateSpace)),
        uprightRotation: findUprightRotation(text),
      };
    },
    async readQrCodes(imageUri) {
      return convertQrCodes(
        await callNative('qrReadingFailed', () => qrReader.readQrCodes(imageUri)),
      );
    },
    listTextLanguages: () => callNative('recognitionFailed', () => textRecognizer.listLanguages()),
    // ML Kit rejects the status check on a phone that has no AICore.
    getLanguageModelStatus: () =>
      languageModel.getStatus().then(
        (status) => MODEL_STATUSES[status],
        () => 'unsupportedDevice',
      ),
    suggestProperties: (prompt, keys) => generateResponse(prompt, [...new Set(keys)]),
    generateText: (prompt) => generateResponse(prompt, []),
  };
}
