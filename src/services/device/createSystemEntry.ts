import type { SharePayload } from 'expo-sharing';
import type { ScanIntentModule } from '../../../modules/system-entry/ScanIntentModule';
import type { SharedFileModule } from '../../../modules/system-entry/SharedFileModule';
import type { InputFile } from '../inputFile';
import type { SystemEntry } from '../systemEntry';

interface SystemEntryApi {
  /** Null on Android. */
  scanIntent: ScanIntentModule | null;
  sharedFile: SharedFileModule;
  getSharedPayloads(): SharePayload[];
  clearSharedPayloads(): void;
}

export function createSystemEntry({
  scanIntent,
  sharedFile,
  getSharedPayloads,
  clearSharedPayloads,
}: SystemEntryApi): SystemEntry {
  async function convertPayload(payload: SharePayload): Promise<InputFile | null> {
    if (payload.shareType === 'text' || payload.shareType === 'url') return null;
    const file = await sharedFile.describeFile(payload.value);
    if (!file) return null;
    return {
      uri: payload.value,
      name: file.name,
      mimeType: payload.mimeType ?? null,
      byteCount: file.byteCount < 0 ? null : file.byteCount,
      // iOS keeps each shared copy at a unique path. Android's content URIs recur in other shares.
      resumeKey: payload.value.startsWith('file:') ? payload.value : undefined,
    };
  }

  return {
    subscribeToScanRequests(listener) {
      function deliverRequest(): void {
        if (scanIntent?.consumeScanRequest()) listener();
      }
      const subscription = scanIntent?.addListener('onScanRequest', deliverRequest);
      deliverRequest();
      return () => subscription?.remove();
    },
    async readIncomingShare() {
      const items = await Promise.all(getSharedPayloads().map(convertPayload));
      const files = items.filter((item) => item !== null);
      return { files, unsupportedItemCount: items.length - files.length };
    },
    clearIncomingShare: clearSharedPayloads,
  };
}
