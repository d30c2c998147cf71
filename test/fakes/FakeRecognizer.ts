import type { UriAccess } from '../../dev/node/diskAccess';
import { mapPageContent, type PageContent } from '../../dev/node/mapBounds';
import { consumeImage, openImage, readRgbaPixels } from '../../dev/node/rasterImage';
import { AppError } from '../../src/core/model/appError';
import { computeOverlapRatio, UNIT_RECT, type Rect } from '../../src/core/model/geometry';
import type { QrCode } from '../../src/core/model/recognition';
import type { SkiaApi } from '../../src/core/model/skiaApi';
import type {
  LanguageModelStatus,
  RecognizedText,
  Recognizer,
} from '../../src/services/recognizer';
import { locatePage } from '../fixtures/pageMarker';

/** An Error is thrown, and a pending promise models an answer that never comes. */
type ModelAnswer = string | null | Error | Promise<string | null>;

function isVisible(bounds: Rect): boolean {
  return computeOverlapRatio(bounds, UNIT_RECT) > 0.5;
}

/** Reads the pages of `createPageFixture` by their markers. Any other image has no text. */
export class FakeRecognizer implements Recognizer {
  isTextRecognitionFailing = false;
  isQrReadingFailing = false;
  languageModelStatus: LanguageModelStatus = 'unsupportedDevice';
  readonly textRequests: { imageUri: string; languages: string[] }[] = [];
  readonly prompts: string[] = [];

  private readonly pages: PageContent[] = [];
  private readonly modelAnswers: ModelAnswer[] = [];
  private resumePromise = Promise.resolve();

  constructor(
    private readonly skia: SkiaApi,
    private readonly uriAccess: UriAccess,
  ) {}

  /** Returns the fixture id for the page's markers. */
  registerPage(content: PageContent): number {
    return this.pages.push(content) - 1;
  }

  /** Holds back every result of `recognizeText` until the returned function is called. */
  pauseRecognition(): () => void {
    let resumeRecognition = () => {};
    this.resumePromise = new Promise((resolve) => (resumeRecognition = resolve));
    return resumeRecognition;
  }

  /** Makes the model available. Each prompt takes the next answer, or null when none is left. */
  queueModelAnswers(...answers: ModelAnswer[]): void {
    this.languageModelStatus = 'available';
    this.modelAnswers.push(...answers);
  }

  async recognizeText(imageUri: string, languages: string[]): Promise<RecognizedText> {
    this.textRequests.push({ imageUri, languages });
    const { lines, uprightRotation } = await this.readPage(imageUri);
    await this.resumePromise;
    if (this.isTextRecognitionFailing) {
      throw new AppError('recognitionFailed', 'isTextRecognitionFailing is true');
    }
    return { lines, uprightRotation };
  }

  async readQrCodes(imageUri: string): Promise<QrCode[]> {
    if (this.isQrReadingFailing) {
      throw new AppError('qrReadingFailed', 'isQrReadingFailing is true');
    }
    return (await this.readPage(imageUri)).qrCodes;
  }

  async listTextLanguages(): Promise<string[]> {
    return ['en-US', 'de-DE'];
  }

  async getLanguageModelStatus(): Promise<LanguageModelStatus> {
    return this.languageModelStatus;
  }

  suggestProperties(prompt: string): Promise<string | null> {
    return this.generateText(prompt);
  }

  async generateText(prompt: string): Promise<string | null> {
    this.prompts.push(prompt);
    const answer = this.modelAnswers.shift() ?? null;
    if (answer instanceof Error) throw answer;
    return answer;
  }

  private async readPage(imageUri: string): Promise<PageContent & RecognizedText> {
    const bytes = await this.uriAccess.readUri(imageUri);
    const page = locatePage(consumeImage(openImage(this.skia, bytes), readRgbaPixels));
    if (!page) return { lines: [], qrCodes: [], uprightRotation: 0 };
    const { lines, qrCodes } = mapPageContent(this.pages[page.fixtureId], page.mapPoint);
    return {
      lines: lines
        .map(({ words }) => ({ words: words.filter(isVisible) }))
        .filter(({ words }) => words.length > 0),
      qrCodes: qrCodes.filter(({ bounds }) => isVisible(bounds)),
      uprightRotation: page.uprightRotation,
    };
  }
}
