import { loadSkia } from '../../../dev/node/loadSkia';
import { BODY_TEXT, drawPage } from '../../../test/imaging/drawPage';
import { decodeJpeg, measureRange } from '../../../test/imaging/measurePixels';
import { IDENTITY_GEOMETRY } from '../model/page';
import { createYieldIfDue } from '../model/timeSlice';
import { renderRecognitionImage } from './renderRecognitionImage';

test('shows every word of a shaded page as dark text on white', async () => {
  const skia = await loadSkia();
  const { source, wordRects } = drawPage(skia, {
    paperColor: '#D8CFB8',
    texts: BODY_TEXT,
    hasShadow: true,
  });
  const page = decodeJpeg(
    await renderRecognitionImage(skia, source, IDENTITY_GEOMETRY, createYieldIfDue()),
  );
  const contrasts = wordRects
    .map((rect) => measureRange(page, rect))
    .map(({ min, max }) => max - min);
  expect(Math.min(...contrasts)).toBeGreaterThan(200);
});
