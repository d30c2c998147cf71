import { AppError } from '../../src/core/model/appError';
import type { Camera } from '../../src/services/camera';
import { SAMPLE_IDS, SAMPLES } from '../samples/sampleCatalog';
import { BrowserCameraPreview } from './BrowserCameraPreview';
import { chooseInputFiles, createSampleChoice } from './inputChoices';
import { readSwitch } from './switches';

// The document scanner returns cropped pages only.
const flatSampleIds = SAMPLE_IDS.filter((sampleId) => !SAMPLES[sampleId].isPhotographed);

export const browserCamera: Camera = {
  requestAccess: async () => readSwitch('camera') !== 'denied',
  isDocumentScannerAvailable: () => readSwitch('scanner') === 'available',
  async scanDocument() {
    if (readSwitch('camera') === 'failing') throw new AppError('cameraFailed', 'camera is failing');
    return chooseInputFiles('Scan a sample document', flatSampleIds.map(createSampleChoice));
  },
  Preview: BrowserCameraPreview,
};
