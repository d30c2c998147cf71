import type { Size } from '../core/model/geometry';

export interface PdfSource {
  uri: string;
  password: string | null;
}

/** Methods reject with an AppError: `unreadableFile`, `passwordRequired` or `passwordIncorrect`. */
export interface PdfRasterizer {
  /** The size in points of each page's crop box, after the page's rotation. */
  readPageSizes(source: PdfSource): Promise<Size[]>;
  /**
   * Writes one page over white to `targetUri`, as a JPEG of exactly `pixelSize`. Creates the parent
   * directories of `targetUri`. `pageIndex` starts at 0.
   */
  renderPage(
    source: PdfSource,
    pageIndex: number,
    pixelSize: Size,
    targetUri: string,
  ): Promise<void>;
}
