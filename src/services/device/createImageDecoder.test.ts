import { rejectWithCode } from '../../../test/native/moduleStub';
import { createImageDecoder } from './createImageDecoder';

function normalizeImage(width: number, height: number, convertToJpeg: jest.Mock) {
  const decoder = createImageDecoder({
    readStoredSize: async () => ({ width, height }),
    convertToJpeg,
  });
  return decoder.normalizeImage('content://source', 'file:///target.jpg');
}

test.each([
  [16320, 12240],
  [12240, 16320],
])('requests 16 MP for a stored size of %d × %d', async (width, height) => {
  const convertToJpeg = jest.fn();

  await normalizeImage(width, height, convertToJpeg);

  expect(convertToJpeg).toHaveBeenCalledWith('content://source', 4619, 3464, 'file:///target.jpg');
});

test('resolves to the upright size when the orientation swaps the sides', async () => {
  const convertToJpeg = jest.fn(async () => ({ width: 20, height: 40 }));

  expect(await normalizeImage(40, 20, convertToJpeg)).toEqual({ width: 20, height: 40 });
});

test('rejects with imageTooLarge before decoding 400 MP', async () => {
  const convertToJpeg = jest.fn();

  await expect(normalizeImage(20_000, 20_000, convertToJpeg)).rejects.toMatchObject({
    code: 'imageTooLarge',
  });
  expect(convertToJpeg).not.toHaveBeenCalled();
});

test('rejects with unreadableFile when decoding fails', async () => {
  const convertToJpeg = jest.fn(rejectWithCode('ERR_UNREADABLE_FILE'));

  await expect(normalizeImage(40, 20, convertToJpeg)).rejects.toMatchObject({
    code: 'unreadableFile',
  });
});
