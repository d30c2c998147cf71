import { Buffer } from 'node:buffer';
import type { FakeServices } from '../fakes/createFakeServices';

/** Everything that outlives a launch, byte for byte. */
interface StoredData {
  records: Record<string, string>;
  /** Text as it is, and any other file in base64. */
  files: Record<string, string>;
}

function getFileEncoding(path: string): BufferEncoding {
  return /\.(json|txt)$/.test(path) ? 'utf8' : 'base64';
}

export async function exportStoredData({
  recordStorage,
  fileStorage,
}: FakeServices): Promise<StoredData> {
  const files: StoredData['files'] = {};
  for (const path of fileStorage.listPaths()) {
    files[path] = Buffer.from(await fileStorage.readBytes(path)).toString(getFileEncoding(path));
  }
  return { records: Object.fromEntries(recordStorage.records), files };
}

export async function importStoredData(
  { recordStorage, fileStorage }: FakeServices,
  { records, files }: StoredData,
): Promise<void> {
  for (const [key, json] of Object.entries(records)) await recordStorage.setItem(key, json);
  for (const [path, content] of Object.entries(files)) {
    await fileStorage.writeFile(path, Buffer.from(content, getFileEncoding(path)));
  }
}
