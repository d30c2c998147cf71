import path from 'node:path';
import { parseArgs } from 'node:util';
import { parsePropertyInput } from '../../src/core/extraction/parsePropertyInput';
import { AppError } from '../../src/core/model/appError';
import type { Recognition } from '../../src/core/model/recognition';
import { addDestination } from '../../src/workflows/destinations/connectDestination';
import { changeDraftState, updateDraftEdits } from '../../src/workflows/drafts/draftLifecycle';
import { addRedactions } from '../../src/workflows/redaction/addRedactions';
import type { Runtime } from '../../src/workflows/runtime';
import { loadFilingContext } from '../../src/workflows/saving/loadFilingContext';
import { planFiling } from '../../src/workflows/saving/planFiling';
import { saveDraft } from '../../src/workflows/saving/saveDraft';
import {
  parseLocaleOption,
  parseModeOption,
  parseRedactOption,
  parseSetOption,
  requireOption,
} from './commandOptions';
import { processPages, runHeadless } from './headlessRuntime';
import { importInputs } from './importInputs';
import { readRecognitionFile } from './recognitionInput';

const SAVE_OPTIONS = {
  vault: { type: 'string' },
  mode: { type: 'string', default: 'document' },
  template: { type: 'string' },
  title: { type: 'string' },
  set: { type: 'string', multiple: true },
  redact: { type: 'string', multiple: true },
  locale: { type: 'string', default: 'en-US' },
  password: { type: 'string' },
  recognition: { type: 'string' },
} as const;

/** Makes the Recognizer answer with the file's entry for the page that the queue is reading. */
async function replaceRecognizer(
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

async function applyRedaction(
  runtime: Runtime,
  draftId: string,
  { pageNumber, rect }: ReturnType<typeof parseRedactOption>,
): Promise<void> {
  const { pages } = runtime.stores.drafts.getRecord(draftId);
  if (pageNumber < 1 || pageNumber > pages.length) {
    throw new Error(`--redact PAGE_NUMBER ${pageNumber} is not between 1 and ${pages.length}`);
  }
  await addRedactions(runtime, draftId, [{ pageId: pages[pageNumber - 1].id, rect }]);
}

/** A key that the template lacks is added, as "Add property" does in Review. */
async function applyAssignments(
  runtime: Runtime,
  draftId: string,
  assignments: ReturnType<typeof parseSetOption>[],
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

export async function runSave(commandArguments: string[]): Promise<void> {
  const { values, positionals: inputPaths } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: SAVE_OPTIONS,
  });
  const vaultDirectory = path.resolve(requireOption('vault', values.vault));
  const mode = parseModeOption(values.mode);
  const assignments = (values.set ?? []).map(parseSetOption);
  const redactions = (values.redact ?? []).map(parseRedactOption);
  if (inputPaths.length === 0) throw new Error('at least one INPUT is required');

  await runHeadless(parseLocaleOption(values.locale), async (runtime) => {
    await addDestination(runtime, await runtime.services.vaultStore.verifyAccess(vaultDirectory));
    if (
      values.template !== undefined &&
      !runtime.stores.destinations.listRecords()[0].detectedSettings.isVault
    ) {
      throw new Error(`--template needs a vault, and ${vaultDirectory} has no settings directory`);
    }
    const draftId = await importInputs(runtime, inputPaths, {
      mode,
      shouldKeepGeometry: values.recognition !== undefined,
      password: values.password,
    });
    if (values.recognition !== undefined)
      await replaceRecognizer(runtime, draftId, values.recognition);
    // A rectangle refers to the finished page, whose geometry is known only after processing.
    await processPages(runtime, draftId);
    for (const redaction of redactions) await applyRedaction(runtime, draftId, redaction);

    await changeDraftState(runtime, draftId, 'reviewing');
    await updateDraftEdits(runtime, draftId, {
      title: values.title?.trim() || undefined,
      templatePath: values.template ?? null,
    });
    await applyAssignments(runtime, draftId, assignments);
    runtime.stores.drafts.getRecord(draftId).pages.forEach(({ recognition }, pageIndex) => {
      if (recognition?.hasTextFailed)
        console.error(runtime.i18n.t('errors.recognitionFailed', { pageNumber: pageIndex + 1 }));
    });

    const { filing, plan } = await saveDraft(runtime, draftId);
    const properties = plan.properties.map(({ key, value, source, isFound }) => ({
      key,
      value,
      source,
      isFound,
    }));
    console.log(
      JSON.stringify({ pdfPath: filing.attachmentPath, notePath: filing.notePath, properties }),
    );
  });
}
