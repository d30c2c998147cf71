import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createWorker, type Line, OEM, PSM, type Word, type Worker } from 'tesseract.js';

/** Receipts and invoices stay below this. Pages of prose exceed it, and need no second pass. */
const MAX_SPARSE_WORD_COUNT = 300;
/** Out of 100. Without layout analysis, Tesseract also reads pictures as words. */
const MIN_SECOND_PASS_CONFIDENCE = 70;

async function startWorker(languageCodes: string[]): Promise<Worker> {
  // langPath is a single directory, but each language is installed as its own package.
  const langPath = await mkdtemp(join(tmpdir(), 'scan-notes-tessdata-'));
  try {
    for (const code of languageCodes) {
      const fileName = `${code}.traineddata.gz`;
      const dataPath = require.resolve(`@tesseract.js-data/${code}/4.0.0_best_int/${fileName}`);
      await copyFile(dataPath, join(langPath, fileName));
    }
    return await createWorker(
      languageCodes,
      OEM.LSTM_ONLY,
      // Without errorHandler, a failed job also throws outside its rejected promise.
      { langPath, cacheMethod: 'none', errorHandler: () => {} },
      'debug_file /dev/null',
    );
  } finally {
    await rm(langPath, { recursive: true });
  }
}

async function runPass(worker: Worker, jpegBytes: Uint8Array, mode: PSM): Promise<Line[]> {
  const options = { rotateAuto: false, tessedit_pageseg_mode: mode };
  const outputFormats = { blocks: true, text: false };
  const { data } = await worker.recognize(Buffer.from(jpegBytes), options, outputFormats);
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .map((line) => ({ ...line, words: line.words.filter(({ text }) => text.trim()) }));
}

function areOverlapping({ bbox: first }: Word, { bbox: second }: Word): boolean {
  return (
    first.x0 < second.x1 && second.x0 < first.x1 && first.y0 < second.y1 && second.y0 < first.y1
  );
}

/** Layout analysis drops narrow columns of amounts, so a pass without it adds the missing words. */
async function readPage(worker: Worker, jpegBytes: Uint8Array): Promise<Line[]> {
  const lines = await runPass(worker, jpegBytes, PSM.AUTO);
  const knownWords = lines.flatMap(({ words }) => words);
  if (knownWords.length > MAX_SPARSE_WORD_COUNT) return lines;

  const isMissing = (word: Word): boolean =>
    word.confidence >= MIN_SECOND_PASS_CONFIDENCE &&
    !knownWords.some((knownWord) => areOverlapping(word, knownWord));
  const blockLines = await runPass(worker, jpegBytes, PSM.SINGLE_BLOCK);
  return [
    ...lines,
    ...blockLines.map((line) => ({ ...line, words: line.words.filter(isMissing) })),
  ];
}

/** Runs Tesseract offline, in one worker thread for each combination of languages. */
export class TesseractEngine {
  private readonly workers = new Map<string, Promise<Worker>>();

  async readLines(jpegBytes: Uint8Array, languageCodes: string[]): Promise<Line[]> {
    const workerKey = languageCodes.join('+');
    const workerPromise = this.workers.get(workerKey) ?? startWorker(languageCodes);
    this.workers.set(workerKey, workerPromise);
    return readPage(await workerPromise, jpegBytes);
  }

  async terminateWorkers(): Promise<void> {
    const workerPromises = [...this.workers.values()];
    this.workers.clear();
    for (const workerPromise of workerPromises) await (await workerPromise).terminate();
  }
}
