import type { LanguageModelStatus, Recognizer } from '../../services/recognizer';
import type { Runtime } from '../runtime';

const MODEL_TIMEOUT_MS = 30_000;

export type LanguageModelAvailability = LanguageModelStatus | 'disabledInApp';

export async function getLanguageModelAvailability({
  services,
  stores,
}: Runtime): Promise<LanguageModelAvailability> {
  const status = await services.recognizer
    .getLanguageModelStatus()
    .catch(() => 'unsupportedDevice' as const);
  const isDisabledInApp =
    status === 'available' && !stores.settings.getSettings().isLanguageModelEnabled;
  return isDisabledInApp ? 'disabledInApp' : status;
}

/** Resolves to null when the model is unavailable, fails or exceeds its timeout. */
export async function askLanguageModel(
  runtime: Runtime,
  sendRequest: (recognizer: Recognizer) => Promise<string | null>,
): Promise<string | null> {
  if ((await getLanguageModelAvailability(runtime)) !== 'available') return null;
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), MODEL_TIMEOUT_MS);
    void sendRequest(runtime.services.recognizer)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
