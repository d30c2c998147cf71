import { createModuleStub, rejectWithCode } from '../../../test/native/moduleStub';
import { createCamera } from './createCamera';

function scanDocument(
  scanDocumentAsync: () => Promise<{ pages: string[] } | null>,
  isDocumentScannerAvailable = true,
) {
  const scanner = { isDocumentScannerAvailable, scanDocumentAsync };
  return createCamera(createModuleStub({ scanner }), () => null).scanDocument();
}

test('returns the scanned pages in order as JPEG files', async () => {
  const files = await scanDocument(async () => ({ pages: ['file:///b.jpg', 'file:///a.jpg'] }));

  expect(files).toMatchObject([
    { uri: 'file:///b.jpg', name: 'Scan 1.jpg', mimeType: 'image/jpeg' },
    { uri: 'file:///a.jpg', name: 'Scan 2.jpg', mimeType: 'image/jpeg' },
  ]);
});

test('returns no files on cancel', async () => {
  expect(await scanDocument(async () => null)).toEqual([]);
});

test('rejects with scannerUnavailable when isDocumentScannerAvailable is false', async () => {
  await expect(scanDocument(async () => null, false)).rejects.toMatchObject({
    code: 'scannerUnavailable',
  });
});

test.each([
  ['iOS', 'ERR_DOCUMENT_SCAN_FAILED', 'cameraFailed'],
  ['Android', 'ERR_DOCUMENT_SCANNING_FAILED', 'scannerUnavailable'],
])('converts the %s code %s to %s', async (_platform, nativeCode, expectedCode) => {
  await expect(scanDocument(rejectWithCode(nativeCode))).rejects.toMatchObject({
    code: expectedCode,
  });
});
