import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../core/model/settings';
import type { RecordStorage } from '../services/recordStorage';
import { parseStoredRecord, serializeStoredRecord } from './storedRecord';

const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];

/** Each setting has its own key, so changing one never overwrites another that failed to load. */
export class SettingsStore {
  readonly state: StoreApi<Settings> = createStore(() => DEFAULT_SETTINGS);

  constructor(private readonly storage: RecordStorage) {}

  /** A setting that is absent or unreadable keeps its default. */
  async loadSettings(): Promise<void> {
    await Promise.allSettled(SETTING_NAMES.map((name) => this.loadSetting(name)));
  }

  getSettings(): Settings {
    return this.state.getState();
  }

  updateSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): Promise<void> {
    this.state.setState({ [name]: value });
    return this.storage.setItem(`setting/${name}`, serializeStoredRecord(value));
  }

  private async loadSetting(name: keyof Settings): Promise<void> {
    const json = await this.storage.getItem(`setting/${name}`);
    if (json === null) return;
    this.state.setState({ [name]: parseStoredRecord<unknown>(json, settingsSchema.shape[name]) });
  }
}
