import { parsePropertyInput } from '../../src/core/extraction/parsePropertyInput';
import { AppError } from '../../src/core/model/appError';
import type { Recognition } from '../../src/core/model/recognition';
import { updateDraftEdits } from '../../src/workflows/drafts/draftLifecycle';
import { addRedactions } from '../../src/workflows/redaction/addRedactions';
import type { Runtime } from '../../src/workflows/runtime';
import { loadFilingContext } from '../../src/workflows/saving/loadFilingContext';
import { planFiling } from '../../src/workflows/saving/planFiling';
import type { RedactOption, SetOption } from './commandOptions';
import { readRecognitionFile } from './recognitionInput';

/** Makes the Recognizer answer with the file's entry for the page that the queue is reading. */
export async function replaceRecognizer(
  runtime: Runtime,
  draftId: string,
  recognitionPath: string,
): Promise<void> {
  const recognitions = await readRecognitionFile(recognitionPath);
  const { pages } = runtime.stores.drafts.getRecord(draftId);
  if (recognitions.length !== pages.length) {
    throw new Error(
      `--recognition has ${recognitions.length} pages, but the inputs have ${pages.length}`,
    );
  }
  const getActiveRecognition = (): Recognition =>
    recognitions[
      pages.findIndex(({ id }) => id === runtime.pageQueue.state.getState().activePageId)
    ];
  runtime.services.recognizer = {
    ...runtime.services.recognizer,
    recognizeText: async () => ({ lines: getActiveRecognition().lines, uprightRotation: 0 }),
    readQrCodes: async () => getActiveRecognition().qrCodes,
  };
}

export async function applyRedaction(
  runtime: Runtime,
  draftId: string,
  { pageNumber, rect }: RedactOption,
): Promise<void> {
  const { pages } = runtime.stores.drafts.getRecord(draftId);
  if (pageNumber < 1 || pageNumber > pages.length) {
    throw new Error(`--redact PAGE_NUMBER ${pageNumber} is not between 1 and ${pages.length}`);
  }
  await addRedactions(runtime, draftId, [{ pageId: pages[pageNumber - 1].id, rect }]);
}

/** A key that the template lacks is added, as "Add property" does in Review. */
export async function applyAssignments(
  runtime: Runtime,
  draftId: string,
  assignments: SetOption[],
): Promise<void> {
  await updateDraftEdits(runtime, draftId, {
    addedKeys: [...new Set(assignments.map(({ key }) => key))],
  });
  const draft = runtime.stores.drafts.getRecord(draftId);
  const { definitions } = planFiling(runtime, draft, await loadFilingContext(runtime, draft), null);
  for (const { key, valueText } of assignments) {
    const type = definitions.find((definition) => definition.key === key)?.type;
    if (!type) throw new Error(`--set KEY "${key}" is not a usable property name`);
    const parsedInput = parsePropertyInput(type, valueText, runtime);
    if (!parsedInput) {
      throw new AppError('invalidPropertyValue', `value of ${key} is not a ${type}`, {
        key,
        value: valueText,
      });
    }
    await updateDraftEdits(runtime, draftId, { properties: { [key]: parsedInput.value } });
  }
}
