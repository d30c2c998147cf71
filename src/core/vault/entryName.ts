import { isHiddenName } from './vaultPath';

/** iCloud lists an offloaded file as `.<name>.icloud`. */
const CLOUD_PLACEHOLDER_PATTERN = /(^|\/)\.([^/]+)\.icloud(?=\/|$)/g;

/** Replaces each cloud placeholder in `path` with the name of the file that it stands for. */
export function resolveCloudPlaceholders(path: string): string {
  return path.includes('.icloud') ? path.replace(CLOUD_PLACEHOLDER_PATTERN, '$1$2') : path;
}

/** Equal for two names that some file system or Obsidian treats as one name. */
export function computeNameKey(name: string): string {
  return resolveCloudPlaceholders(name)
    .normalize('NFD')
    .toLowerCase()
    .toUpperCase()
    .replace(/[\u00a0\u202f]/g, ' ');
}

/** Converts one joined string, since a call for each name is slow in a large directory. */
export function computeNameKeys(names: string[]): string[] {
  return names.length === 0 ? [] : computeNameKey(names.join('/')).split('/');
}

/** The number of a duplicate, and every character that a provider may replace or drop. */
const VARIABLE_PART_PATTERN = /\(\d+\)|[^\p{L}\p{N}/]/gu;

/** The `names` that a provider could assign in place of `fileName`, that name itself included. */
export function filterSimilarNames(names: string[], fileName: string): string[] {
  // A large directory has too many names to compute a key for each.
  const [longestWord] = fileName
    .split(/[^a-z0-9]/i)
    .sort((first, second) => second.length - first.length);
  const candidates = names.filter((name) => name.includes(longestWord));
  const [expectedKey, ...keys] = computeNameKey([fileName, ...candidates].join('/'))
    .replace(VARIABLE_PART_PATTERN, '')
    .split('/');
  return candidates.filter((_, index) => keys[index] === expectedKey).map(resolveCloudPlaceholders);
}

export function isNoteName(name: string): boolean {
  return !isHiddenName(name) && /\.md$/i.test(name);
}

const SORTED_NUMBER_WIDTH = 10;

/** Ignores case and puts "2" before "10". A collator would cost a native call per comparison. */
export function sortNames(names: string[]): string[] {
  return computeNameKeys(names)
    .map((key) => key.replace(/\d+/g, (digits) => digits.padStart(SORTED_NUMBER_WIDTH, '0')))
    .map((key, index) => `${key.replace(/\.MD$/, '')}\0${names[index]}`)
    .sort()
    .map((keyAndName) => keyAndName.slice(keyAndName.indexOf('\0') + 1));
}
