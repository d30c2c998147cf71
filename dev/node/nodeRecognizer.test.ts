import type { Rotation } from '../../src/core/model/geometry';
import { createTemporaryDirectory } from '../../test/fixtures/createTemporaryDirectory';
import { renderSamplePage } from '../samples/renderSamplePage';
import { createParagraph, type PageElement } from '../samples/samplePage';
import { createDiskFileStorage } from './diskFileStorage';
import { loadSkia } from './loadSkia';
import { createNodeRecognizer, type NodeRecognizer } from './nodeRecognizer';
import { encodeJpeg, transformImage } from './rasterImage';

const LINES = ['Thank you for your order', 'Mit freundlichen Grüßen'];

let recognizer: NodeRecognizer;
beforeAll(async () => {
  recognizer = createNodeRecognizer(await loadSkia());
});
afterAll(() => recognizer.terminateWorkers());

async function writePage(elements: PageElement[], rotation: Rotation = 0) {
  const skia = await loadSkia();
  const size = { width: 300, height: 160 };
  const { image } = await renderSamplePage(skia, { size, backgroundColor: 'white', elements });
  const fileStorage = createDiskFileStorage(createTemporaryDirectory());
  await fileStorage.writeFile('page.jpg', encodeJpeg(transformImage(skia, image, { rotation })));
  return fileStorage.getUri('page.jpg');
}

test('recognizeText reads English and German by default', async () => {
  const imageUri = await writePage(createParagraph(60, LINES));

  const { lines } = await recognizer.recognizeText(imageUri, []);

  expect(lines.map(({ words }) => words.map(({ text }) => text).join(' '))).toEqual(LINES);
});

test.each([
  [0, 0],
  [270, 90],
  [180, 180],
  [90, 270],
] as const)('uprightRotation is %i for a page turned by %i°', async (expected, rotation) => {
  const imageUri = await writePage(createParagraph(60, LINES), rotation);

  const { uprightRotation } = await recognizer.recognizeText(imageUri, []);

  expect(uprightRotation).toBe(expected);
});

test('readQrCodes returns the bytes and the normalized bounds', async () => {
  const imageUri = await writePage([{ payload: 'BCD', x: 150, y: 40, side: 80 }]);

  const qrCodes = await recognizer.readQrCodes(imageUri);

  const bounds = { x: expect.closeTo(0.5), y: expect.closeTo(0.25), height: expect.closeTo(0.5) };
  expect(qrCodes).toMatchObject([{ bytes: [66, 67, 68], bounds }]);
});

test('readQrCodes returns the bounds of a code that is too damaged to decode', async () => {
  const imageUri = await writePage([
    { payload: 'BCD '.repeat(12), x: 150, y: 40, side: 80 },
    { svgPath: 'M174 64H230V98H174Z', color: 'black' },
  ]);

  const qrCodes = await recognizer.readQrCodes(imageUri);

  const bounds = { x: expect.closeTo(0.5), y: expect.closeTo(0.25), height: expect.closeTo(0.5) };
  expect(qrCodes).toMatchObject([{ bytes: [], bounds }]);
});
