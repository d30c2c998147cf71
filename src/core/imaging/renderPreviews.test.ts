import { loadSkia } from '../../../dev/node/loadSkia';
import { drawPage } from '../../../test/imaging/drawPage';
import { decodeJpeg, measureRange } from '../../../test/imaging/measurePixels';
import { renderPreviews } from './renderPreviews';

test('returns a thumbnail 256 pixels wide in the proportions of the page', async () => {
  const skia = await loadSkia();
  const { thumbnail } = renderPreviews(
    skia,
    drawPage(skia, { size: { width: 400, height: 600 } }).source,
  );
  expect(decodeJpeg(thumbnail)).toMatchObject({ width: 256, height: 384 });
});

test('shows all twenty 2 px rules of a page 2480 px wide in the thumbnail', async () => {
  const skia = await loadSkia();
  const size = { width: 2480, height: 200 };
  const rects = Array.from({ length: 20 }, (_, index) => ({
    x: (100 + 113 * index) / size.width,
    y: 0,
    width: 2 / size.width,
    height: 1,
  }));
  const { source } = drawPage(skia, {
    size,
    fills: rects.map((rect) => ({ rect, color: 'black' })),
  });
  const thumbnail = decodeJpeg(renderPreviews(skia, source).thumbnail);
  const ruleLevels = rects.map((rect) => measureRange(thumbnail, rect).min);
  expect(Math.max(...ruleLevels)).toBeLessThan(240);
});
