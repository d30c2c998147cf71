/** The header, font, catalog, metadata and trailer. */
const DOCUMENT_OVERHEAD_BYTE_COUNT = 1770;
/** A page's dictionaries and cross-references, less the parts of its file that are not copied. */
const PAGE_OVERHEAD_BYTE_COUNT = 470;

/** The size of the PDF that `writePdf` assembles, within a few hundred bytes a page. */
export function estimatePdfByteCount(encodedPageByteCounts: number[]): number {
  return encodedPageByteCounts.reduce(
    (total, byteCount) => total + byteCount + PAGE_OVERHEAD_BYTE_COUNT,
    DOCUMENT_OVERHEAD_BYTE_COUNT,
  );
}
