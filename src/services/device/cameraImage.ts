import type { InputFile } from '../inputFile';

/** 0..1. Higher than the stored page's, because the import encodes the image a second time. */
export const CAMERA_JPEG_QUALITY = 0.95;

export function describeCameraImage(uri: string, imageIndex: number): InputFile {
  return { uri, name: `Scan ${imageIndex + 1}.jpg`, mimeType: 'image/jpeg', byteCount: null };
}
