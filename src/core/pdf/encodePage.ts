import type { PageLayers } from '../model/pageLayers';
import type { RedactedPageText } from '../model/recognition';
import type { YieldIfDue } from '../model/timeSlice';
import { getPageImageSize, serializePage } from './encodedPage';
import { encodeJbig2 } from './jbig2/encodeJbig2';
import { computeAutomaticPageSize } from './pageLayout';
import { encodeTextLayer } from './textLayer/encodeTextLayer';

/**
 * Compresses a page into the file that `writePdf` reads. The file depends on neither the paper size
 * nor the other pages, so it stays valid when those change.
 */
export async function encodePage(
  { colorImage, foregroundMask }: PageLayers,
  text: RedactedPageText,
  yieldIfDue: YieldIfDue,
): Promise<Uint8Array> {
  const jbig2Image = foregroundMask && {
    width: foregroundMask.width,
    height: foregroundMask.height,
    bytes: await encodeJbig2(foregroundMask, yieldIfDue),
  };
  const images = { jpegImage: colorImage, jbig2Image };
  const pageSize = computeAutomaticPageSize(getPageImageSize(images));
  const textLayer = await encodeTextLayer(text, pageSize, yieldIfDue);
  return serializePage({ ...images, textLayer });
}
