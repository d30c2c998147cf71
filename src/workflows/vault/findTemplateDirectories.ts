import { joinPath } from '../../core/vault/vaultPath';
import type { DirectoryReader } from './directoryReader';

const MAX_SEARCHED_DIRECTORY_COUNT = 24;

/** "Templates" in common languages, with a sorting prefix such as "99 - ", "_" or "Z-". */
const CONVENTIONAL_NAME_PATTERN =
  /^(?:[xz]+\P{L})?\P{L}*(?:templates?|templater|vorlagen|plantillas|modèles|modelos|modelli|sjablonen|szablony|шаблоны|模板|テンプレート|템플릿)\P{L}*$/u;

/** Searches breadth-first, so the call count is bounded whatever the size of the vault. */
async function searchByConventionalName(readDirectory: DirectoryReader): Promise<string[]> {
  const queue = [''];
  for (let index = 0; index < Math.min(queue.length, MAX_SEARCHED_DIRECTORY_COUNT); index++) {
    const { path, listing } = await readDirectory(queue[index]);
    const names = listing.listVisibleDirectoryNames().sort();
    const match = names.find((name) =>
      CONVENTIONAL_NAME_PATTERN.test(name.normalize('NFC').toLowerCase()),
    );
    if (match) return [joinPath(path, match)];
    queue.push(...names.slice(0, MAX_SEARCHED_DIRECTORY_COUNT).map((name) => joinPath(path, name)));
  }
  return [];
}

/** Returns those of `configuredPaths` that exist, or else one directory with a conventional name. */
export async function findTemplateDirectories(
  readDirectory: DirectoryReader,
  configuredPaths: string[],
): Promise<string[]> {
  const existingPaths = new Set<string>();
  for (const configuredPath of configuredPaths) {
    const { path, missingPaths } = await readDirectory(configuredPath);
    if (missingPaths.length === 0) existingPaths.add(path);
  }
  return existingPaths.size > 0 ? [...existingPaths] : searchByConventionalName(readDirectory);
}
