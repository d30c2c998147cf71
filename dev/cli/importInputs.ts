import { closeSync, openSync, readSync, statSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { IDENTITY_GEOMETRY, type PageMode } from '../../src/core/model/page';
import { describeFailure } from '../../src/i18n/describeFailure';
import type { InputFile } from '../../src/services/inputFile';
import { startDraft } from '../../src/workflows/drafts/draftLifecycle';
import { updatePage } from '../../src/workflows/drafts/updatePage';
import { importPages } from '../../src/workflows/importing/importPages';
import type { Runtime } from '../../src/workflows/runtime';

interface ImportOptions {
  mode: PageMode;
  shouldKeepGeometry: boolean;
  password?: string;
}

const PDF_SIGNATURE = '%PDF-';

function hasPdfSignature(inputPath: string): boolean {
  const header = Buffer.alloc(PDF_SIGNATURE.length);
  const descriptor = openSync(inputPath, 'r');
  try {
    readSync(descriptor, header);
  } finally {
    closeSync(descriptor);
  }
  return header.toString() === PDF_SIGNATURE;
}

function describeInputFile(inputPath: string): InputFile {
  const stats = statSync(inputPath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`INPUT "${inputPath}" is not a file`);
  return {
    uri: pathToFileURL(inputPath).href,
    name: path.basename(inputPath),
    mimeType: hasPdfSignature(inputPath) ? 'application/pdf' : null,
    byteCount: stats.size,
  };
}

/** Imports the files into a new Draft and resolves to its id. Rejects if any page is left out. */
export async function importInputs(
  runtime: Runtime,
  inputPaths: string[],
  { mode, shouldKeepGeometry, password }: ImportOptions,
): Promise<string> {
  const draftId = await startDraft(runtime);
  const { failures } = await importPages(runtime, {
    draftId,
    files: inputPaths.map(describeInputFile),
    mode,
    requestPassword: async ({ isRetry }) => (isRetry ? null : (password ?? null)),
  });
  if (failures.length > 0) {
    throw new Error(failures.map((failure) => describeFailure(runtime.i18n.t, failure)).join('\n'));
  }
  if (shouldKeepGeometry) {
    for (const { id } of runtime.stores.drafts.getRecord(draftId).pages) {
      await updatePage(runtime, draftId, id, () => ({ detectedGeometry: IDENTITY_GEOMETRY }));
    }
  }
  return draftId;
}
