import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createWorker, type Line, OEM, PSM, type Worker } from 'tesseract.js';

async function startWorker(languageCodes: string[]): Promise<Worker> {
  // langPath is a single directory, but each language is installed as its own package.
  const langPath = await mkdtemp(join(tmpdir(), 'scan-notes-tessdata-'));
  try {
    for (const code of languageCodes) {
      const fileName = `${code}.traineddata.gz`;
      const dataPath = require.resolve(`@tesseract.js-data/${code}/4.0.0_best_int/${fileName}`);
      await copyFile(dataPath, join(langPath, fileName));
    }
    const worker = await createWorker(
      languageCodes,
      OEM.LSTM_ONLY,
      // Without errorHandler, a failed job also throws outside its rejected promise.
      { langPath, cacheMethod: 'none', errorHandler: () => {} },
      'debug_file /dev/null',
    );
    await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
    return worker;
  } finally {
    await rm(langPath, { recursive: true });
  }
}

/** Runs Tesseract offline, in one worker thread for each combination of languages. */
export class TesseractEngine {
  private readonly workers = new Map<string, Promise<Worker>>();

  async readLines(jpegBytes: Uint8Array, languageCodes: string[]): Promise<Line[]> {
    const workerKey = languageCodes.join('+');
    const workerPromise = this.workers.get(workerKey) ?? startWorker(languageCodes);
    this.workers.set(workerKey, workerPromise);
    const worker = await workerPromise;
    const outputFormats = { blocks: true, text: false };
    const { data } = await worker.recognize(Buffer.from(jpegBytes), {}, outputFormats);
    return (data.blocks ?? []).flatMap(({ paragraphs }) =>
      paragraphs.flatMap(({ lines }) => lines),
    );
  }

  async terminateWorkers(): Promise<void> {
    const workerPromises = [...this.workers.values()];
    this.workers.clear();
    for (const workerPromise of workerPromises) await (await workerPromise).terminate();
  }
}
