import { AppError, hasErrorCode } from '../../core/model/appError';
import type { Size } from '../../core/model/geometry';
import { computePdfPagePixelSize, MAX_INPUT_BYTE_COUNT } from '../../core/model/importLimits';
import type { InputFile } from '../../services/inputFile';
import type { PdfRasterizer } from '../../services/pdfRasterizer';
import type { WorkflowServices } from '../../services/services';

/** Writes one page's source image to `targetUri`, and resolves to its size. */
export type PageSourceWriter = (targetUri: string) => Promise<Size>;

/** Resolves to null when the user gives no password. */
export type RequestPassword = (request: {
  fileName: string;
  isRetry: boolean;
}) => Promise<string | null>;

/** Senders that do not know a file's type use the last two, so such a file may be an image. */
const IMAGE_MIME_TYPE_PATTERN = /^(image\/|\*\/\*|application\/octet-stream)/i;

export function isPdfFile({ name, mimeType }: InputFile): boolean {
  return mimeType === 'application/pdf' || /\.pdf$/i.test(name);
}

async function listPdfPageSources(
  pdfRasterizer: PdfRasterizer,
  file: InputFile,
  password: string | null,
  requestPassword?: RequestPassword,
): Promise<PageSourceWriter[]> {
  const source = { uri: file.uri, password };
  try {
    const pointSizes = await pdfRasterizer.readPageSizes(source);
    return pointSizes
      .map(computePdfPagePixelSize)
      .map((pixelSize, pageIndex) => async (targetUri) => {
        await pdfRasterizer.renderPage(source, pageIndex, pixelSize, targetUri);
        return pixelSize;
      });
  } catch (error) {
    if (!requestPassword || !hasErrorCode(error, 'passwordRequired', 'passwordIncorrect')) {
      throw error;
    }
    const nextPassword = await requestPassword({ fileName: file.name, isRetry: password !== null });
    if (nextPassword === null) throw error;
    return listPdfPageSources(pdfRasterizer, file, nextPassword, requestPassword);
  }
}

/** One writer for an image, and one for each page of a PDF. Nothing is decoded yet. */
export async function listPageSources(
  { imageDecoder, pdfRasterizer }: WorkflowServices,
  file: InputFile,
  requestPassword?: RequestPassword,
): Promise<PageSourceWriter[]> {
  if (file.byteCount === 0) throw new AppError('emptyFile', 'byteCount is 0');
  if (file.byteCount !== null && file.byteCount > MAX_INPUT_BYTE_COUNT) {
    throw new AppError(
      'fileTooLarge',
      `byteCount ${file.byteCount} exceeds MAX_INPUT_BYTE_COUNT ${MAX_INPUT_BYTE_COUNT}`,
    );
  }
  if (isPdfFile(file)) {
    const writers = await listPdfPageSources(pdfRasterizer, file, null, requestPassword);
    if (writers.length === 0) throw new AppError('emptyFile', 'pageCount is 0');
    return writers;
  }
  if (file.mimeType && !IMAGE_MIME_TYPE_PATTERN.test(file.mimeType)) {
    throw new AppError('unsupportedFile', `mimeType ${file.mimeType} is not an image or a PDF`);
  }
  return [(targetUri) => imageDecoder.normalizeImage(file.uri, targetUri)];
}
