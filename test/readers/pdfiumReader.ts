import { uniteRects, type Rect, type Size } from '../../src/core/model/geometry';
import { PdfiumApi } from './PdfiumApi';
import type { PdfContents, PdfImage, PdfPage, ReadPdfOptions, RgbaImage } from './readPdf';
import { serveReader } from './runReaderProcess';

const FPDF_PAGEOBJ_IMAGE = 3;
/** By FPDFBitmap format: unknown, gray, BGR, BGRx and BGRA. */
const BYTES_PER_PIXEL = [0, 1, 3, 4, 4];
const EMPTY_IMAGE: RgbaImage = { width: 0, height: 0, rgba: new Uint8Array(0) };

function readAndDestroyBitmap(api: PdfiumApi, bitmap: number): RgbaImage {
  if (bitmap === 0) throw new Error('PDFium returned a null bitmap');
  const width = api.call('FPDFBitmap_GetWidth', bitmap);
  const height = api.call('FPDFBitmap_GetHeight', bitmap);
  const stride = api.call('FPDFBitmap_GetStride', bitmap);
  const bytesPerPixel = BYTES_PER_PIXEL[api.call('FPDFBitmap_GetFormat', bitmap)];
  const source = api.readBytes(api.call('FPDFBitmap_GetBuffer', bitmap), stride * height);
  api.call('FPDFBitmap_Destroy', bitmap);

  const rgba = new Uint8Array(4 * width * height).fill(255);
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    const offset = Math.floor(pixelIndex / width) * stride + (pixelIndex % width) * bytesPerPixel;
    for (let channel = 0; channel < 3; channel++) {
      rgba[4 * pixelIndex + channel] = source[bytesPerPixel === 1 ? offset : offset + 2 - channel];
    }
  }
  return { width, height, rgba };
}

function readText(api: PdfiumApi, page: number, pageHeight: number) {
  const textPage = api.call('FPDFText_LoadPage', page);
  const characters = Array.from({ length: api.call('FPDFText_CountChars', textPage) }, (_, index) =>
    String.fromCodePoint(api.call('FPDFText_GetUnicode', textPage, index)),
  );
  const codeUnitBounds = characters.flatMap((character, index): Rect[] => {
    const box = api.readStruct(16, 'FPDFText_GetLooseCharBox', textPage, index);
    const [left, top, right, bottom] = [0, 4, 8, 12].map((offset) => box.readFloatLE(offset));
    const bounds = { x: left, y: pageHeight - top, width: right - left, height: top - bottom };
    return Array(character.length).fill(bounds);
  });
  api.call('FPDFText_ClosePage', textPage);

  // PDFium reports a hyphen at the end of a line as U+0002, without the line break.
  const text = characters.join('');
  const words = [...text.matchAll(/[^\s\x02]+\x02?/g)].map(({ 0: word, index }) => ({
    text: word.replace('\x02', '-'),
    ...uniteRects(codeUnitBounds.slice(index, index + word.length)),
  }));
  return { text: text.replaceAll('\r\n', '\n').replaceAll('\x02', '-\n'), words };
}

function readImages(api: PdfiumApi, page: number, options: ReadPdfOptions): PdfImage[] {
  return Array.from({ length: api.call('FPDFPage_CountObjects', page) }, (_, index) =>
    api.call('FPDFPage_GetObject', page, index),
  )
    .filter((object) => api.call('FPDFPageObj_GetType', object) === FPDF_PAGEOBJ_IMAGE)
    .map((image) => {
      const metadata = api.readStruct(28, 'FPDFImageObj_GetImageMetadata', image, page);
      const bitsPerPixel = metadata.readUInt32LE(16);
      const componentCount = Math.ceil(bitsPerPixel / 8);
      const { rgba } = options.decodeImages
        ? readAndDestroyBitmap(api, api.call('FPDFImageObj_GetBitmap', image))
        : EMPTY_IMAGE;
      return {
        width: metadata.readUInt32LE(0),
        height: metadata.readUInt32LE(4),
        filter: api.readString('ascii', 'FPDFImageObj_GetImageFilter', image, 0),
        bitsPerComponent: bitsPerPixel / componentCount,
        componentCount,
        rgba,
      };
    });
}

function renderPage(api: PdfiumApi, page: number, pageSize: Size, scale: number): RgbaImage {
  const width = Math.round(pageSize.width * scale);
  const height = Math.round(pageSize.height * scale);
  const bitmap = api.call('FPDFBitmap_Create', width, height, 0);
  api.call('FPDFBitmap_FillRect', bitmap, 0, 0, width, height, 0xffffffff);
  api.call('FPDF_RenderPageBitmap', bitmap, page, 0, 0, width, height, 0, 0);
  return readAndDestroyBitmap(api, bitmap);
}

function readAndClosePage(api: PdfiumApi, page: number, options: ReadPdfOptions): PdfPage {
  const size = {
    width: api.call('FPDF_GetPageWidth', page),
    height: api.call('FPDF_GetPageHeight', page),
  };
  const contents = {
    ...size,
    ...readText(api, page, size.height),
    images: readImages(api, page, options),
    rendering: options.renderScale ? renderPage(api, page, size, options.renderScale) : EMPTY_IMAGE,
  };
  api.call('FPDF_ClosePage', page);
  return contents;
}

serveReader(async (pdfBytes, options: ReadPdfOptions): Promise<PdfContents> => {
  const api = await PdfiumApi.load();
  const pdf = api.call('FPDF_LoadMemDocument', api.allocateBytes(pdfBytes), pdfBytes.length, 0);
  if (pdf === 0) {
    throw new Error(`PDFium cannot open pdfBytes: error ${api.call('FPDF_GetLastError')}`);
  }
  if (!api.call('FPDF_DocumentHasValidCrossReferenceTable', pdf)) {
    throw new Error('pdfBytes has an invalid cross-reference table');
  }
  const titleKey = api.allocateBytes(Buffer.from('Title\0'));
  return {
    title: api.readString('utf16le', 'FPDF_GetMetaText', pdf, titleKey),
    pages: Array.from({ length: api.call('FPDF_GetPageCount', pdf) }, (_, pageIndex) =>
      readAndClosePage(api, api.call('FPDF_LoadPage', pdf, pageIndex), options),
    ),
  };
});
