import { createEncodedPage, createScannedPdf } from '../fixtures/createScannedPdf';
import { isTextInPdf } from './listPdfStreams';

describe('isTextInPdf', () => {
  it.each([
    [true, 'in the text layer', 'DE8937'],
    [true, 'in the title', 'März'],
    [false, 'that is absent', 'SECRET'],
  ])('returns %p for text %s', async (expected, _, text) => {
    const words = [{ text: 'DE89370400', x: 0.1, y: 0.1, width: 0.3, height: 0.02 }];
    const pdf = await createScannedPdf([createEncodedPage({ lines: [{ words }] })], {
      title: 'Strom März',
    });
    expect(await isTextInPdf(pdf, text)).toBe(expected);
  });
});
