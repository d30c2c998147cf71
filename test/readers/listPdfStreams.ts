import { inflateSync } from 'node:zlib';
import {
  ParseSpeeds,
  PDFDict,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFRawStream,
  PDFString,
} from 'pdf-lib/cjs';

interface PdfStream {
  /** In PDF syntax. */
  dictionary: string;
  storedByteCount: number;
  /** Inflated for FlateDecode. JPEG and JBIG2 data stays encoded: `readPdf` decodes images. */
  bytes: Uint8Array;
}

async function parseObjects(pdfBytes: Uint8Array) {
  // The slower speeds wait for timers, which never fire when they are fake.
  const { context } = await PDFDocument.load(new Uint8Array(pdfBytes), {
    parseSpeed: ParseSpeeds.Fastest,
    throwOnInvalidObject: true,
    updateMetadata: false,
  });
  return context.enumerateIndirectObjects().map(([, object]) => object);
}

/** Every stream in the file, whether or not a page refers to it. */
export async function listPdfStreams(pdfBytes: Uint8Array): Promise<PdfStream[]> {
  return (await parseObjects(pdfBytes))
    .filter((object) => object instanceof PDFRawStream)
    .map(({ dict, contents }) => ({
      dictionary: dict.toString(),
      storedByteCount: contents.length,
      bytes: String(dict.get(PDFName.of('Filter'))).includes('FlateDecode')
        ? new Uint8Array(inflateSync(contents))
        : contents,
    }));
}

/** For leak tests: searches the raw file, every stream and the metadata, as UTF-8 and UTF-16. */
export async function isTextInPdf(pdfBytes: Uint8Array, text: string): Promise<boolean> {
  const strings = (await parseObjects(pdfBytes))
    .flatMap((object) => (object instanceof PDFDict ? object.values() : []))
    .filter((value) => value instanceof PDFString || value instanceof PDFHexString)
    .map((value) => Buffer.from(value.decodeText()));
  const streams = (await listPdfStreams(pdfBytes)).map(({ bytes }) => Buffer.from(bytes));
  const patterns = [Buffer.from(text), Buffer.from(text, 'utf16le').swap16()];
  return [Buffer.from(pdfBytes), ...strings, ...streams].some((bytes) =>
    patterns.some((pattern) => bytes.includes(pattern)),
  );
}
