import type { CoordinateSpace } from '../../../../modules/recognizer/coordinateSpace';
import type { LanguageModelModule } from '../../../../modules/recognizer/LanguageModelModule';
import type { NativeQrCode } from '../../../../modules/recognizer/QrReaderModule';
import type { NativeTextLine } from '../../../../modules/recognizer/TextRecognizerModule';
import { createModuleStub, rejectWithCode } from '../../../../test/native/moduleStub';
import { createRecognizer } from './createRecognizer';

const VISION_SPACE: CoordinateSpace = { width: 1, height: 1, origin: 'bottomLeft' };
const ML_KIT_SPACE: CoordinateSpace = { width: 800, height: 1600, origin: 'topLeft' };
const VISION_BOUNDS = { minX: 0.125, minY: 0.625, maxX: 0.625, maxY: 0.75 };
const ML_KIT_BOUNDS = { minX: 100, minY: 400, maxX: 500, maxY: 600 };
const EMPTY_BOUNDS = { minX: 0, minY: 0, maxX: 0, maxY: 0 };
const EXPECTED_RECT = { x: 0.125, y: 0.25, width: 0.5, height: 0.125 };

function createRecognizerWith(modules: Partial<Parameters<typeof createRecognizer>[0]>) {
  return createRecognizer(createModuleStub(modules));
}

function createLine(text: string, angle = 0, bounds = VISION_BOUNDS): NativeTextLine {
  return { angle, bounds, words: [{ text, bounds }] };
}

function recognizeLines(coordinateSpace: CoordinateSpace, ...lines: NativeTextLine[]) {
  return createRecognizerWith({
    textRecognizer: createModuleStub({ recognizeText: async () => ({ coordinateSpace, lines }) }),
  }).recognizeText('file:///page.jpg', []);
}

function readCode(coordinateSpace: CoordinateSpace, code: NativeQrCode) {
  const qrReader = { readQrCodes: async () => ({ coordinateSpace, codes: [code] }) };
  return createRecognizerWith({ qrReader }).readQrCodes('file:///page.jpg');
}

function createModelRecognizer(methods: Partial<LanguageModelModule>) {
  return createRecognizerWith({ languageModel: createModuleStub(methods) });
}

describe('recognizeText', () => {
  it.each([
    ['Vision', VISION_SPACE, VISION_BOUNDS],
    ['ML Kit', ML_KIT_SPACE, ML_KIT_BOUNDS],
  ])('converts %s bounds to 0..1 with a top-left origin', async (_engine, space, bounds) => {
    const { lines } = await recognizeLines(space, createLine('Total', 0, bounds));

    expect(lines).toEqual([{ words: [{ text: 'Total', ...EXPECTED_RECT }] }]);
  });

  it('clips bounds that exceed the image', async () => {
    const bounds = { minX: -100, minY: 1400, maxX: 200, maxY: 1800 };

    const { lines } = await recognizeLines(ML_KIT_SPACE, createLine('Total', 0, bounds));

    expect(lines[0].words[0]).toMatchObject({ x: 0, y: 0.875, width: 0.25, height: 0.125 });
  });

  it('estimates empty word bounds from the line bounds', async () => {
    const words = ['No.', '4711'].map((text) => ({ text, bounds: EMPTY_BOUNDS }));

    const { lines } = await recognizeLines(VISION_SPACE, {
      angle: 0,
      bounds: VISION_BOUNDS,
      words,
    });

    expect(lines[0].words[1]).toEqual({ ...EXPECTED_RECT, text: '4711', x: 0.375, width: 0.25 });
  });

  it('passes languages to the native module', async () => {
    const recognizeText = jest.fn(async () => ({ coordinateSpace: VISION_SPACE, lines: [] }));
    const recognizer = createRecognizerWith({
      textRecognizer: createModuleStub({ recognizeText }),
    });

    await recognizer.recognizeText('file:///page.jpg', ['de-DE', 'ja-JP']);

    expect(recognizeText).toHaveBeenCalledWith('file:///page.jpg', ['de-DE', 'ja-JP']);
  });

  it('rejects with recognitionFailed when the engine fails', async () => {
    const recognizer = createRecognizerWith({
      textRecognizer: createModuleStub({ recognizeText: rejectWithCode('ERR_UNEXPECTED') }),
    });

    await expect(recognizer.recognizeText('file:///page.jpg', [])).rejects.toMatchObject({
      code: 'recognitionFailed',
    });
  });
});

describe('uprightRotation', () => {
  it.each([
    [3, 0],
    [88, 270],
    [-92, 90],
    [179, 180],
    [-179, 180],
  ])('maps the clockwise ML Kit angle %d to %d', async (angle, expectedRotation) => {
    const text = await recognizeLines(ML_KIT_SPACE, createLine('Invoice', angle));

    expect(text.uprightRotation).toBe(expectedRotation);
  });

  it.each([
    [0, 0],
    [90, 90],
    [-90, 270],
    [180, 180],
  ])('maps the counterclockwise Vision angle %d to %d', async (angle, expectedRotation) => {
    const text = await recognizeLines(VISION_SPACE, createLine('Invoice', angle));

    expect(text.uprightRotation).toBe(expectedRotation);
  });

  it('is 0 when most lines but fewer than half of the characters are sideways', async () => {
    const lines = [createLine('Electricity'), createLine('A1', 90), createLine('B2', 90)];

    expect((await recognizeLines(ML_KIT_SPACE, ...lines)).uprightRotation).toBe(0);
  });

  it('is 0 for Japanese text that runs from top to bottom', async () => {
    expect((await recognizeLines(ML_KIT_SPACE, createLine('請求書です', 90))).uprightRotation).toBe(
      0,
    );
  });

  it('is 0 without lines', async () => {
    expect((await recognizeLines(VISION_SPACE)).uprightRotation).toBe(0);
  });
});

describe('readQrCodes', () => {
  it('returns the message bytes of ML Kit unchanged', async () => {
    const codes = await readCode(ML_KIT_SPACE, { bounds: ML_KIT_BOUNDS, bytes: [0x4d, 0xfc] });

    expect(codes).toEqual([{ bytes: [0x4d, 0xfc], bounds: EXPECTED_RECT }]);
  });

  it('prefers the ISO 8859-1 bytes of a Vision bit stream to its UTF-8 text', async () => {
    const bitStream = { codewords: [0x40, 0x24, 0xdf, 0xc0], symbolVersion: 1 };

    const codes = await readCode(VISION_SPACE, {
      bounds: VISION_BOUNDS,
      bytes: [0x4d, 0xc3, 0xbc],
      bitStream,
    });

    expect(codes).toEqual([{ bytes: [0x4d, 0xfc], bounds: EXPECTED_RECT }]);
  });

  it('keeps the bounds of a code with a malformed bit stream', async () => {
    const bitStream = { codewords: [0xff], symbolVersion: 1 };

    const codes = await readCode(VISION_SPACE, { bounds: VISION_BOUNDS, bytes: [], bitStream });

    expect(codes).toEqual([{ bytes: [], bounds: EXPECTED_RECT }]);
  });

  it('rejects with qrReadingFailed when the engine fails', async () => {
    const recognizer = createRecognizerWith({
      qrReader: { readQrCodes: rejectWithCode('ERR_UNEXPECTED') },
    });

    await expect(recognizer.readQrCodes('file:///page.jpg')).rejects.toMatchObject({
      code: 'qrReadingFailed',
    });
  });
});

describe('language model', () => {
  it.each([
    ['available', 'available'],
    ['deviceNotEligible', 'unsupportedDevice'],
    ['appleIntelligenceNotEnabled', 'disabledInSystem'],
    ['downloadable', 'notReady'],
  ] as const)('maps the native status %s to %s', async (nativeStatus, expectedStatus) => {
    const recognizer = createModelRecognizer({ getStatus: async () => nativeStatus });

    expect(await recognizer.getLanguageModelStatus()).toBe(expectedStatus);
  });

  it('reports unsupportedDevice when getStatus rejects', async () => {
    const recognizer = createModelRecognizer({ getStatus: rejectWithCode('ERR_UNEXPECTED') });

    expect(await recognizer.getLanguageModelStatus()).toBe('unsupportedDevice');
  });

  it('removes duplicate keys', async () => {
    const recognizer = createModelRecognizer({
      generateResponse: async (_prompt, keys) => keys.join(),
    });

    expect(await recognizer.suggestProperties('prompt', ['date', 'title', 'date'])).toBe(
      'date,title',
    );
  });

  it('resolves to null when generateResponse rejects', async () => {
    const recognizer = createModelRecognizer({
      generateResponse: rejectWithCode('ERR_UNEXPECTED'),
    });

    expect(await recognizer.generateText('prompt')).toBeNull();
  });
});
