import { consumeImage, drawImage, encodeJpeg } from '../../../dev/node/rasterImage';
import { createPaint } from '../../../dev/samples/drawText';
import { listPageIds, listPages, saveAndReadPages } from '../../../test/drafts/draftActions';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { createPageFixture, findTextBounds } from '../../../test/fixtures/createPageFixture';
import { getPixel, type PdfPage } from '../../../test/readers/readPdf';
import { createScannedDraft, startTestRuntime } from '../../../test/support/startTestRuntime';
import { waitUntil } from '../../../test/support/waitUntil';
import { getRectCorners } from '../../core/model/geometry';
import type { Runtime } from '../runtime';
import { waitForPages } from '../saving/waitForPages';
import { rotatePage } from './editPages';

const [RED, GREEN, BLUE, YELLOW] = ['#f00', '#0f0', '#00f', '#ff0'];

/** A 400 × 300 image whose quadrants are red, green, blue and yellow, clockwise from the top left. */
function createQuadrantImage({ skia, fileStorage }: FakeServices, name: string) {
  const origins = getRectCorners({ x: 0, y: 0, width: 200, height: 150 });
  const image = drawImage(skia, { width: 400, height: 300 }, (canvas) =>
    [RED, GREEN, BLUE, YELLOW].forEach((color, index) => {
      const { x, y } = origins[index];
      canvas.drawRect(skia.XYWHRect(x, y, 200, 150), createPaint(skia, color));
    }),
  );
  return fileStorage.addExternalFile(name, 'image/jpeg', consumeImage(image, encodeJpeg));
}

/** Clockwise from the top left, with each channel rounded to 0 or 255. */
function readCornerColors({ rendering }: PdfPage) {
  return getRectCorners({ x: 0.05, y: 0.05, width: 0.9, height: 0.9 }).map((corner) => {
    const digits = getPixel(rendering, corner).map((channel) => (channel > 127 ? 'f' : '0'));
    return `#${digits.join('')}`;
  });
}

async function rotateByDegrees(
  runtime: Runtime,
  draftId: string,
  pageIndex: number,
  degrees: number,
) {
  const pageId = listPageIds(runtime, draftId)[pageIndex];
  for (let turn = 0; turn < degrees / 90; turn++) await rotatePage(runtime, draftId, pageId);
}

describe('rotatePage', () => {
  it('positions the text within 3 pt of the printed words after a 180° turn that follows OCR', async () => {
    const { services, runtime } = await startTestRuntime();
    const fixture = createPageFixture(services, { lines: ['Invoice 42'], rotation: 180 });
    const draftId = await createScannedDraft(runtime, [fixture], 'photo');
    await waitForPages(runtime, draftId);

    await rotateByDegrees(runtime, draftId, 0, 180);

    const [{ text, words, width, height }] = await saveAndReadPages(services, runtime, draftId);
    const expectedBounds = findTextBounds(fixture, 'Invoice');
    expect(text).toBe('Invoice 42');
    expect(Math.abs(words[0].x - expectedBounds.x * width)).toBeLessThan(3);
    expect(Math.abs(words[0].y - expectedBounds.y * height)).toBeLessThan(3);
  });

  it('saves two whole portrait pages for landscape images turned by −90° and +90°', async () => {
    const { services, runtime } = await startTestRuntime();
    const files = ['a.jpg', 'b.jpg'].map((name) => createQuadrantImage(services, name));
    const draftId = await createScannedDraft(runtime, files, 'photo');

    await rotateByDegrees(runtime, draftId, 0, 270);
    await rotateByDegrees(runtime, draftId, 1, 90);

    const pages = await saveAndReadPages(services, runtime, draftId, { renderScale: 0.25 });
    expect(pages.map(({ width, height }) => height > width)).toEqual([true, true]);
    expect(pages.map(readCornerColors)).toEqual([
      [GREEN, BLUE, YELLOW, RED],
      [YELLOW, RED, GREEN, BLUE],
    ]);
  });

  it('turns from the detected rotation once detection has finished', async () => {
    const { services, runtime } = await startTestRuntime();
    const fixture = createPageFixture(services, { lines: ['Invoice 42'], rotation: 180 });
    const draftId = await createScannedDraft(runtime, [fixture], 'bw');
    await waitUntil(() => listPages(runtime, draftId)[0].detectedGeometry !== null);

    await rotateByDegrees(runtime, draftId, 0, 90);
    await waitForPages(runtime, draftId);

    expect(listPages(runtime, draftId)[0].output?.rotation).toBe(270);
  });

  it('does not add the detected rotation to a turn made during detection', async () => {
    const { services, runtime } = await startTestRuntime();
    const resumeRecognition = services.recognizer.pauseRecognition();
    const fixture = createPageFixture(services, { lines: ['Invoice 42'], rotation: 270 });
    const draftId = await createScannedDraft(runtime, [fixture], 'bw');
    await waitUntil(() => services.recognizer.textRequests.length > 0);

    await rotateByDegrees(runtime, draftId, 0, 90);
    resumeRecognition();
    await waitForPages(runtime, draftId);

    expect(listPages(runtime, draftId)[0].output?.rotation).toBe(90);
  });
});
