import type { WorkflowServices } from '../../src/services/services';
import { createCanvasKitImageDecoder } from './canvasKitImageDecoder';
import { diskUriAccess } from './diskAccess';
import { createDiskFileStorage } from './diskFileStorage';
import { diskVaultStore } from './diskVaultStore';
import { InMemoryRecordStorage } from './InMemoryRecordStorage';
import { loadSkia } from './loadSkia';
import { createNodeRecognizer, type NodeRecognizer } from './nodeRecognizer';
import { createPdfiumRasterizer } from './pdfiumRasterizer';

export interface NodeServices extends WorkflowServices {
  recognizer: NodeRecognizer;
}

/** Every URI is a `file:` URL. Call `recognizer.terminateWorkers()` to let the process exit. */
export async function createNodeServices(options: {
  storageDirectory: string;
}): Promise<NodeServices> {
  const skia = await loadSkia();
  return {
    skia,
    fileStorage: createDiskFileStorage(options.storageDirectory),
    recordStorage: new InMemoryRecordStorage(),
    vaultStore: diskVaultStore,
    recognizer: createNodeRecognizer(skia),
    imageDecoder: createCanvasKitImageDecoder(skia, diskUriAccess),
    pdfRasterizer: createPdfiumRasterizer(skia),
  };
}
