import { ImageFormat } from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { decode as decodeJpeg } from 'jpeg-js';
import { InMemoryFileStorage } from '../../test/fakes/InMemoryFileStorage';
import { createCanvasKitImageDecoder } from './canvasKitImageDecoder';
import { loadSkia } from './loadSkia';
import { drawImage } from './rasterImage';

async function encodeTransparentImage(format: ImageFormat) {
  const skia = await loadSkia();
  const image = drawImage(skia, { width: 200, height: 100 }, (canvas) =>
    canvas.clear(skia.Color('transparent')),
  );
  return image.encodeToBytes(format);
}

async function normalizeBytes(bytes: Uint8Array) {
  const fileStorage = new InMemoryFileStorage();
  const decoder = createCanvasKitImageDecoder(await loadSkia(), fileStorage);
  const { uri } = fileStorage.addExternalFile('input', null, bytes);
  await decoder.normalizeImage(uri, fileStorage.getUri('output.jpg'));
  return fileStorage.readBytes('output.jpg');
}

test('writes transparent pixels as white', async () => {
  const jpeg = await normalizeBytes(await encodeTransparentImage(ImageFormat.PNG));

  expect(new Set(decodeJpeg(jpeg).data)).toEqual(new Set([255]));
});

test.each(['JPEG', 'PNG', 'WEBP'] as const)('rejects a truncated %s file', async (format) => {
  const bytes = await encodeTransparentImage(ImageFormat[format]);

  const result = normalizeBytes(bytes.slice(0, -14));

  await expect(result).rejects.toMatchObject({ code: 'unreadableFile' });
});

test('rejects an empty file', async () => {
  await expect(normalizeBytes(new Uint8Array())).rejects.toMatchObject({ code: 'unreadableFile' });
});
