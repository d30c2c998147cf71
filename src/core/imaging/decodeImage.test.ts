import { loadSkia } from '../../../dev/node/loadSkia';
import { decodeImage } from './decodeImage';

test('throws unreadableFile for bytes that are not an image', async () => {
  const skia = await loadSkia();
  expect(() => decodeImage(skia, new Uint8Array(64).fill(7))).toThrow(
    expect.objectContaining({ code: 'unreadableFile' }),
  );
});
