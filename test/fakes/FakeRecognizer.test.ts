import { mapLines, ROTATION_MAPPINGS } from '../../dev/node/mapBounds';
import { drawImage, encodeJpeg, openImage } from '../../dev/node/rasterImage';
import type { Rect } from '../../src/core/model/geometry';
import type { TextLine } from '../../src/core/model/recognition';
import { createPageFixture } from '../fixtures/createPageFixture';
import { createFakeServices, type FakeServices } from './createFakeServices';

let services: FakeServices;
beforeEach(async () => {
  services = await createFakeServices();
});

const listWords = (lines: TextLine[]) =>
  lines.flatMap(({ words }) => words.map(({ text }) => text));

function expectSameBounds(actual: Rect, expected: Rect) {
  for (const key of ['x', 'y', 'width', 'height'] as const) {
    expect(actual[key]).toBeCloseTo(expected[key], 2);
  }
}

test('identifies a page fixture by its pixels, not by its URI or the call order', async () => {
  createPageFixture(services, { lines: ['Page A'] });
  const { bytes } = createPageFixture(services, { lines: ['Page B'] });
  const { uri } = services.fileStorage.addExternalFile('copy.jpg', null, bytes);

  const { lines } = await services.recognizer.recognizeText(uri, []);

  expect(listWords(lines)).toEqual(['Page', 'B']);
});

test.each([
  [0, 0],
  [90, 270],
  [180, 180],
  [270, 90],
] as const)('reads a page turned by %i° with uprightRotation %i', async (rotation, expected) => {
  const page = createPageFixture(services, { lines: ['Invoice 42'], rotation });

  const { lines, uprightRotation } = await services.recognizer.recognizeText(page.uri, []);

  expect(uprightRotation).toBe(expected);
  expectSameBounds(
    lines[0].words[1],
    mapLines(page.lines, ROTATION_MAPPINGS[rotation])[0].words[1],
  );
});

test('returns only the content that a crop to the lower half keeps', async () => {
  const { skia, fileStorage, recognizer } = services;
  const page = createPageFixture(services, { lines: ['Heading'], qrPayloads: ['A'] });
  const lowerHalf = drawImage(skia, { width: 800, height: 566 }, (canvas) => {
    canvas.scale(2, 2);
    canvas.drawImage(openImage(skia, page.bytes), 0, -283);
  });
  const { uri } = fileStorage.addExternalFile('crop.jpg', null, encodeJpeg(lowerHalf));

  const { lines } = await recognizer.recognizeText(uri, []);
  const [qrCode] = await recognizer.readQrCodes(uri);

  const { bounds } = page.qrCodes[0];
  expect(lines).toEqual([]);
  expectSameBounds(qrCode.bounds, { ...bounds, y: bounds.y * 2 - 1, height: bounds.height * 2 });
});
