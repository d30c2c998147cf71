import { setTimeout } from 'node:timers/promises';
import {
  DIAGRAM_ID,
  DIAGRAM_SOURCE,
  startDiagramTest,
} from '../../../test/diagram/startDiagramTest';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { launchRuntime } from '../../../test/support/startTestRuntime';
import type { DiagramDraft } from '../../core/model/diagramDraft';
import { waitForState } from '../../store/waitForState';
import { discardDiagramDraft } from './discardDiagramDraft';
import { saveDiagram } from './saveDiagram';

const NEW_NOTE_PATH = 'Inbox/2025-03-04 Orders.md';
const EXISTING_NOTE_PATH = 'Projects/Web shop.md';
const PHOTO_PATH = 'Attachments/2025/2025-03-04 Orders.jpg';
const CODE_BLOCK = `\`\`\`mermaid\n${DIAGRAM_SOURCE}\n\`\`\`\n`;
const NOTE_TEXT = `${CODE_BLOCK}\n![[2025-03-04 Orders.jpg]]\n`;
const APPEND = { destinationNotePath: EXISTING_NOTE_PATH };
/** Longer than a cancel waits for a pending call. */
const SLOW_CALL_DURATION_MS = 700;

function prepareSave(changes: Partial<DiagramDraft> = {}) {
  return startDiagramTest({ title: 'Orders', diagramSource: DIAGRAM_SOURCE, ...changes });
}

/** Every path in the vault, with the text of each note. */
function readVault({ vaultStore }: FakeServices) {
  return vaultStore
    .listPaths()
    .map((path) => [path, path.endsWith('.md') && vaultStore.readText(path)]);
}

/** Cancels a save whose call of `method` does not return. The result lets that call return. */
async function cancelPendingSave(
  { services, runtime }: Awaited<ReturnType<typeof prepareSave>>,
  method: string,
) {
  const controller = new AbortController();
  let finishCall = () => {};
  services.vaultStore.afterCall = (call) => {
    if (call.method !== method || controller.signal.aborted) return undefined;
    controller.abort();
    return new Promise<void>((resolve) => (finishCall = resolve));
  };
  await expect(
    saveDiagram(runtime, DIAGRAM_ID, { signal: controller.signal }),
  ).rejects.toMatchObject({
    code: 'cancelled',
  });
  return finishCall;
}

describe('saveDiagram', () => {
  it('writes a new note with the fenced source and the embedded photo', async () => {
    const { services, runtime } = await prepareSave();

    await saveDiagram(runtime, DIAGRAM_ID);

    expect(services.vaultStore.readText(NEW_NOTE_PATH)).toBe(NOTE_TEXT);
    expect(services.vaultStore.listFilePaths()).toContain(PHOTO_PATH);
  });

  it('writes no photo when isPhotoEmbedded is false', async () => {
    const { services, runtime } = await prepareSave({ isPhotoEmbedded: false });

    await saveDiagram(runtime, DIAGRAM_ID);

    expect(services.vaultStore.readText(NEW_NOTE_PATH)).toBe(CODE_BLOCK);
    expect(services.vaultStore.listFilePaths()).not.toContain(PHOTO_PATH);
  });

  it('appends a section with the title after the existing text', async () => {
    const { services, runtime } = await prepareSave(APPEND);
    const existingText = services.vaultStore.readText(EXISTING_NOTE_PATH);

    await saveDiagram(runtime, DIAGRAM_ID);

    expect(services.vaultStore.readText(EXISTING_NOTE_PATH)).toBe(
      `${existingText}\n## Orders\n\n${NOTE_TEXT}`,
    );
  });

  it('writes a new note when the picked one belongs to a removed Destination', async () => {
    const { runtime } = await prepareSave({ ...APPEND, destinationId: 'removed' });

    expect(await saveDiagram(runtime, DIAGRAM_ID)).toMatchObject({ notePath: NEW_NOTE_PATH });
  });

  it('replaces the DiagramDraft and its files with a Filing', async () => {
    const { services, runtime } = await prepareSave();

    await saveDiagram(runtime, DIAGRAM_ID);

    expect(runtime.stores.filings.listRecords()).toMatchObject([
      { kind: 'diagram', title: 'Orders' },
    ]);
    expect(runtime.stores.diagramDrafts.listRecords()).toEqual([]);
    expect(await services.fileStorage.listDirectory('diagrams')).toEqual([]);
  });

  it('rejects a second call during the save', async () => {
    const { runtime } = await prepareSave();

    const results = await Promise.allSettled([
      saveDiagram(runtime, DIAGRAM_ID),
      saveDiagram(runtime, DIAGRAM_ID),
    ]);

    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'cancelled' } }]);
  });

  it('leaves the vault unchanged and stores the Failure when the picked note is missing', async () => {
    const { services, runtime, getDraft } = await prepareSave({ destinationNotePath: 'Gone.md' });
    const initialVault = readVault(services);

    await expect(saveDiagram(runtime, DIAGRAM_ID)).rejects.toThrow();

    expect(readVault(services)).toEqual(initialVault);
    expect(getDraft()).toMatchObject({ isSaving: false, failure: { code: 'fileMissing' } });
  });

  it('stores no Failure after a cancel', async () => {
    const context = await prepareSave();

    await cancelPendingSave(context, 'copyIntoVault');

    expect(context.getDraft()).toMatchObject({ isSaving: false, failure: null });
  });

  it('removes a note whose rename returns after the cancel', async () => {
    const context = await prepareSave({ isPhotoEmbedded: false });
    const initialVault = readVault(context.services);
    const finishCall = await cancelPendingSave(context, 'renameFile');

    finishCall();

    await waitForState(
      context.runtime.stores.diagramDrafts.state,
      () => !context.getDraft().pendingWrite,
    );
    expect(readVault(context.services)).toEqual(initialVault);
  });

  it('resolves to the Filing when a slow append is cancelled after it has started', async () => {
    const { services, runtime } = await prepareSave(APPEND);
    const controller = new AbortController();
    services.vaultStore.beforeCall = async ({ method }) => {
      if (method !== 'appendToFile') return;
      controller.abort();
      await setTimeout(SLOW_CALL_DURATION_MS);
    };

    const filing = await saveDiagram(runtime, DIAGRAM_ID, { signal: controller.signal });

    expect(filing).toMatchObject({ notePath: EXISTING_NOTE_PATH });
  });

  it('keeps the photo of an appended section when the DiagramDraft is discarded', async () => {
    const { services, runtime } = await prepareSave(APPEND);
    services.recordStorage.isWriteRefused = (key) => key.startsWith('filing/');
    await expect(saveDiagram(runtime, DIAGRAM_ID)).rejects.toThrow();

    await discardDiagramDraft(runtime, DIAGRAM_ID);

    expect(services.vaultStore.listFilePaths()).toContain(PHOTO_PATH);
  });
});

describe('an unfinished saveDiagram', () => {
  const RENAME_CASES = [
    ['a new note', 'renameFile', {}],
    ['an existing note', 'renameFile', APPEND],
  ] as const;

  async function readExpectedVault(changes: Partial<DiagramDraft>) {
    const { services, runtime } = await prepareSave(changes);
    await saveDiagram(runtime, DIAGRAM_ID);
    return readVault(services);
  }

  it.each(RENAME_CASES)(
    'into %s is saved once by a retry while a cancelled %s is pending',
    async (_target, method, changes) => {
      const context = await prepareSave(changes);
      const finishCall = await cancelPendingSave(context, method);

      const retry = saveDiagram(context.runtime, DIAGRAM_ID);
      finishCall();
      await retry;

      expect(readVault(context.services)).toEqual(await readExpectedVault(changes));
    },
  );

  it.each([
    ...RENAME_CASES,
    ['an existing note', 'appendToFile', APPEND],
    ['an existing note without the photo', 'appendToFile', { ...APPEND, isPhotoEmbedded: false }],
  ] as const)(
    'into %s is saved once after a kill that follows %s',
    async (_target, method, changes) => {
      const { services, runtime } = await prepareSave(changes);
      await new Promise<void>((notifyKilled) => {
        services.vaultStore.afterCall = (call) =>
          call.method === method ? new Promise(() => notifyKilled()) : undefined;
        void saveDiagram(runtime, DIAGRAM_ID);
      });
      services.vaultStore.afterCall = () => undefined;

      const nextRuntime = await launchRuntime(services);
      // The launch itself finishes a save whose text was appended.
      if (method !== 'appendToFile') await saveDiagram(nextRuntime, DIAGRAM_ID);

      expect(readVault(services)).toEqual(await readExpectedVault(changes));
      expect(nextRuntime.stores.filings.listRecords()).toHaveLength(1);
      expect(nextRuntime.stores.diagramDrafts.listRecords()).toEqual([]);
    },
  );
});
