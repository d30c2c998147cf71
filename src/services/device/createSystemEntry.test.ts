import type { SharePayload } from 'expo-sharing';
import type { ScanIntentModule } from '../../../modules/system-entry/ScanIntentModule';
import type { NativeSharedFile } from '../../../modules/system-entry/SharedFileModule';
import { createModuleStub } from '../../../test/native/moduleStub';
import { createSystemEntry } from './createSystemEntry';

class FakeScanIntent implements ScanIntentModule {
  private isRequested = false;
  private readonly listeners = new Set<() => void>();

  runIntent() {
    this.isRequested = true;
    this.listeners.forEach((listener) => listener());
  }

  consumeScanRequest() {
    const wasRequested = this.isRequested;
    this.isRequested = false;
    return wasRequested;
  }

  addListener(_eventName: string, listener: () => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
}

function subscribeListener(scanIntent: ScanIntentModule | null) {
  const listener = jest.fn();
  const systemEntry = createSystemEntry(createModuleStub({ scanIntent }));
  return { listener, unsubscribe: systemEntry.subscribeToScanRequests(listener) };
}

function readShare(payloads: SharePayload[], file: NativeSharedFile | null) {
  return createSystemEntry(
    createModuleStub({
      getSharedPayloads: () => payloads,
      sharedFile: { describeFile: async () => file },
    }),
  ).readIncomingShare();
}

describe('subscribeToScanRequests', () => {
  it('delivers an earlier request to the first subscriber only', () => {
    const scanIntent = new FakeScanIntent();
    scanIntent.runIntent();

    expect(subscribeListener(scanIntent).listener).toHaveBeenCalledTimes(1);
    expect(subscribeListener(scanIntent).listener).not.toHaveBeenCalled();
  });

  it('delivers each later request once', () => {
    const scanIntent = new FakeScanIntent();
    const { listener } = subscribeListener(scanIntent);

    scanIntent.runIntent();
    scanIntent.runIntent();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('delivers nothing after unsubscribing', () => {
    const scanIntent = new FakeScanIntent();
    const { listener, unsubscribe } = subscribeListener(scanIntent);

    unsubscribe();
    scanIntent.runIntent();

    expect(listener).not.toHaveBeenCalled();
  });

  it('delivers nothing when scanIntent is null', () => {
    expect(subscribeListener(null).listener).not.toHaveBeenCalled();
  });
});

describe('readIncomingShare', () => {
  const PDF_PAYLOAD: SharePayload = {
    shareType: 'file',
    value: 'content://mail/7',
    mimeType: 'application/pdf',
  };

  it('combines a payload with the name and size of its file', async () => {
    expect(await readShare([PDF_PAYLOAD], { name: 'Bill.pdf', byteCount: 900 })).toEqual({
      files: [
        { uri: 'content://mail/7', name: 'Bill.pdf', mimeType: 'application/pdf', byteCount: 900 },
      ],
      unsupportedItemCount: 0,
    });
  });

  it('uses the URI of a copy by the iOS share extension as resumeKey', async () => {
    const value = 'file:///group/expo-sharing/7C1F/Bill.pdf';

    const { files } = await readShare([{ ...PDF_PAYLOAD, value }], {
      name: 'Bill.pdf',
      byteCount: 900,
    });

    expect(files[0].resumeKey).toBe(value);
  });

  it('converts a negative byteCount to null', async () => {
    const { files } = await readShare([PDF_PAYLOAD], { name: 'Bill.pdf', byteCount: -1 });

    expect(files[0].byteCount).toBeNull();
  });

  it.each(['text', 'url'] as const)(
    'counts a %s payload that names a file as unsupported',
    async (shareType) => {
      const share = await readShare([{ shareType, value: 'file:///page.jpg' }], {
        name: 'page.jpg',
        byteCount: 1,
      });

      expect(share).toEqual({ files: [], unsupportedItemCount: 1 });
    },
  );

  it('counts a URI that describeFile refuses as unsupported', async () => {
    expect(await readShare([PDF_PAYLOAD], null)).toEqual({ files: [], unsupportedItemCount: 1 });
  });
});
