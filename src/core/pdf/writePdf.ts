import { PDFHexString, PDFString, type PDFRef } from 'pdf-lib/cjs';
import { AppError } from '../model/appError';
import type { PaperSize } from '../model/settings';
import { createYieldIfDue } from '../model/timeSlice';
import { parsePage, type EncodedPage } from './encodedPage';
import { ObjectWriter } from './objectWriter';
import { addPage } from './pageObjects';
import { FontWriter } from './textLayer/fontWriter';

interface WritePdfOptions {
  title: string;
  createdAt: Date;
  paperSize: PaperSize;
  pageCount: number;
  /** Returns a result of `encodePage`. It is called once a page, in order. Reject to cancel. */
  readPage(pageIndex: number): Promise<Uint8Array>;
  /** Appends to the file. `bytes` is not reused. */
  write(bytes: Uint8Array): Promise<void>;
}

/** Each write crosses into native code, so small pages are written together. */
const MIN_WRITE_BYTE_COUNT = 512 * 1024;

function parsePageOrThrow(file: Uint8Array, pageIndex: number): EncodedPage {
  const page = parsePage(file);
  if (page) return page;
  throw new AppError(
    'pageUnreadable',
    `the file of pageIndex ${pageIndex} has an invalid length of ${file.length} bytes`,
    { pageNumber: pageIndex + 1 },
  );
}

/** Streams encoded pages into a PDF, with about one page in memory. Returns its byte count. */
export async function writePdf(options: WritePdfOptions): Promise<number> {
  const { title, createdAt, paperSize, pageCount, readPage, write } = options;
  if (pageCount < 1) throw new Error(`pageCount ${pageCount} is less than 1`);

  const yieldIfDue = createYieldIfDue();
  const writer = new ObjectWriter(write);
  const pageTree = writer.reserveReference();
  const context = { writer, fontWriter: new FontWriter(writer), pageTree, paperSize };
  const pages: PDFRef[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pages.push(addPage(context, parsePageOrThrow(await readPage(pageIndex), pageIndex)));
    if (writer.pendingByteCount >= MIN_WRITE_BYTE_COUNT) await writer.flushBytes();
    await yieldIfDue();
  }

  writer.addDictionary({ Type: 'Pages', Kids: pages, Count: pageCount }, pageTree);
  writer.addTrailer({
    Root: writer.addDictionary({ Type: 'Catalog', Pages: pageTree }),
    Info: writer.addDictionary({
      Title: PDFHexString.fromText(title),
      CreationDate: PDFString.fromDate(createdAt),
    }),
  });
  await writer.flushBytes();
  return writer.byteCount;
}
