import { type PDFiumDocument, PDFiumLibrary } from '@hyzyla/pdfium';
import { AppError } from '../../src/core/model/appError';
import type { SkiaApi } from '../../src/core/model/skiaApi';
import type { PdfRasterizer, PdfSource } from '../../src/services/pdfRasterizer';
import { diskUriAccess } from './diskAccess';
import { consumeImage, encodeJpeg, RGBA_FORMAT } from './rasterImage';

let libraryPromise: Promise<PDFiumLibrary> | undefined;

async function openDocument({ uri, password }: PdfSource): Promise<PDFiumDocument> {
  libraryPromise ??= PDFiumLibrary.init();
  const [library, bytes] = await Promise.all([libraryPromise, diskUriAccess.readUri(uri)]);
  try {
    return await library.loadDocument(bytes, password ?? undefined);
  } catch (error) {
    // The library reports PDFium's error code only through the message.
    const isLocked = String(error).includes('Password required');
    const passwordCode = password === null ? 'passwordRequired' : 'passwordIncorrect';
    throw new AppError(isLocked ? passwordCode : 'unreadableFile', `uri "${uri}": ${error}`);
  }
}

export function createPdfiumRasterizer(skia: SkiaApi): PdfRasterizer {
  return {
    async readPageSizes(source) {
      const document = await openDocument(source);
      try {
        return Array.from(document.pages(), (page) => {
          const { originalWidth: width, originalHeight: height } = page.getOriginalSize();
          if (width > 0 && height > 0) return { width, height };
          throw new AppError('unreadableFile', `pageIndex ${page.number} has no size`);
        });
      } finally {
        document.destroy();
      }
    },

    async renderPage(source, pageIndex, { width, height }, targetUri) {
      const document = await openDocument(source);
      try {
        const { data } = await document
          .getPage(pageIndex)
          .render({ width, height, scale: 1, render: 'bitmap', renderFormFields: true });
        const imageInfo = { width, height, ...RGBA_FORMAT };
        const image = skia.Image.MakeImage(imageInfo, skia.Data.fromBytes(data), width * 4);
        if (!image) throw new Error(`cannot allocate a ${width} × ${height} image`);
        await diskUriAccess.writeUri(targetUri, consumeImage(image, encodeJpeg));
      } finally {
        document.destroy();
      }
    },
  };
}
