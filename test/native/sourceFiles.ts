import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PROJECT_DIRECTORY = join(__dirname, '../..');

/** Paths are relative to the project. Gradle's output in `build/` is left out. */
export function listSourcePaths(directory: string, suffix: string): string[] {
  return readdirSync(join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .map((path) => join(directory, path))
    .filter((path) => path.endsWith(suffix) && !path.includes('/android/build/'))
    .sort();
}

export function readSource(path: string): string {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
}

/** The distinct values of the first group of `pattern`, sorted. */
export function findMatches(source: string, pattern: RegExp): string[] {
  return [...new Set([...source.matchAll(pattern)].map((match) => match[1]))].sort();
}
