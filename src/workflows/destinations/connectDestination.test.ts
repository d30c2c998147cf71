import { startMultiDirectoryRuntime } from '../../../test/destinations/startMultiDirectoryRuntime';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { startDraft } from '../drafts/draftLifecycle';
import { addDestination, chooseDestination, reconnectDestination } from './connectDestination';
import { markAccessLost, resolveDestination } from './destinationAccess';
import { removeDestination } from './removeDestination';
import { updateOverrides } from './updateOverrides';

describe('chooseDestination', () => {
  it('activates the picked directory', async () => {
    const { runtime, chooseDirectory } = await startMultiDirectoryRuntime();
    await chooseDirectory('Home');

    await chooseDirectory('Work');

    expect(resolveDestination(runtime, null)?.displayName).toBe('Work');
  });

  it('binds a Draft without a Destination to the first picked directory', async () => {
    const { runtime, chooseDirectory } = await startMultiDirectoryRuntime();
    const draftId = await startDraft(runtime);

    const homeId = await chooseDirectory('Home');
    await chooseDirectory('Work');

    expect(runtime.stores.drafts.getRecord(draftId).destinationId).toBe(homeId);
  });

  it('resolves to null when the picker is cancelled', async () => {
    const { runtime } = await startMultiDirectoryRuntime();

    expect(await chooseDestination(runtime)).toBeNull();
  });

  it('activates the existing Destination of a directory that is picked again', async () => {
    const { chooseDirectory, listDestinationNames } = await startMultiDirectoryRuntime();
    const homeId = await chooseDirectory('Home');
    await chooseDirectory('Work');

    expect(await chooseDirectory('Home')).toBe(homeId);
    expect(listDestinationNames()).toEqual(['Home', 'Work']);
  });

  it('keeps the grant of a directory that is picked again', async () => {
    const { vaultStore, chooseDirectory } = await startMultiDirectoryRuntime();
    await chooseDirectory('Home');

    await chooseDirectory('Home');

    expect([...vaultStore.grantedNames]).toEqual(['Home']);
  });

  it('releases the grant of a directory that cannot be read', async () => {
    const { vaultStore, chooseDirectory } = await startMultiDirectoryRuntime();
    vaultStore.unreadableName = 'Home';

    await expect(chooseDirectory('Home')).rejects.toMatchObject({ code: 'accessLost' });

    expect([...vaultStore.grantedNames]).toEqual([]);
  });

  it('gives a removed directory the id that its Filings refer to', async () => {
    const { runtime, chooseDirectory } = await startMultiDirectoryRuntime();
    const homeId = await chooseDirectory('Home');
    await removeDestination(runtime, homeId);

    expect(await chooseDirectory('Home')).toBe(homeId);
  });

  it('does not replace a Destination that was reconnected away from the directory', async () => {
    const { runtime, vaultStore, chooseDirectory, listDestinationNames } =
      await startMultiDirectoryRuntime();
    const destinationId = await chooseDirectory('Home');
    vaultStore.pickedName = 'Work';
    await reconnectDestination(runtime, destinationId);

    await chooseDirectory('Home');

    expect(listDestinationNames()).toEqual(['Work', 'Home']);
  });
});

describe('addDestination', () => {
  it('replaces the lost bookmark of the same directory', async () => {
    const { runtime, vaultStore, chooseDirectory } = await startMultiDirectoryRuntime();
    const id = await chooseDirectory('Home');
    vaultStore.grantedNames.clear();

    await addDestination(runtime, { bookmark: 'new', directoryId: 'Home', displayName: 'Home' });

    expect(runtime.stores.destinations.listRecords()).toMatchObject([{ id, bookmark: 'new' }]);
  });
});

describe('reconnectDestination', () => {
  it('restores access under the id that Drafts and Filings refer to', async () => {
    const { runtime, vaultStore, chooseDirectory } = await startMultiDirectoryRuntime();
    const id = await chooseDirectory('Home');
    await markAccessLost(runtime, id);
    vaultStore.pickedName = 'Moved';

    await reconnectDestination(runtime, id);

    expect(runtime.stores.destinations.listRecords()).toMatchObject([
      { id, displayName: 'Moved', isAccessLost: false },
    ]);
  });

  it('keeps the overrides', async () => {
    const { runtime, chooseDirectory } = await startMultiDirectoryRuntime();
    const id = await chooseDirectory('Home');
    await updateOverrides(runtime, id, { noteDirectory: 'Scans' });

    await reconnectDestination(runtime, id);

    expect(runtime.stores.destinations.getRecord(id).overrides).toEqual({ noteDirectory: 'Scans' });
  });

  it('drops the overrides when a plain directory is replaced by a vault', async () => {
    const { services, runtime } = await startTestRuntime({});
    const [{ id }] = runtime.stores.destinations.listRecords();
    await updateOverrides(runtime, id, { noteDirectory: 'Scans' });
    services.vaultStore.addFile('.obsidian/app.json', '{}');

    await reconnectDestination(runtime, id);

    expect(runtime.stores.destinations.getRecord(id).overrides).toEqual({});
  });

  it('releases the grant of the previous directory', async () => {
    const { runtime, vaultStore, chooseDirectory } = await startMultiDirectoryRuntime();
    const id = await chooseDirectory('Home');
    vaultStore.pickedName = 'Moved';

    await reconnectDestination(runtime, id);

    expect([...vaultStore.grantedNames]).toEqual(['Moved']);
  });

  it('rejects with destinationExists for the directory of another Destination', async () => {
    const { runtime, vaultStore, chooseDirectory } = await startMultiDirectoryRuntime();
    await chooseDirectory('Work');
    const homeId = await chooseDirectory('Home');
    vaultStore.pickedName = 'Work';

    await expect(reconnectDestination(runtime, homeId)).rejects.toMatchObject({
      code: 'destinationExists',
      parameters: { displayName: 'Work' },
    });
  });

  it('resolves to false when the picker is cancelled', async () => {
    const { runtime, vaultStore, chooseDirectory } = await startMultiDirectoryRuntime();
    const id = await chooseDirectory('Home');
    vaultStore.pickedName = null;

    expect(await reconnectDestination(runtime, id)).toBe(false);
  });
});
