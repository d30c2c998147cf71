import { SAMPLE_DIRECTORIES } from '../../../dev/samples/sampleDirectories';
import { scanPage } from '../../../test/drafts/draftActions';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { listSavedPaths } from '../../../test/support/savedFiles';
import {
  launchRuntime,
  reviewAndSaveDraft,
  startTestRuntime,
} from '../../../test/support/startTestRuntime';
import { waitUntil } from '../../../test/support/waitUntil';
import { requireDestination } from '../destinations/destinationAccess';
import { updateDraftEdits } from '../drafts/draftLifecycle';
import type { Runtime } from '../runtime';
import { saveDraft } from './saveDraft';

const FAULT_SWITCHES = ['isAccessLost', 'isReadOnly', 'isDiskFull'] as const;

async function prepareSave() {
  const { services, runtime } = await startTestRuntime();
  const draftId = await scanPage(services, runtime);
  await updateDraftEdits(runtime, draftId, {
    fileName: 'Bill',
    pdfDirectory: 'Bills',
    templatePath: 'Templates/Bill.md',
  });
  services.vaultStore.calls.length = 0;
  return { services, runtime, draftId };
}

/** 1 to the count of VaultStore calls in a successful save. */
async function listCallNumbers() {
  const { services, runtime, draftId } = await prepareSave();
  await reviewAndSaveDraft(runtime, draftId);
  return services.vaultStore.calls.map((_, index) => index + 1);
}

function expectOneFiling(services: FakeServices) {
  expect(listSavedPaths(services)).toEqual(['Bills/Bill.pdf', 'Inbox/Bill.md']);
  for (const [path, text] of Object.entries(SAMPLE_DIRECTORIES['Personal vault'])) {
    expect(services.vaultStore.readText(path)).toBe(text);
  }
}

/** Cancels the save during that VaultStore call, which stays pending until `resumeCall`. */
async function cancelDuringCall(callNumber: number) {
  const { services, runtime, draftId } = await prepareSave();
  const controller = new AbortController();
  let resumeCall = () => {};
  services.vaultStore.beforeCall = async () => {
    if (services.vaultStore.calls.length !== callNumber) return;
    controller.abort();
    await new Promise<void>((resolve) => (resumeCall = resolve));
  };
  await expect(
    reviewAndSaveDraft(runtime, draftId, { signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  return { services, runtime, draftId, resumeCall };
}

/** Adds a second Destination whose bookmark the VaultStore refuses. */
function addUnreachableDestination(runtime: Runtime, id: string) {
  const destination = requireDestination(runtime, null);
  return runtime.stores.destinations.putRecord({ ...destination, id, bookmark: 'revoked' });
}

describe('saveDraft under faults', () => {
  it.each(FAULT_SWITCHES)(
    'gives one PDF and one note on retry after %s at each VaultStore call',
    async (faultSwitch) => {
      for (const callNumber of await listCallNumbers()) {
        const { services, runtime, draftId } = await prepareSave();
        const { vaultStore } = services;
        vaultStore.beforeCall = () => {
          if (vaultStore.calls.length === callNumber) vaultStore[faultSwitch] = true;
        };

        await reviewAndSaveDraft(runtime, draftId).catch(() => {
          vaultStore[faultSwitch] = false;
          return saveDraft(runtime, draftId);
        });

        expectOneFiling(services);
      }
    },
  );

  it('gives one PDF and one note on retry after a kill at each VaultStore call', async () => {
    for (const callNumber of await listCallNumbers()) {
      const { services, runtime, draftId } = await prepareSave();
      await new Promise<void>((notifyKilled) => {
        services.vaultStore.afterCall = () =>
          services.vaultStore.calls.length === callNumber
            ? new Promise(() => notifyKilled())
            : undefined;
        void reviewAndSaveDraft(runtime, draftId);
      });

      await saveDraft(await launchRuntime(services), draftId);

      expectOneFiling(services);
    }
  });

  it('gives one PDF and one note on retry after the Filing could not be stored', async () => {
    const { services, runtime, draftId } = await prepareSave();
    services.recordStorage.isWriteRefused = (key) => key.startsWith('filing/');
    await expect(reviewAndSaveDraft(runtime, draftId)).rejects.toThrow();
    services.recordStorage.isWriteRefused = () => false;

    await saveDraft(runtime, draftId);

    expectOneFiling(services);
  });

  it('keeps the files and removes the Draft after a kill that follows the Filing', async () => {
    const { services, runtime, draftId } = await prepareSave();
    const { records } = services.recordStorage;
    let draftJson = '';
    runtime.stores.filings.state.subscribe(() => (draftJson = records.get(`draft/${draftId}`)!));
    await reviewAndSaveDraft(runtime, draftId);
    records.set(`draft/${draftId}`, draftJson);

    const nextRuntime = await launchRuntime(services);

    expect(nextRuntime.stores.drafts.listRecords()).toEqual([]);
    expectOneFiling(services);
  });

  it('fails with diskFull and writes nothing when private storage is full', async () => {
    const { services, runtime, draftId } = await prepareSave();
    services.vaultStore.beforeCall = () => void (services.fileStorage.isDiskFull = true);

    await expect(reviewAndSaveDraft(runtime, draftId)).rejects.toThrow();

    expect(runtime.stores.drafts.getRecord(draftId)).toMatchObject({
      state: 'failed',
      failure: { code: 'diskFull' },
    });
    expect(listSavedPaths(services)).toEqual([]);
  });

  it('leaves no file and no Filing when the Filing cannot be stored', async () => {
    const { services, runtime, draftId } = await prepareSave();
    services.recordStorage.isWriteRefused = (key) => key.startsWith('filing/');
    jest.spyOn(services.recordStorage, 'removeItem').mockResolvedValue();

    await expect(reviewAndSaveDraft(runtime, draftId)).rejects.toThrow();

    expect(listSavedPaths(services)).toEqual([]);
    expect(runtime.stores.filings.listRecords()).toEqual([]);
  });

  it('saves into another Destination while that of a failed save is unreachable', async () => {
    const { services, runtime, draftId } = await prepareSave();
    await addUnreachableDestination(runtime, 'previous');
    await runtime.stores.drafts.updateRecord(draftId, (draft) => ({
      ...draft,
      pendingWrite: { destinationId: 'previous', directories: ['Bills'], files: [] },
    }));

    await reviewAndSaveDraft(runtime, draftId);

    expectOneFiling(services);
  });

  it('marks no other Destination as lost when its own is removed during the save', async () => {
    const { services, runtime, draftId } = await prepareSave();
    const { id } = requireDestination(runtime, null);
    await addUnreachableDestination(runtime, 'other');
    services.vaultStore.beforeCall = () => runtime.stores.destinations.removeRecord(id);
    services.vaultStore.isAccessLost = true;

    await expect(reviewAndSaveDraft(runtime, draftId)).rejects.toThrow();

    expect(runtime.stores.destinations.getRecord('other').isAccessLost).toBe(false);
  });
});

describe('saveDraft cancelled during a VaultStore call that hangs', () => {
  let lastCallNumber = 0;
  beforeAll(async () => (lastCallNumber = (await listCallNumbers()).length));

  it('returns the Draft to reviewing before the call ends', async () => {
    const { runtime, draftId } = await cancelDuringCall(1);

    expect(runtime.stores.drafts.getRecord(draftId).state).toBe('reviewing');
  });

  it('removes both files once the last rename has ended', async () => {
    const { services, runtime, draftId, resumeCall } = await cancelDuringCall(lastCallNumber);

    resumeCall();
    await waitUntil(() => runtime.stores.drafts.getRecord(draftId).pendingWrite === null);

    expect(listSavedPaths(services)).toEqual([]);
    expect(runtime.stores.filings.listRecords()).toEqual([]);
  });

  it('gives one PDF and one note on a retry that starts before the call ends', async () => {
    const { services, runtime, draftId, resumeCall } = await cancelDuringCall(lastCallNumber);

    const retry = saveDraft(runtime, draftId);
    setTimeout(resumeCall);
    await retry;

    expectOneFiling(services);
  });
});
