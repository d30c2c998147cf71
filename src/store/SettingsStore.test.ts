import { FakeRecordStorage } from '../../test/fakes/FakeRecordStorage';
import { SettingsStore } from './SettingsStore';

async function loadStore(storage: FakeRecordStorage) {
  const store = new SettingsStore(storage);
  await store.loadSettings();
  return store;
}

describe('SettingsStore', () => {
  it('loads a setting that an earlier launch stored', async () => {
    const storage = new FakeRecordStorage();
    await (await loadStore(storage)).updateSetting('defaultMode', 'bw');

    expect((await loadStore(storage)).getSettings().defaultMode).toBe('bw');
  });

  it('does not overwrite a setting that failed to load when another one changes', async () => {
    const storage = new FakeRecordStorage();
    await (await loadStore(storage)).updateSetting('defaultMode', 'bw');
    storage.isReadRefused = (key) => key === 'setting/defaultMode';

    await (await loadStore(storage)).updateSetting('appearance', 'dark');
    storage.isReadRefused = () => false;

    expect((await loadStore(storage)).getSettings()).toMatchObject({
      defaultMode: 'bw',
      appearance: 'dark',
    });
  });
});
