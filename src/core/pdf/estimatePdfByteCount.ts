/** The header, font, catalog, metadata and trailer. */
const DOCUMENT_OVERHEAD_BYTE_COUNT = 2100;
/** A page's dictionaries and cross-references, less the parts of its file that are not copied. */
const PAGE_OVERHEAD_BYTE_COUNT = 500;

/** The size of the PDF that `writePdf` assembles, within about 0.5 kB a page. */
export function estimatePdfByteCount(encodedPageByteCounts: number[]): number {
  return encodedPageByteCounts.reduce(
    (total, byteCount) => total + byteCount + PAGE_OVERHEAD_BYTE_COUNT,
    DOCUMENT_OVERHEAD_BYTE_COUNT,
  );
}
