import { createCanvasKitImageDecoder } from '../../dev/node/canvasKitImageDecoder';
import { loadSkia } from '../../dev/node/loadSkia';
import type { Services } from '../../src/services/services';
import { FakeCamera } from './FakeCamera';
import { FakePdfRasterizer } from './FakePdfRasterizer';
import { FakePickers } from './FakePickers';
import { FakeRecognizer } from './FakeRecognizer';
import { FakeRecordStorage } from './FakeRecordStorage';
import { FakeSharing } from './FakeSharing';
import { FakeSystemEntry } from './FakeSystemEntry';
import { InMemoryFileStorage } from './InMemoryFileStorage';
import { InMemoryVaultStore } from './InMemoryVaultStore';

export interface FakeServices extends Services {
  fileStorage: InMemoryFileStorage;
  recordStorage: FakeRecordStorage;
  vaultStore: InMemoryVaultStore;
  recognizer: FakeRecognizer;
  camera: FakeCamera;
  pickers: FakePickers;
  sharing: FakeSharing;
  systemEntry: FakeSystemEntry;
}

/** Skia and the image decoder are real. Everything else lives in memory. */
export async function createFakeServices(): Promise<FakeServices> {
  const skia = await loadSkia();
  const fileStorage = new InMemoryFileStorage();
  return {
    skia,
    fileStorage,
    recordStorage: new FakeRecordStorage(),
    vaultStore: new InMemoryVaultStore(fileStorage),
    recognizer: new FakeRecognizer(skia, fileStorage),
    imageDecoder: createCanvasKitImageDecoder(skia, fileStorage),
    pdfRasterizer: new FakePdfRasterizer(skia, fileStorage),
    camera: new FakeCamera(fileStorage),
    pickers: new FakePickers(fileStorage),
    sharing: new FakeSharing(fileStorage),
    systemEntry: new FakeSystemEntry(),
  };
}
