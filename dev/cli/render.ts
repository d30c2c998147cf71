import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { composePageImage } from '../../src/core/imaging/composePageImage';
import { resolvePageGeometry, type Page } from '../../src/core/model/page';
import { createYieldIfDue } from '../../src/core/model/timeSlice';
import { removeDraft } from '../../src/workflows/drafts/draftLifecycle';
import { recognizePage } from '../../src/workflows/processing/recognizePage';
import { renderRedactedPage } from '../../src/workflows/processing/renderRedactedPage';
import type { Runtime } from '../../src/workflows/runtime';
import { parseModeOption, requireOption } from './commandOptions';
import { runHeadless } from './headlessRuntime';
import { importInputs } from './importInputs';

async function renderPage(
  { services }: Runtime,
  importedPage: Page,
): Promise<{ page: Page; png: Uint8Array }> {
  const context = { services, textLanguages: [], yieldIfDue: createYieldIfDue() };
  // Photo mode uses neither the detected geometry nor the word boxes.
  const changes = importedPage.mode === 'photo' ? {} : await recognizePage(importedPage, context);
  const page = { ...importedPage, ...changes };
  const { layers } = await renderRedactedPage(page, context);
  const image = composePageImage(services.skia, layers);
  try {
    return { page, png: image.encodeToBytes() };
  } finally {
    image.dispose();
  }
}

/** Writes `<stem>-<number>.png` with the first free number, so that no file is replaced. */
async function writeNumberedPng(stemPath: string, png: Uint8Array): Promise<string> {
  for (let fileNumber = 1; ; fileNumber++) {
    const outputPath = `${stemPath}-${fileNumber}.png`;
    try {
      await writeFile(outputPath, png, { flag: 'wx' });
      return outputPath;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
    }
  }
}

export async function runRender(commandArguments: string[]): Promise<void> {
  const { values, positionals: inputPaths } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: {
      mode: { type: 'string' },
      'keep-geometry': { type: 'boolean', default: false },
      'output-directory': { type: 'string' },
    },
  });
  const mode = parseModeOption(requireOption('mode', values.mode));
  const outputDirectory = requireOption('output-directory', values['output-directory']);
  if (inputPaths.length === 0) throw new Error('at least one INPUT is required');

  await mkdir(outputDirectory, { recursive: true });
  await runHeadless('en-US', async (runtime) => {
    // The text only decides the automatic rotation and Document mode's mask.
    if (mode === 'photo' || (mode === 'bw' && values['keep-geometry'])) {
      runtime.services.recognizer.recognizeText = async () => ({ lines: [], uprightRotation: 0 });
    }
    for (const inputPath of inputPaths) {
      const draftId = await importInputs(runtime, [inputPath], {
        mode,
        shouldKeepGeometry: values['keep-geometry'],
      });
      for (const importedPage of runtime.stores.drafts.getRecord(draftId).pages) {
        const { page, png } = await renderPage(runtime, importedPage);
        const outputPath = await writeNumberedPng(
          path.join(outputDirectory, path.parse(inputPath).name),
          png,
        );
        const corners = resolvePageGeometry(page).corners?.map(({ x, y }) => [x, y]) ?? null;
        console.log(JSON.stringify({ inputPath, outputPath, corners }));
      }
      await removeDraft(runtime, draftId);
    }
  });
}
