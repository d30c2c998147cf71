import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { resolveConfinedPath } from '../node/diskAccess';
import { createDiskFileStorage } from '../node/diskFileStorage';
import { VAULTS_DIRECTORY } from '../protocol';
import { SAMPLE_DIRECTORIES, type SampleDirectoryName } from '../samples/sampleDirectories';

const DATA_DIRECTORY = join(__dirname, '..', '.data');

/** A profile holds the files of one browser storage. */
export function getProfileDirectory(profileId: string): string {
  return resolveConfinedPath(DATA_DIRECTORY, profileId);
}

export function getVaultDirectory(profileId: string, name: string): string {
  return resolveConfinedPath(join(getProfileDirectory(profileId), VAULTS_DIRECTORY), name);
}

/** Keeps an existing directory as it is. Resolves to its path. */
export async function createSampleDirectory(
  profileId: string,
  name: SampleDirectoryName,
): Promise<string> {
  const directory = getVaultDirectory(profileId, name);
  const files = Object.entries<string>(SAMPLE_DIRECTORIES[name]);
  const isNew = (await mkdir(directory, { recursive: true })) !== undefined;
  if (isNew) {
    const fileStorage = createDiskFileStorage(directory);
    await Promise.all(files.map(([path, text]) => fileStorage.writeFile(path, text)));
  }
  return directory;
}
