import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createRuntime, type Runtime } from '../../src/workflows/runtime';
import { startRuntime } from '../../src/workflows/startRuntime';
import { waitForPages } from '../../src/workflows/saving/waitForPages';
import { createNodeServices } from '../node/createNodeServices';

const PAUSE_HOLDER_ID = 'commandLine';

/**
 * Runs `operation` on the app's workflows, with private storage that is removed afterwards. The page
 * queue is paused until `processPages`, so that no page is rendered before its edits are in place.
 */
export async function runHeadless(
  locale: string,
  operation: (runtime: Runtime) => Promise<void>,
): Promise<void> {
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'scan-notes-'));
  const services = await createNodeServices({ storageDirectory });
  try {
    const runtime = createRuntime({ ...services }, locale);
    runtime.pageQueue.pauseProcessing(PAUSE_HOLDER_ID);
    const { backgroundWork } = await startRuntime(runtime);
    await backgroundWork;
    await operation(runtime);
  } finally {
    await services.recognizer.terminateWorkers();
    await rm(storageDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}

export function processPages(runtime: Runtime, draftId: string): Promise<void> {
  runtime.pageQueue.resumeProcessing(PAUSE_HOLDER_ID);
  return waitForPages(runtime, draftId);
}
