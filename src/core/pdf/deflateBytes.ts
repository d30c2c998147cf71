import { PDFContext } from 'pdf-lib/cjs';

/** The data of a FlateDecode stream. Each character of a string `content` is one byte. */
export function deflateBytes(content: string | Uint8Array): Uint8Array {
  return PDFContext.create().flateStream(content).getContents();
}
