import type { SystemEntry } from '../../src/services/systemEntry';
import { SCAN_REQUEST_EVENT } from '../protocol';
import { listSampleFileNames, SAMPLE_PDF_NAME } from '../samples/sampleCatalog';
import { storeInputFile } from './browserFileStorage';
import { fetchSampleFile } from './inputChoices';
import { bindServerMethod } from './serverClient';
import { readSwitch, type Switches, writeSwitch } from './switches';

const SHARE_DIRECTORY = 'share';
const SHARED_FILE_NAMES: Record<Switches['share'], string[]> = {
  none: [],
  images: [...listSampleFileNames('letter'), ...listSampleFileNames('receipt')],
  pdf: [SAMPLE_PDF_NAME],
  unsupported: [],
};

const removeProfileEntry = bindServerMethod('files', 'removeEntry');

export const browserSystemEntry: SystemEntry = {
  subscribeToScanRequests(listener) {
    window.addEventListener(SCAN_REQUEST_EVENT, listener);
    return () => window.removeEventListener(SCAN_REQUEST_EVENT, listener);
  },
  async readIncomingShare() {
    const share = readSwitch('share');
    const files = await Promise.all(SHARED_FILE_NAMES[share].map(fetchSampleFile));
    return {
      files: await Promise.all(files.map((file) => storeInputFile(file, SHARE_DIRECTORY))),
      unsupportedItemCount: share === 'unsupported' ? 1 : 0,
    };
  },
  clearIncomingShare() {
    writeSwitch('share', 'none');
    void removeProfileEntry(SHARE_DIRECTORY);
  },
};
