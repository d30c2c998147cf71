import { Buffer } from 'node:buffer';
import type { UriAccess } from '../../dev/node/diskAccess';
import { consumeImage, openImage, transcodeImage } from '../../dev/node/rasterImage';
import { AppError } from '../../src/core/model/appError';
import type { Size } from '../../src/core/model/geometry';
import type { SkiaApi } from '../../src/core/model/skiaApi';
import type { PdfRasterizer, PdfSource } from '../../src/services/pdfRasterizer';

export const FAKE_PDF_HEADER = '%PDF-1.7\n';
/** At 300 dpi, a rasterized page keeps the small size of its fixture. */
const POINTS_PER_PIXEL = 72 / 300;

/** The JSON that follows FAKE_PDF_HEADER. */
export interface FakePdf {
  password: string | null;
  base64Pages: string[];
}

/** Reads the files of `createPdfFixture`. Any other file is `unreadableFile`. */
export class FakePdfRasterizer implements PdfRasterizer {
  constructor(
    private readonly skia: SkiaApi,
    private readonly uriAccess: UriAccess,
  ) {}

  async readPageSizes(source: PdfSource): Promise<Size[]> {
    return (await this.readPages(source)).map((bytes) =>
      consumeImage(openImage(this.skia, bytes), (image) => ({
        width: image.width() * POINTS_PER_PIXEL,
        height: image.height() * POINTS_PER_PIXEL,
      })),
    );
  }

  async renderPage(source: PdfSource, pageIndex: number, size: Size, targetUri: string) {
    const pages = await this.readPages(source);
    await this.uriAccess.writeUri(targetUri, transcodeImage(this.skia, pages[pageIndex], { size }));
  }

  private async readPages({ uri, password }: PdfSource): Promise<Uint8Array[]> {
    const content = Buffer.from(await this.uriAccess.readUri(uri)).toString();
    if (!content.startsWith(`${FAKE_PDF_HEADER}{`)) {
      throw new AppError('unreadableFile', `uri "${uri}" is not a PDF fixture`);
    }
    const pdf: FakePdf = JSON.parse(content.slice(FAKE_PDF_HEADER.length));
    if (pdf.password !== null && password !== pdf.password) {
      const code = password === null ? 'passwordRequired' : 'passwordIncorrect';
      throw new AppError(code, `uri "${uri}" is locked`);
    }
    return pdf.base64Pages.map((page) => Buffer.from(page, 'base64'));
  }
}
