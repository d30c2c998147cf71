import { decode, encode } from 'jpeg-js';
import { loadSkia } from '../../../dev/node/loadSkia';
import { decodeJpeg, measureColorError } from '../../../test/imaging/measurePixels';
import { trackSkiaObjects } from '../../../test/imaging/trackSkiaObjects';
import { createStrokeFixture, encodeWhitePhoto } from '../../../test/markup/markupFixtures';
import type { RgbaPixels } from '../imaging/skia/pixels';
import type { Stroke } from '../model/markup';
import { createStroke } from './brush';
import { mapToPhotoPixels } from './photoPoint';
import { renderMarkup } from './renderMarkup';

const RED = [255, 0, 0];
const WHITE = [255, 255, 255];
const SMALL_SIZE = { width: 200, height: 200 };

async function renderOnWhite(strokes: Stroke[], size = SMALL_SIZE) {
  const skia = await loadSkia();
  return decodeJpeg(renderMarkup(skia, encodeWhitePhoto(skia, size), strokes));
}

function expectColor(pixels: RgbaPixels, x: number, y: number, expected: number[]) {
  const { width, height } = pixels;
  const rect = { x: x / width, y: y / height, width: 0.5 / width, height: 0.5 / height };
  expect(measureColorError(pixels, rect, expected)).toBeLessThan(24);
}

describe('renderMarkup', () => {
  it('puts a stroke from a 400 px view into the pixels of a 4000 × 3000 photo', async () => {
    const size = { width: 4000, height: 3000 };
    const points = [100, 200, 300].map((x) => mapToPhotoPixels({ x: x / 400, y: 75 / 300 }, size));
    const stroke = createStroke({ tool: 'pen', color: '#FF0000', size: 'medium' }, size, points);

    const pixels = await renderOnWhite([stroke], size);

    expect([pixels.width, pixels.height]).toEqual([4000, 3000]);
    // The stroke is 28 px wide, so it covers x 986..3014 and y 736..764.
    for (const x of [990, 3010]) expectColor(pixels, x, 750, RED);
    for (const y of [740, 760]) expectColor(pixels, 2000, y, RED);
    for (const x of [982, 3018]) expectColor(pixels, x, 750, WHITE);
    for (const y of [732, 768]) expectColor(pixels, 2000, y, WHITE);
  });

  it('draws a round dot for a single point', async () => {
    const pixels = await renderOnWhite([createStrokeFixture([[100, 100]], { width: 60 })]);

    expectColor(pixels, 125, 100, RED);
    expectColor(pixels, 126, 126, WHITE);
  });

  it('does not darken a highlighter stroke where it crosses itself', async () => {
    // prettier-ignore
    const loop = [[20, 100], [180, 100], [180, 100], [100, 20], [100, 20], [100, 180]];

    const pixels = await renderOnWhite([
      createStrokeFixture(loop, { tool: 'highlighter', width: 24 }),
    ]);

    expectColor(pixels, 50, 100, [255, 153, 153]);
    expectColor(pixels, 100, 100, [255, 153, 153]);
  });

  it("leaves out the photo's EXIF data", async () => {
    const exifBuffer = Buffer.from('\0GPSLatitude 52.52');
    const rawImage = { width: 8, height: 8, data: Buffer.alloc(256, 255), exifBuffer };
    const photoBytes = encode(rawImage).data;
    expect(decode(photoBytes)).toHaveProperty('exifBuffer', expect.anything());

    const { bytes } = renderMarkup(await loadSkia(), photoBytes, []);

    expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/Exif|GPS/);
  });

  it('disposes of every Skia object', async () => {
    const skia = await loadSkia();
    const { trackedSkia, liveObjects } = trackSkiaObjects(skia);

    renderMarkup(trackedSkia, encodeWhitePhoto(skia, SMALL_SIZE), [createStrokeFixture([[1, 1]])]);

    expect(liveObjects.size).toBe(0);
  });
});
