import { typedArrayFor, type PDFRef } from 'pdf-lib/cjs';
import type { Rect, Size } from '../model/geometry';
import type { PaperSize } from '../model/settings';
import { getPageImageSize, type EncodedImage, type EncodedPage } from './encodedPage';
import { roundNumber } from './roundNumber';
import type { Dictionary, ObjectWriter } from './objectWriter';
import { computeAutomaticPageSize, computePageLayout } from './pageLayout';
import { FONT_RESOURCE_NAME } from './textLayer/encodeTextLayer';
import type { FontWriter } from './textLayer/fontWriter';

/** What the pages of one PDF have in common. */
interface DocumentContext {
  writer: ObjectWriter;
  fontWriter: FontWriter;
  pageTree: PDFRef;
  paperSize: PaperSize;
}

const JPEG_FORMAT = { Filter: 'DCTDecode', BitsPerComponent: 8, ColorSpace: 'DeviceRGB' };
const BITONAL_FORMAT = { Filter: 'JBIG2Decode', BitsPerComponent: 1, ColorSpace: 'DeviceGray' };
/** Paints its black pixels in the default fill color, black, and leaves the others unchanged. */
const STENCIL_FORMAT = { Filter: 'JBIG2Decode', BitsPerComponent: 1, ImageMask: true };

function addImage(writer: ObjectWriter, image: EncodedImage, format: Dictionary): PDFRef {
  return writer.addStream(
    { Type: 'XObject', Subtype: 'Image', Width: image.width, Height: image.height, ...format },
    image.bytes,
  );
}

/** The page's images by resource name, in painting order. */
function addImages(writer: ObjectWriter, page: EncodedPage): Record<string, PDFRef> {
  const { jpegImage, jbig2Image } = page;
  const images: Record<string, PDFRef> = {};
  if (jpegImage) images.Color = addImage(writer, jpegImage, JPEG_FORMAT);
  if (jbig2Image) {
    images.Bitonal = addImage(writer, jbig2Image, jpegImage ? STENCIL_FORMAT : BITONAL_FORMAT);
  }
  return images;
}

/** Maps a coordinate space of `size` onto `bounds`. */
function formatTransform(size: Size, bounds: Rect): string {
  const matrix = [bounds.width / size.width, 0, 0, bounds.height / size.height, bounds.x, bounds.y];
  return `${matrix.map(roundNumber).join(' ')} cm`;
}

export function addPage(context: DocumentContext, page: EncodedPage): PDFRef {
  const { writer, fontWriter, pageTree, paperSize } = context;
  const { textLayer } = page;
  const imageSize = getPageImageSize(page);
  const { pageSize, imageBounds } = computePageLayout(imageSize, paperSize);

  const images = addImages(writer, page);
  const operators = [
    'q',
    formatTransform({ width: 1, height: 1 }, imageBounds),
    ...Object.keys(images).map((name) => `/${name} Do`),
    'Q',
    // The text layer, which follows, was encoded for the automatic page size.
    formatTransform(computeAutomaticPageSize(imageSize), imageBounds),
  ];
  const contents = [writer.addStream({}, typedArrayFor(`${operators.join(' ')}\n`))];
  const resources: Dictionary = { XObject: images };
  if (textLayer) {
    contents.push(writer.addStream({ Filter: 'FlateDecode' }, textLayer.content));
    resources.Font = { [FONT_RESOURCE_NAME]: fontWriter.resolveFont(textLayer.toUnicodeCmap) };
  }
  return writer.addDictionary({
    Type: 'Page',
    Parent: pageTree,
    MediaBox: [0, 0, pageSize.width, pageSize.height].map(roundNumber),
    Resources: resources,
    Contents: contents,
  });
}
