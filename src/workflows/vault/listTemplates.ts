import type { VaultSettings } from '../../core/model/destination';
import { getFileStem, joinPath } from '../../core/vault/vaultPath';
import { browseDirectory } from './browseDirectory';
import { createDirectoryReader } from './directoryReader';
import type { VaultAccess } from './vaultAccess';

const MAX_TEMPLATE_DIRECTORY_COUNT = 200;

interface TemplateEntry {
  path: string;
  name: string;
}

/** Lists the notes in and below the template directories, shallowest first. It reads no file. */
export async function listTemplates(
  vault: VaultAccess,
  settings: VaultSettings,
): Promise<TemplateEntry[]> {
  const readDirectory = createDirectoryReader(vault, { skipsUnreadable: true });
  const queue = settings.templateDirectories.filter((path) => path !== '');
  const templatePaths = new Set<string>();
  for (let index = 0; index < Math.min(queue.length, MAX_TEMPLATE_DIRECTORY_COUNT); index++) {
    const contents = await browseDirectory(vault, queue[index], readDirectory);
    for (const name of contents.noteNames) templatePaths.add(joinPath(contents.path, name));
    for (const name of contents.directoryNames) queue.push(joinPath(contents.path, name));
  }
  return [...templatePaths].map((path) => ({ path, name: getFileStem(path) }));
}
