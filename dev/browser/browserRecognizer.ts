import { AppError } from '../../src/core/model/appError';
import type { Recognizer } from '../../src/services/recognizer';
import { MODEL_ANSWERS_KEY } from '../protocol';
import { FLOWCHART_SOURCE } from '../samples/documents/flowchart';
import { SAMPLES } from '../samples/sampleCatalog';
import { bindServerMethod } from './serverClient';
import { applySwitchDelay, readSwitch } from './switches';

async function applyRecognitionSwitch(): Promise<void> {
  await applySwitchDelay('recognition');
  if (readSwitch('recognition') === 'failing') {
    throw new AppError('recognitionFailed', 'recognition is failing');
  }
}

/** An answer that a test has queued takes precedence over `sampleAnswer`. */
async function dequeueModelAnswer(sampleAnswer: string | null): Promise<string | null> {
  if (readSwitch('model') !== 'available') return null;
  await applySwitchDelay('modelAnswer');
  const queue: (string | null)[] = JSON.parse(localStorage.getItem(MODEL_ANSWERS_KEY) ?? '[]');
  localStorage.setItem(MODEL_ANSWERS_KEY, JSON.stringify(queue.slice(1)));
  return queue.length > 0 ? queue[0] : sampleAnswer;
}

export const browserRecognizer: Recognizer = {
  recognizeText: bindServerMethod('recognizer', 'recognizeText', applyRecognitionSwitch),
  readQrCodes: bindServerMethod('recognizer', 'readQrCodes'),
  listTextLanguages: bindServerMethod('recognizer', 'listTextLanguages'),
  getLanguageModelStatus: async () => readSwitch('model'),
  suggestProperties(prompt) {
    const suggestions = Object.values(SAMPLES).map((sample) => sample.suggestion);
    const suggestion = suggestions.find(({ title }) => prompt.includes(title));
    return dequeueModelAnswer(suggestion ? JSON.stringify(suggestion) : null);
  },
  generateText: () => dequeueModelAnswer(`\`\`\`mermaid\n${FLOWCHART_SOURCE}\n\`\`\``),
};
