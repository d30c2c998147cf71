import type { Rotation } from '../core/model/geometry';
import type { QrCode, TextLine } from '../core/model/recognition';

export interface RecognizedText {
  /** In the engine's order, which need not be the reading order. */
  lines: TextLine[];
  /** The clockwise rotation of the image that would make most of its text upright. */
  uprightRotation: Rotation;
}

export type LanguageModelStatus =
  'available' | 'unsupportedDevice' | 'disabledInSystem' | 'notReady';

/** On-device text recognition, QR reading and the system's language model. */
export interface Recognizer {
  /** `languages` are tags from `listTextLanguages`; empty selects the engine's default. */
  recognizeText(imageUri: string, languages: string[]): Promise<RecognizedText>;
  readQrCodes(imageUri: string): Promise<QrCode[]>;
  /** The BCP 47 tags that `recognizeText` supports on this device. */
  listTextLanguages(): Promise<string[]>;
  getLanguageModelStatus(): Promise<LanguageModelStatus>;
  /** The model's unvalidated answer, meant to be a JSON object with `keys`. Null without one. */
  suggestProperties(prompt: string, keys: string[]): Promise<string | null>;
  /** The model's unvalidated free-text answer. Null without one. */
  generateText(prompt: string): Promise<string | null>;
}
