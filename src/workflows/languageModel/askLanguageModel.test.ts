import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { askLanguageModel } from './askLanguageModel';

async function askWithAnswer(answer: string | Error | Promise<string>) {
  const { services, runtime } = await startTestRuntime();
  services.recognizer.queueModelAnswers(answer);
  jest.useFakeTimers();
  const answerPromise = askLanguageModel(runtime, (recognizer) =>
    recognizer.generateText('prompt'),
  );
  await jest.runAllTimersAsync();
  return answerPromise;
}

afterEach(() => jest.useRealTimers());

describe('askLanguageModel', () => {
  it('resolves to the answer of the model', async () => {
    expect(await askWithAnswer('answer')).toBe('answer');
  });

  it('resolves to null when the model rejects', async () => {
    expect(await askWithAnswer(new Error('model failed'))).toBeNull();
  });

  it('resolves to null after the timeout', async () => {
    expect(await askWithAnswer(new Promise(() => undefined))).toBeNull();
  });
});
