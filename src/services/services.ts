import type { SkiaApi } from '../core/model/skiaApi';
import type { Camera } from './camera';
import type { FileStorage } from './fileStorage';
import type { ImageDecoder } from './imageDecoder';
import type { PdfRasterizer } from './pdfRasterizer';
import type { Pickers } from './pickers';
import type { Recognizer } from './recognizer';
import type { RecordStorage } from './recordStorage';
import type { Sharing } from './sharing';
import type { SystemEntry } from './systemEntry';
import type { VaultStore } from './vaultStore';

/** The capabilities that workflows use. None of them needs a screen. */
export interface WorkflowServices {
  skia: SkiaApi;
  fileStorage: FileStorage;
  recordStorage: RecordStorage;
  vaultStore: VaultStore;
  recognizer: Recognizer;
  imageDecoder: ImageDecoder;
  pdfRasterizer: PdfRasterizer;
}

/** Every device capability. An entry point builds this object and hands it to `registerApp`. */
export interface Services extends WorkflowServices {
  camera: Camera;
  pickers: Pickers;
  sharing: Sharing;
  systemEntry: SystemEntry;
}
