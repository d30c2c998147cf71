import { SAMPLE_DIRECTORIES } from '../../../dev/samples/sampleDirectories';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { createPageFixture } from '../../../test/fixtures/createPageFixture';
import { listSavedPaths } from '../../../test/support/savedFiles';
import {
  createScannedDraft,
  launchRuntime,
  reviewAndSaveDraft,
  startTestRuntime,
} from '../../../test/support/startTestRuntime';
import { updateDraftEdits } from '../drafts/draftLifecycle';
import { saveDraft } from './saveDraft';

const FAULT_SWITCHES = ['isAccessLost', 'isReadOnly', 'isDiskFull'] as const;

async function prepareSave() {
  const { services, runtime } = await startTestRuntime();
  const draftId = await createScannedDraft(runtime, [createPageFixture(services)]);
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
});
