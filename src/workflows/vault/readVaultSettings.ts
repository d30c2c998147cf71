import { hasErrorCode } from '../../core/model/appError';
import {
  DEFAULT_SETTINGS_DIRECTORY,
  DEFAULT_VAULT_SETTINGS,
  PLAIN_DIRECTORY_SETTINGS,
  type Destination,
  type VaultSettings,
} from '../../core/model/destination';
import { SETTINGS_FILES, type SettingsFile } from '../../core/vault/settingsFiles';
import { isHiddenName, joinPath } from '../../core/vault/vaultPath';
import { createDirectoryReader, type DirectoryReader } from './directoryReader';
import { findTemplateDirectories } from './findTemplateDirectories';
import type { VaultAccess } from './vaultAccess';

const MARKER_FILE_NAMES = ['app.json', 'core-plugins.json'];
const UNRELATED_DIRECTORY_NAMES = ['.git', '.trash'];

/** No file records which directory is active, so one that is named for phones ranks first. */
function rankCandidate(name: string): number {
  if (/mobile/i.test(name)) return 0;
  return name === DEFAULT_SETTINGS_DIRECTORY ? 1 : 2;
}

async function listSettingsDirectories(readDirectory: DirectoryReader): Promise<string[]> {
  async function isSettingsDirectory(name: string): Promise<boolean> {
    if (name === DEFAULT_SETTINGS_DIRECTORY) return true;
    if (UNRELATED_DIRECTORY_NAMES.includes(name)) return false;
    const directory = await readDirectory(name);
    return MARKER_FILE_NAMES.some((fileName) => directory.listing.hasEntry(fileName));
  }

  const { listing } = await readDirectory('');
  const candidates: string[] = [];
  for (const name of listing.directoryNames.filter(isHiddenName).sort()) {
    if (await isSettingsDirectory(name)) candidates.push(name);
  }
  return candidates.sort((first, second) => rankCandidate(first) - rankCandidate(second));
}

/** An offloaded file keeps its values from `lastKnownSettings`. An unreadable one has defaults. */
async function readSettingsFile(
  { vaultStore, bookmark }: VaultAccess,
  settingsDirectory: string,
  file: SettingsFile,
  lastKnownSettings: VaultSettings,
): Promise<Partial<VaultSettings>> {
  const path = joinPath(settingsDirectory, file.path);
  try {
    const bytes = await vaultStore.readFile(bookmark, path);
    return file.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    // A provider reports one protected file with the same code as a lost grant.
    if (hasErrorCode(error, 'accessLost')) await vaultStore.verifyAccess(bookmark);
    const defaults = file.parse({});
    if (hasErrorCode(error, 'fileMissing')) return defaults;
    if (!hasErrorCode(error, 'fileOffloaded')) {
      return { ...defaults, unreadableSettingsPaths: [path] };
    }
    return Object.fromEntries(Object.entries(lastKnownSettings).filter(([key]) => key in defaults));
  }
}

/** Reads the value of `Destination.detectedSettings`. Pass `destination` once it exists. */
export async function readVaultSettings(
  vault: VaultAccess,
  destination?: Pick<Destination, 'detectedSettings' | 'overrides'>,
): Promise<VaultSettings> {
  const readDirectory = createDirectoryReader(vault, { skipsUnreadable: true });
  const candidates = await listSettingsDirectories(readDirectory);
  if (candidates.length === 0) return PLAIN_DIRECTORY_SETTINGS;

  const settingsDirectory =
    candidates.find((name) => name === destination?.overrides.settingsDirectory) ?? candidates[0];
  const lastKnownSettings = destination?.detectedSettings.isVault
    ? destination.detectedSettings
    : DEFAULT_VAULT_SETTINGS;
  const fileSettings = await Promise.all(
    SETTINGS_FILES.map((file) =>
      readSettingsFile(vault, settingsDirectory, file, lastKnownSettings),
    ),
  );
  const configuredPaths = fileSettings.flatMap((settings) => settings.templateDirectories ?? []);
  return {
    ...DEFAULT_VAULT_SETTINGS,
    ...fileSettings.reduce((merged, settings) => ({ ...merged, ...settings })),
    settingsDirectory,
    settingsDirectoryCandidates: candidates,
    unreadableSettingsPaths: fileSettings.flatMap(
      (settings) => settings.unreadableSettingsPaths ?? [],
    ),
    templateDirectories: await findTemplateDirectories(readDirectory, configuredPaths),
  };
}
