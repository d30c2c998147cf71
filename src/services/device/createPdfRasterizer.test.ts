import { createModuleStub, rejectWithCode } from '../../../test/native/moduleStub';
import { createPdfRasterizer } from './createPdfRasterizer';

const SOURCE = { uri: 'file:///bill.pdf', password: 'secret' };

test.each([
  [0, 595, 842],
  [90, 842, 595],
  [180, 595, 842],
  [-90, 842, 595],
])('reports an A4 crop box with rotation %d as %d × %d', async (rotation, width, height) => {
  const rasterizer = createPdfRasterizer(
    createModuleStub({ readPageSizes: async () => [{ width: 595, height: 842, rotation }] }),
  );

  expect(await rasterizer.readPageSizes(SOURCE)).toEqual([{ width, height }]);
});

test('passes the password, pageIndex and pixelSize to renderPage', async () => {
  const renderPage = jest.fn();
  const rasterizer = createPdfRasterizer(createModuleStub({ renderPage }));

  await rasterizer.renderPage(SOURCE, 2, { width: 2480, height: 3508 }, 'file:///page.jpg');

  expect(renderPage).toHaveBeenCalledWith(SOURCE.uri, 'secret', 2, 2480, 3508, 'file:///page.jpg');
});

test.each([
  ['ERR_PASSWORD_REQUIRED', 'passwordRequired'],
  ['ERR_PASSWORD_INCORRECT', 'passwordIncorrect'],
  ['ERR_UNEXPECTED', 'unreadableFile'],
])('converts the native code %s to %s', async (nativeCode, expectedCode) => {
  const rasterizer = createPdfRasterizer(
    createModuleStub({ readPageSizes: rejectWithCode(nativeCode) }),
  );

  await expect(rasterizer.readPageSizes(SOURCE)).rejects.toMatchObject({ code: expectedCode });
});
