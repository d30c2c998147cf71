import { loadSkia } from '../../../dev/node/loadSkia';
import { BODY_TEXT, drawPage } from '../../../test/imaging/drawPage';
import { trackSkiaObjects } from '../../../test/imaging/trackSkiaObjects';
import { getRectCorners } from '../model/geometry';
import { PAGE_MODES, type PageGeometry } from '../model/page';
import type { SkiaApi } from '../model/skiaApi';
import { createYieldIfDue } from '../model/timeSlice';
import { composePageImage } from './composePageImage';
import { detectGeometry } from './detectGeometry';
import { renderPageLayers } from './renderPageLayers';
import { renderPreviews } from './renderPreviews';
import { renderRecognitionImage } from './renderRecognitionImage';

const GEOMETRY: PageGeometry = {
  corners: getRectCorners({ x: 0.01, y: 0.01, width: 0.98, height: 0.98 }),
  skewDegrees: 0.5,
  rotation: 0,
};
const REDACTION_RECTS = [{ x: 0.1, y: 0.1, width: 0.3, height: 0.1 }];

let skia: SkiaApi;
beforeAll(async () => {
  skia = await loadSkia();
});

async function runEveryStage(trackedSkia: SkiaApi, yieldIfDue = createYieldIfDue()) {
  const page = drawPage(skia, {
    size: { width: 80, height: 90 },
    paperColor: '#DDD8CC',
    texts: BODY_TEXT,
  });
  await detectGeometry(trackedSkia, page.source, { isSourceCropped: false }, yieldIfDue);
  await renderRecognitionImage(trackedSkia, page.source, GEOMETRY, yieldIfDue);
  for (const mode of PAGE_MODES) {
    const input = { ...page, mode, geometry: GEOMETRY, redactionRects: REDACTION_RECTS };
    const { layers } = await renderPageLayers(trackedSkia, input, yieldIfDue);
    composePageImage(trackedSkia, layers).dispose();
  }
  renderPreviews(trackedSkia, page.source);
}

test('no Skia object is alive after every stage has run', async () => {
  const { trackedSkia, liveObjects } = trackSkiaObjects(skia);
  let peakCount = 0;
  await runEveryStage(trackedSkia, async () => {
    peakCount = Math.max(peakCount, liveObjects.size);
  });
  expect(peakCount).toBeGreaterThan(0);
  expect(liveObjects.size).toBe(0);
});

test.each([5, 30, 70, 110, 150])(
  'no Skia object is alive after the allocation of surface %d fails',
  async (failingCount) => {
    let surfaceCount = 0;
    const makeOffscreen = (width: number, height: number) =>
      ++surfaceCount === failingCount ? null : skia.Surface.MakeOffscreen(width, height);
    const { trackedSkia, liveObjects } = trackSkiaObjects({
      ...skia,
      Surface: { ...skia.Surface, MakeOffscreen: makeOffscreen },
    });
    await expect(runEveryStage(trackedSkia)).rejects.toThrow('MakeOffscreen failed');
    expect(liveObjects.size).toBe(0);
  },
);

test('no Skia object is alive after a cancellation', async () => {
  const { trackedSkia, liveObjects } = trackSkiaObjects(skia);
  await expect(
    runEveryStage(trackedSkia, createYieldIfDue(AbortSignal.abort())),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(liveObjects.size).toBe(0);
});
