import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CanvasKit } from 'canvaskit-wasm';
import type { Services } from '../../src/services/services';
import { browserCamera } from './browserCamera';
import { browserImageDecoder, browserPdfRasterizer } from './browserDecoders';
import { browserFileStorage } from './browserFileStorage';
import { browserPickers } from './browserPickers';
import { browserRecognizer } from './browserRecognizer';
import { browserSharing } from './browserSharing';
import { browserSystemEntry } from './browserSystemEntry';
import { browserVaultStore } from './browserVaultStore';
import { createBrowserSkia } from './createBrowserSkia';

export function createBrowserServices(canvasKit: CanvasKit): Services {
  return {
    skia: createBrowserSkia(canvasKit),
    fileStorage: browserFileStorage,
    recordStorage: AsyncStorage,
    vaultStore: browserVaultStore,
    recognizer: browserRecognizer,
    imageDecoder: browserImageDecoder,
    pdfRasterizer: browserPdfRasterizer,
    camera: browserCamera,
    pickers: browserPickers,
    sharing: browserSharing,
    systemEntry: browserSystemEntry,
  };
}
