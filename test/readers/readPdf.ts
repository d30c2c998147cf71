import type { Point, Rect, Size } from '../../src/core/model/geometry';
import { runReaderProcess } from './runReaderProcess';

/** Rows from the top, with 4 bytes a pixel. */
export interface RgbaImage extends Size {
  rgba: Uint8Array;
}

/** `rgba` is empty unless `decodeImages` is set. */
export interface PdfImage extends RgbaImage {
  filter: string;
  bitsPerComponent: number;
  componentCount: number;
}

/** In points from the page's top left. */
interface PdfWord extends Rect {
  text: string;
}

/** `width` and `height` are points. */
export interface PdfPage extends Size {
  /** Lines are separated by "\n". */
  text: string;
  words: PdfWord[];
  /** In painting order. */
  images: PdfImage[];
  /** 0 × 0 unless `renderScale` is set. */
  rendering: RgbaImage;
}

export interface PdfContents {
  title: string;
  pages: PdfPage[];
}

export interface ReadPdfOptions {
  decodeImages?: boolean;
  /** Pixels per point. */
  renderScale?: number;
}

/** Reads a PDF with PDFium. Throws when it cannot be opened. */
export function readPdf(pdfBytes: Uint8Array, options: ReadPdfOptions = {}): PdfContents {
  return runReaderProcess('pdfiumReader.ts', pdfBytes, options);
}

/** The red, green and blue values at a normalized `point`. */
export function getPixel({ width, height, rgba }: RgbaImage, point: Point): number[] {
  if (rgba.length === 0) throw new Error('rgba is empty: set decodeImages or renderScale');
  const offset = 4 * (Math.floor(point.y * height) * width + Math.floor(point.x * width));
  return [...rgba.subarray(offset, offset + 3)];
}
