import type { PageMode } from '../../src/core/model/page';
import type { InputFile } from '../../src/services/inputFile';
import { addDestination } from '../../src/workflows/destinations/connectDestination';
import { changeDraftState, startDraft } from '../../src/workflows/drafts/draftLifecycle';
import { importPages } from '../../src/workflows/importing/importPages';
import { createRuntime, type Runtime } from '../../src/workflows/runtime';
import type { SaveOptions } from '../../src/workflows/saving/fileDraft';
import { saveDraft } from '../../src/workflows/saving/saveDraft';
import { startRuntime } from '../../src/workflows/startRuntime';
import { SAMPLE_DIRECTORIES } from '../../dev/samples/sampleDirectories';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

const runtimesByServices = new WeakMap<FakeServices, Runtime>();

/** Stops the page queue of the previous launch on `services`, as ending its process would. */
export function stopRuntime(services: FakeServices) {
  runtimesByServices.get(services)?.pageQueue.setAppActive(false);
}

/** Launches the workflows without screens. A second call with the same `services` is a restart. */
export async function launchRuntime(services: FakeServices, locale = 'en-GB') {
  stopRuntime(services);
  const runtime = createRuntime(services, locale);
  runtimesByServices.set(services, runtime);
  const { backgroundWork } = await startRuntime(runtime);
  await backgroundWork;
  return runtime;
}

/** A first launch, after the user has chosen a directory that holds `vaultFiles`. */
export async function startTestRuntime(
  vaultFiles: Record<string, string> = SAMPLE_DIRECTORIES['Personal vault'],
) {
  const services = await createFakeServices();
  services.vaultStore.addFiles(vaultFiles);
  const runtime = await launchRuntime(services);
  await addDestination(
    runtime,
    await services.vaultStore.verifyAccess(services.vaultStore.bookmark),
  );
  return { services, runtime };
}

/** Resolves to the id of a new Draft with `files` as the document scanner's pages. */
export async function createScannedDraft(
  runtime: Runtime,
  files: InputFile[],
  mode: PageMode = 'photo',
) {
  const draftId = await startDraft(runtime);
  await importPages(runtime, { draftId, files, mode, isCropped: true });
  return draftId;
}

export async function reviewAndSaveDraft(runtime: Runtime, draftId: string, options?: SaveOptions) {
  await changeDraftState(runtime, draftId, 'reviewing');
  return saveDraft(runtime, draftId, options);
}
