import {
  createBitmap,
  createEncodedPage,
  createScannedPdf,
  createSolidJpeg,
} from '../../../test/fixtures/createScannedPdf';
import { getPixel, readPdf } from '../../../test/readers/readPdf';
import { estimatePdfByteCount } from './estimatePdfByteCount';
import { writePdf } from './writePdf';

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
const BLUE = [0, 0, 254];
const BLUE_JPEG = createSolidJpeg({ width: 50, height: 70 }, BLUE);
const TOP_LEFT_MASK = createBitmap({ width: 101, height: 140 }, (x, y) => x < 50 && y < 70);
const OPTIONS = { title: 'Scan', createdAt: new Date(0), paperSize: 'auto' } as const;

function createNumberedPages(pageCount: number) {
  const word = { x: 0.1, y: 0.1, width: 0.1, height: 0.02 };
  return Array.from({ length: pageCount }, (_, index) =>
    createEncodedPage({ lines: [{ words: [{ ...word, text: String(index) }] }] }),
  );
}

describe('writePdf', () => {
  it('stores a Black & White page as one image of 1 bit and 1 component', async () => {
    const pdf = await createScannedPdf([createEncodedPage({ foregroundMask: TOP_LEFT_MASK })]);
    expect(readPdf(pdf).pages[0].images).toMatchObject([
      { width: 101, height: 140, filter: 'JBIG2Decode', bitsPerComponent: 1, componentCount: 1 },
    ]);
  });

  it('stores a JPEG byte for byte', async () => {
    const pdf = await createScannedPdf([createEncodedPage({ colorImage: BLUE_JPEG })]);
    expect(pdf.includes(Buffer.from(BLUE_JPEG.bytes))).toBe(true);
  });

  it('renders a mix of Black & White, Document and Photo pages', async () => {
    const pdf = await createScannedPdf([
      createEncodedPage({ foregroundMask: TOP_LEFT_MASK }),
      createEncodedPage({ foregroundMask: TOP_LEFT_MASK, colorImage: BLUE_JPEG }),
      createEncodedPage({ colorImage: BLUE_JPEG }),
    ]);
    const colors = readPdf(pdf, { renderScale: 0.2 }).pages.map(({ rendering }) => [
      getPixel(rendering, { x: 0.25, y: 0.25 }),
      getPixel(rendering, { x: 0.75, y: 0.75 }),
    ]);
    expect(colors).toEqual([
      [BLACK, WHITE],
      [BLACK, BLUE],
      [BLUE, BLUE],
    ]);
  });

  it('gives 300 dpi images of A4 and Letter their paper sizes', async () => {
    const pdf = await createScannedPdf([
      createEncodedPage({ foregroundMask: createBitmap({ width: 2480, height: 3508 }) }),
      createEncodedPage({ foregroundMask: createBitmap({ width: 2550, height: 3300 }) }),
    ]);
    const sizes = readPdf(pdf).pages.map(({ width, height }) => [width, height].map(Math.round));
    expect(sizes).toEqual([
      [595, 842],
      [612, 792],
    ]);
  });

  it('stores a title of any script', async () => {
    const title = 'Rechnung (März) \\ 請求書 😀';
    expect(readPdf(await createScannedPdf([createEncodedPage()], { title })).title).toBe(title);
  });

  it('names no author, app or library', async () => {
    const pdf = await createScannedPdf(createNumberedPages(1));
    expect(pdf.toString('latin1')).not.toMatch(/\/(Author|Creator|Producer|Metadata|ID)\b/);
  });

  it('keeps 200 pages in order', async () => {
    const { pages } = readPdf(await createScannedPdf(createNumberedPages(200)));
    expect(pages.map(({ text }) => Number(text))).toEqual([...Array(200).keys()]);
  });

  it('shares one font among pages of the same script', async () => {
    const pdf = await createScannedPdf(createNumberedPages(3));
    expect(pdf.toString('latin1').match(/\/Type0/g)).toHaveLength(1);
  });

  it('returns the number of bytes written', async () => {
    const write = jest.fn();
    const byteCount = await writePdf({
      ...OPTIONS,
      pageCount: 2,
      readPage: () => createEncodedPage(),
      write,
    });
    expect(byteCount).toBe(Buffer.concat(write.mock.calls.flat()).length);
  });

  it('writes 20 small pages in one call', async () => {
    const write = jest.fn();
    await writePdf({ ...OPTIONS, pageCount: 20, readPage: () => createEncodedPage(), write });
    expect(write).toHaveBeenCalledTimes(1);
  });

  it('writes a large page before it reads the next', async () => {
    const colorImage = { width: 10, height: 10, bytes: new Uint8Array(600_000) };
    const write = jest.fn();
    const readPage = jest.fn(() => createEncodedPage({ colorImage }));
    await writePdf({ ...OPTIONS, pageCount: 2, readPage, write });
    expect(write.mock.invocationCallOrder[0]).toBeLessThan(readPage.mock.invocationCallOrder[1]);
  });

  it('stops at the page for which readPage rejects', async () => {
    const error = new Error('cancelled');
    const readPage = jest.fn().mockReturnValueOnce(createEncodedPage()).mockRejectedValue(error);
    await expect(writePdf({ ...OPTIONS, pageCount: 9, readPage, write: jest.fn() })).rejects.toBe(
      error,
    );
    expect(readPage).toHaveBeenCalledTimes(2);
  });

  it.each([0, 10, -1])(
    'rejects with pageUnreadable for a page file cut at offset %d',
    async (end) => {
      const page = await createEncodedPage();
      await expect(createScannedPdf([page, page.subarray(0, end)])).rejects.toMatchObject({
        code: 'pageUnreadable',
        parameters: { pageNumber: 2 },
      });
    },
  );
});

describe('estimatePdfByteCount', () => {
  it.each([1, 20])('is within 200 bytes a page for %d pages', async (pageCount) => {
    const pages = await Promise.all(createNumberedPages(pageCount));
    const estimate = estimatePdfByteCount(pages.map(({ length }) => length));
    const { length } = await createScannedPdf(pages);
    expect(Math.abs(estimate - length)).toBeLessThan(200 * pageCount);
  });
});
