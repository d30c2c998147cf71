import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';

/** A directory of the picker, read and changed on disk as another app would. */
export class SampleDirectory {
  constructor(readonly directory: string) {}

  /** The sorted paths of all files. */
  listPaths(): string[] {
    return readdirSync(this.directory, { recursive: true, encoding: 'utf8' })
      .filter((path) => statSync(join(this.directory, path), { throwIfNoEntry: false })?.isFile())
      .map((path) => path.replaceAll(sep, '/'))
      .sort();
  }

  readBytes(path: string): Uint8Array {
    return new Uint8Array(readFileSync(join(this.directory, path)));
  }

  readText(path: string): string {
    return readFileSync(join(this.directory, path), 'utf8');
  }

  writeFile(path: string, content: Uint8Array | string): void {
    mkdirSync(dirname(join(this.directory, path)), { recursive: true });
    writeFileSync(join(this.directory, path), content);
  }

  removeEntry(path: string): void {
    rmSync(join(this.directory, path), { recursive: true });
  }
}
