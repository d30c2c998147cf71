import { Buffer } from 'node:buffer';
import type { Rect } from '../../src/core/model/geometry';
import type { FakeServices } from '../fakes/createFakeServices';
import { isTextInPdf } from '../readers/listPdfStreams';
import { getPixel, type RgbaImage } from '../readers/readPdf';

/** JPEG ringing lightens the black pixels next to a white edge up to this level, 0..255. */
export const MAX_BLACK_LEVEL = 48;

/** The vault files, private files and records whose name or decoded content holds `text`. */
export async function findLeaks(
  { vaultStore, fileStorage, recordStorage }: FakeServices,
  text: string,
) {
  const contents = new Map<string, Uint8Array | string>(recordStorage.records);
  for (const path of vaultStore.listFilePaths()) contents.set(path, vaultStore.readBytes(path));
  for (const path of fileStorage.listPaths()) contents.set(path, await fileStorage.readBytes(path));

  const leakingPaths: string[] = [];
  for (const [path, content] of contents) {
    const bytes = Buffer.from(content);
    const isInContent = path.endsWith('.pdf')
      ? await isTextInPdf(bytes, text)
      : bytes.includes(text);
    if (isInContent || path.includes(text)) leakingPaths.push(path);
  }
  return leakingPaths;
}

/** The highest channel value among the pixels in `rect`, 0..255. */
export function measureMaxLevel(image: RgbaImage, rect: Rect) {
  let maxLevel = 0;
  for (let y = rect.y; y < rect.y + rect.height; y += 1 / image.height) {
    for (let x = rect.x; x < rect.x + rect.width; x += 1 / image.width) {
      maxLevel = Math.max(maxLevel, ...getPixel(image, { x, y }));
    }
  }
  return maxLevel;
}
