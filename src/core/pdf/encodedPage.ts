import type { Size } from '../model/geometry';
import { concatenateBytes, encodeUint32 } from './bytes';

export interface EncodedImage extends Size {
  bytes: Uint8Array;
}

/** The data of two FlateDecode streams. */
export interface TextLayer {
  content: Uint8Array;
  toUnicodeCmap: Uint8Array;
}

/** The compressed streams of one PDF page. It has at least one image. */
export interface EncodedPage {
  jpegImage: EncodedImage | null;
  jbig2Image: EncodedImage | null;
  textLayer: TextLayer | null;
}

// A page file starts with eight big-endian 32-bit integers: the width and height of each image,
// and the length of each of the four streams. The streams follow. An absent one has length 0.
const HEADER_BYTE_COUNT = 32;
const NO_BYTES = new Uint8Array(0);
const NO_IMAGE: EncodedImage = { width: 0, height: 0, bytes: NO_BYTES };

/** The pixel size of the image with the higher resolution. */
export function getPageImageSize(page: Pick<EncodedPage, 'jpegImage' | 'jbig2Image'>): Size {
  const image = page.jbig2Image ?? page.jpegImage;
  if (!image) throw new Error('jpegImage and jbig2Image are both null');
  return image;
}

export function serializePage({ jpegImage, jbig2Image, textLayer }: EncodedPage): Uint8Array {
  const images = [jpegImage ?? NO_IMAGE, jbig2Image ?? NO_IMAGE];
  const streams = [
    ...images.map(({ bytes }) => bytes),
    textLayer?.content ?? NO_BYTES,
    textLayer?.toUnicodeCmap ?? NO_BYTES,
  ];
  return concatenateBytes([
    ...images.map(({ width, height }) => encodeUint32(width, height)),
    ...streams.map(({ length }) => encodeUint32(length)),
    ...streams,
  ]);
}

/** The streams are views into `file`. Returns null when its length contradicts its header. */
export function parsePage(file: Uint8Array): EncodedPage | null {
  if (file.length <= HEADER_BYTE_COUNT) return null;
  const header = new DataView(file.buffer, file.byteOffset, HEADER_BYTE_COUNT);
  const [jpegWidth, jpegHeight, jbig2Width, jbig2Height, ...streamLengths] = Array.from(
    { length: HEADER_BYTE_COUNT / 4 },
    (_, index) => header.getUint32(4 * index),
  );
  let endOffset = HEADER_BYTE_COUNT;
  const [jpeg, jbig2, content, toUnicodeCmap] = streamLengths.map((length) => {
    endOffset += length;
    return file.subarray(endOffset - length, endOffset);
  });
  if (endOffset !== file.length) return null;
  return {
    jpegImage: jpeg.length > 0 ? { width: jpegWidth, height: jpegHeight, bytes: jpeg } : null,
    jbig2Image: jbig2.length > 0 ? { width: jbig2Width, height: jbig2Height, bytes: jbig2 } : null,
    textLayer: content.length > 0 ? { content, toUnicodeCmap } : null,
  };
}
