import {
  DIAGRAM_ID,
  DIAGRAM_SOURCE,
  startDiagramTest,
} from '../../../test/diagram/startDiagramTest';
import { convertDiagramPhoto } from './convertDiagramPhoto';

const LABEL_SOURCE = 'flowchart TD\n  A[Pay]';
const INVALID_SOURCE = 'flowchart TD\n  A[Pay] --> B[Ship';

async function convertWithAnswers(...answers: (string | null)[]) {
  const { services, runtime, getDraft } = await startDiagramTest();
  services.recognizer.queueModelAnswers(...answers);
  await convertDiagramPhoto(runtime, DIAGRAM_ID);
  return { draft: getDraft(), prompts: services.recognizer.prompts };
}

describe('convertDiagramPhoto', () => {
  it('sends the labels with their positions to the model once', async () => {
    const { prompts } = await convertWithAnswers(DIAGRAM_SOURCE);

    expect(prompts).toEqual([expect.stringMatching(/\nA\[Pay\] x=\d+ y=\d+$/)]);
  });

  it("repeats the request with the parser's error and the invalid line", async () => {
    const { prompts } = await convertWithAnswers(INVALID_SOURCE, DIAGRAM_SOURCE);

    expect(prompts[1]).toMatch(/no closing `\]`.*\n {2}A\[Pay\] --> B\[Ship\n/);
  });

  it('stores a valid second answer', async () => {
    const { draft } = await convertWithAnswers(INVALID_SOURCE, DIAGRAM_SOURCE);

    expect(draft).toMatchObject({ diagramSource: DIAGRAM_SOURCE, conversionOutcome: 'converted' });
  });

  it('stores an invalid second answer without a third request', async () => {
    const { draft } = await convertWithAnswers(INVALID_SOURCE, INVALID_SOURCE, DIAGRAM_SOURCE);

    expect(draft.diagramSource).toBe(INVALID_SOURCE);
  });

  it('stores the labels when the model gives no answer', async () => {
    const { draft } = await convertWithAnswers(null);

    expect(draft).toMatchObject({ diagramSource: LABEL_SOURCE, conversionOutcome: 'noAnswer' });
  });

  it('stores the labels of a sideways photo on a device without a model', async () => {
    const { runtime, getDraft } = await startDiagramTest({}, { lines: ['Pay now'], rotation: 270 });

    await convertDiagramPhoto(runtime, DIAGRAM_ID);

    expect(getDraft().diagramSource).toBe('flowchart TD\n  A[Pay now]');
  });

  it('keeps the labels and drops the answer after a cancel', async () => {
    const { services, runtime, getDraft } = await startDiagramTest();
    const controller = new AbortController();
    services.recognizer.languageModelStatus = 'available';
    services.recognizer.generateText = async () => {
      controller.abort();
      return DIAGRAM_SOURCE;
    };

    const conversion = convertDiagramPhoto(runtime, DIAGRAM_ID, { signal: controller.signal });

    await expect(conversion).rejects.toMatchObject({ code: 'cancelled' });
    expect(getDraft().diagramSource).toBe(LABEL_SOURCE);
  });

  it.each([
    ['noText', false],
    ['recognitionFailed', true],
  ])('keeps a written source with the outcome %s', async (conversionOutcome, isFailing) => {
    const { services, runtime, getDraft } = await startDiagramTest(
      { diagramSource: DIAGRAM_SOURCE },
      {},
    );
    services.recognizer.isTextRecognitionFailing = isFailing;

    await convertDiagramPhoto(runtime, DIAGRAM_ID);

    expect(getDraft()).toMatchObject({ diagramSource: DIAGRAM_SOURCE, conversionOutcome });
  });
});
