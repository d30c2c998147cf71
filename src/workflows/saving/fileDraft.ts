import { describeSender } from '../../core/extraction/history/describeSender';
import type { FilingPlan } from '../../core/filing/buildFilingPlan';
import { AppError, throwIfAborted } from '../../core/model/appError';
import type { Draft } from '../../core/model/draft';
import type { Filing } from '../../core/model/filing';
import { formatPageText } from '../../core/ocr/pageText';
import { getVaultAccess, requireDestination } from '../destinations/destinationAccess';
import { recordFiling } from '../filings/recordFiling';
import { getCurrentSuggestion, type ModelResult } from '../languageModel/requestModelSuggestion';
import type { Runtime } from '../runtime';
import { readThumbnail } from '../storage/readThumbnail';
import { buildOwnerDirectory, findOutputPath } from '../storage/storagePaths';
import { writeVaultFiles } from '../vault/writeVaultFiles';
import { loadFilingContext } from './loadFilingContext';
import { planFiling } from './planFiling';
import { renderFilingNote } from './renderFilingNote';
import { storePendingWrite } from './rollBackDraftWrite';
import type { SaveMonitor } from './saveProgress';
import { stageAttachment } from './stageAttachment';

export interface SaveOptions extends SaveMonitor {
  /** The language model's answer, if Review has received one. */
  modelResult?: ModelResult | null;
}

export interface SaveResult {
  filing: Filing;
  plan: FilingPlan;
}

/** Writes the attachment and the note of a fully processed Draft, and records the Filing. */
export async function fileDraft(
  runtime: Runtime,
  draft: Draft,
  options: SaveOptions,
): Promise<SaveResult> {
  const { fileStorage } = runtime.services;
  const destination = requireDestination(runtime, draft.destinationId);
  const context = await loadFilingContext(runtime, draft);
  const { analysis, template, templateFailure } = context;
  if (templateFailure) {
    throw new AppError(
      templateFailure.code,
      `template of Draft ${draft.id} is unreadable`,
      templateFailure.parameters,
    );
  }
  const modelSuggestion = getCurrentSuggestion(options.modelResult ?? null, analysis);
  const plan = planFiling(runtime, draft, context, modelSuggestion);
  const { byteCount, ...attachment } = await stageAttachment(runtime, draft, plan.title, options);
  const thumbnailBytes = await readThumbnail(
    fileStorage,
    findOutputPath(draft.pages[0], 'thumbnail'),
  );

  const pageCount = draft.pages.length;
  options.onProgress?.({ phase: 'writing', completedPageCount: pageCount, pageCount });
  const { attachmentPath, notePath } = await writeVaultFiles(getVaultAccess(runtime, destination), {
    fileStorage,
    destinationId: destination.id,
    writeId: draft.id,
    storePendingWrite: (pendingWrite) =>
      storePendingWrite(runtime.stores.drafts, draft.id, pendingWrite),
    signal: options.signal,
    stagingDirectory: buildOwnerDirectory('saves', draft.id),
    fileName: plan.fileName,
    noteDirectory: plan.noteDirectory,
    attachment: { ...attachment, directory: plan.pdfDirectory },
    renderNoteText: (paths) => renderFilingNote(runtime, context, plan, paths),
  });
  // The user can have edited the Draft since a cancel, and a Filing would have it removed at launch.
  throwIfAborted(options.signal);

  const filing: Filing = {
    id: draft.id,
    kind: draft.kind,
    destinationId: destination.id,
    title: plan.title,
    savedAt: new Date().toISOString(),
    documentDate: plan.documentDate,
    attachmentPath,
    attachmentByteCount: byteCount,
    notePath,
    pageCount,
    templatePath: template?.path ?? null,
    properties: plan.properties.map(({ key, type, value }) => ({ key, type, value })),
    total: plan.total,
    sender: describeSender({ ...plan, fields: analysis.fields, modelSuggestion }),
  };
  const text = analysis.document.pages.map(formatPageText).join('\n\n');
  await recordFiling(runtime, filing, { text, thumbnailBytes });
  return { filing, plan };
}
