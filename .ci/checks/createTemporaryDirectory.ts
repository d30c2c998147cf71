import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The directory is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'scan-notes-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
