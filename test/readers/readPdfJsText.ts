import { runReaderProcess } from './runReaderProcess';

export interface PdfJsPage {
  /** Lines are separated by "\n". */
  text: string;
  /** The spans of pdf.js's selectable text, without blank ones. `x` and `width` are points. */
  items: { text: string; x: number; width: number }[];
}

/** Reads the text of each page with pdf.js, the viewer that notes apps embed. */
export function readPdfJsText(pdfBytes: Uint8Array): PdfJsPage[] {
  return runReaderProcess('pdfJsReader.ts', pdfBytes);
}
