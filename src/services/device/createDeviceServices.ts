import AsyncStorage from '@react-native-async-storage/async-storage';
import { Skia } from '@shopify/react-native-skia';
import { requireNativeModule, requireOptionalNativeModule } from 'expo';
import { Camera, CameraView } from 'expo-camera';
import { canOpenURL, openURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import type { Services } from '../services';
import { CameraPreview } from './CameraPreview';
import { createCamera } from './createCamera';
import { createDeviceSkia } from './createDeviceSkia';
import { createFileStorage } from './createFileStorage';
import { createImageDecoder } from './createImageDecoder';
import { createPdfRasterizer } from './createPdfRasterizer';
import { createSharing } from './createSharing';
import { createSystemEntry } from './createSystemEntry';
import { createVaultStore } from './createVaultStore';
import { pickFiles, pickPhotos } from './filePickers';
import { InlineDatePicker } from './InlineDatePicker';
import { createRecognizer } from './recognizer/createRecognizer';

export function createDeviceServices(): Services {
  return {
    skia: createDeviceSkia(Skia),
    recordStorage: AsyncStorage,
    fileStorage: createFileStorage(requireNativeModule('PrivateStorage')),
    vaultStore: createVaultStore(requireNativeModule('VaultStore')),
    recognizer: createRecognizer({
      textRecognizer: requireNativeModule('TextRecognizer'),
      qrReader: requireNativeModule('QrReader'),
      languageModel: requireNativeModule('LanguageModel'),
    }),
    imageDecoder: createImageDecoder(requireNativeModule('ImageDecoder')),
    pdfRasterizer: createPdfRasterizer(requireNativeModule('PdfRasterizer')),
    camera: createCamera({ permissions: Camera, scanner: CameraView }, CameraPreview),
    pickers: { pickPhotos, pickFiles, DatePicker: InlineDatePicker },
    sharing: createSharing({ shareAsync, canOpenURL, openURL }),
    systemEntry: createSystemEntry({
      scanIntent: requireOptionalNativeModule('ScanIntent'),
      sharedFile: requireNativeModule('SharedFile'),
      getSharedPayloads,
      clearSharedPayloads,
    }),
  };
}
