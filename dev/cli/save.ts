import path from 'node:path';
import { parseArgs } from 'node:util';
import { addDestination } from '../../src/workflows/destinations/connectDestination';
import { changeDraftState, updateDraftEdits } from '../../src/workflows/drafts/draftLifecycle';
import type { Runtime } from '../../src/workflows/runtime';
import { saveDraft } from '../../src/workflows/saving/saveDraft';
import { applyAssignments, applyRedaction, replaceRecognizer } from './applySaveOptions';
import {
  parseLocaleOption,
  parseModeOption,
  parseRedactOption,
  parseSetOption,
  requireOption,
} from './commandOptions';
import { processPages, runHeadless } from './headlessRuntime';
import { importInputs } from './importInputs';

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

function printRecognitionFailures({ stores, i18n }: Runtime, draftId: string): void {
  for (const [pageIndex, { recognition }] of stores.drafts.getRecord(draftId).pages.entries()) {
    if (recognition?.hasTextFailed) {
      console.error(i18n.t('errors.recognitionFailed', { pageNumber: pageIndex + 1 }));
    }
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
    const [{ detectedSettings }] = runtime.stores.destinations.listRecords();
    if (values.template !== undefined && !detectedSettings.isVault) {
      throw new Error(`--template needs a vault, and ${vaultDirectory} has no settings directory`);
    }
    const draftId = await importInputs(runtime, inputPaths, {
      mode,
      shouldKeepGeometry: values.recognition !== undefined,
      password: values.password,
    });
    if (values.recognition !== undefined) {
      await replaceRecognizer(runtime, draftId, values.recognition);
    }
    // A rectangle refers to the finished page, whose geometry is known only after processing.
    await processPages(runtime, draftId);
    for (const redaction of redactions) await applyRedaction(runtime, draftId, redaction);

    await changeDraftState(runtime, draftId, 'reviewing');
    await updateDraftEdits(runtime, draftId, {
      title: values.title?.trim() || undefined,
      templatePath: values.template ?? null,
    });
    await applyAssignments(runtime, draftId, assignments);
    printRecognitionFailures(runtime, draftId);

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
