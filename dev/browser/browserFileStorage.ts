import { AppError } from '../../src/core/model/appError';
import { createId } from '../../src/core/model/id';
import type { FileStorage } from '../../src/services/fileStorage';
import type { InputFile } from '../../src/services/inputFile';
import { bindServerMethod, getProfileFileUrl } from './serverClient';
import { readSwitch } from './switches';

const CACHE_DIRECTORY = 'cache';

const readProfileFile = bindServerMethod('files', 'readBytes');
const writeProfileFile = bindServerMethod('files', 'writeFile');
const listProfileDirectory = bindServerMethod('files', 'listDirectory');
const removeProfileEntry = bindServerMethod('files', 'removeEntry');

function getPrivatePath(path: string): string {
  return `private/${path}`;
}

async function uploadBlob(profilePath: string, blob: Blob): Promise<void> {
  await writeProfileFile(profilePath, new Uint8Array(await blob.arrayBuffer()));
}

export function throwIfStorageFull(): void {
  if (readSwitch('storage') === 'diskFull') throw new AppError('diskFull', 'storage is diskFull');
}

async function writePrivateFile(path: string, parts: (Uint8Array | string)[]): Promise<void> {
  throwIfStorageFull();
  await uploadBlob(getPrivatePath(path), new Blob(parts as BlobPart[]));
}

/** Copies `file` into the profile, as the camera and the pickers of a phone do. */
export async function storeInputFile(file: File, directory = CACHE_DIRECTORY): Promise<InputFile> {
  const path = `${directory}/${createId()}-${file.name}`;
  await uploadBlob(path, file);
  const { name, type, size } = file;
  return { uri: getProfileFileUrl(path), name, mimeType: type || null, byteCount: size };
}

export const browserFileStorage: FileStorage = {
  getUri: (path) => getProfileFileUrl(getPrivatePath(path)),
  readBytes: (path) => readProfileFile(getPrivatePath(path)),
  readText: async (path) => new TextDecoder().decode(await readProfileFile(getPrivatePath(path))),
  writeFile: (path, content) => writePrivateFile(path, [content]),
  async openWriter(path) {
    const chunks: Uint8Array[] = [];
    await writePrivateFile(path, chunks);
    return {
      write: async (bytes) => void chunks.push(bytes.slice()),
      close: () => writePrivateFile(path, chunks),
    };
  },
  listDirectory: (path) => listProfileDirectory(getPrivatePath(path)),
  removeEntry: (path) => removeProfileEntry(getPrivatePath(path)),
  async removeCacheCopy(uri) {
    const path = decodeURIComponent(uri.replace(getProfileFileUrl(''), ''));
    if (path.startsWith(`${CACHE_DIRECTORY}/`)) await removeProfileEntry(path);
  },
  clearCacheCopies: () => removeProfileEntry(CACHE_DIRECTORY),
};
