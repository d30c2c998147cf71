import type { PdfJsPage } from './readPdfJsText';
import { serveReader } from './runReaderProcess';

serveReader(async (pdfBytes): Promise<PdfJsPage[]> => {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({
    data: pdfBytes,
    stopAtErrors: true,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;

  const pages: PdfJsPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const content = await (await pdf.getPage(pageNumber)).getTextContent();
    const items = content.items.filter((item) => 'str' in item);
    pages.push({
      text: items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''),
      items: items
        .filter(({ str }) => str.trim() !== '')
        .map(({ str, transform, width }) => ({ text: str, x: transform[4], width })),
    });
  }
  return pages;
});
