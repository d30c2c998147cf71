import fc from 'fast-check';
import { loadSkia } from '../../../../dev/node/loadSkia';
import { drawImage } from '../../../../dev/node/rasterImage';
import { drawText } from '../../../../dev/samples/drawText';
import type { SkiaApi } from '../../model/skiaApi';
import { estimateCharacterIntervals } from './characterLayout';

const SIZE = { width: 1, height: 1 };

/** The center of each character of `word` in Inter, normalized to the word's width. */
function measureCenters(skia: SkiaApi, word: string) {
  const edges = [0];
  drawImage(skia, SIZE, (canvas) => {
    for (let length = 1; length <= word.length; length++) {
      const element = { text: word.slice(0, length), x: 0, y: 0, fontSize: 12 };
      edges.push(drawText(skia, canvas, element, SIZE).words[0].width);
    }
  }).dispose();
  return edges.slice(1).map((end, index) => (edges[index] + end) / 2 / edges[word.length]);
}

describe('estimateCharacterIntervals', () => {
  it('contains the printed center of each character of a random word in a proportional font', async () => {
    const skia = await loadSkia();
    const wordArbitrary = fc.stringMatching(
      /^([A-Z][a-z]{3,14}|[A-Z]{2}[0-9]{20}|[a-z]{3,9}@[a-z]{4,9}\.de)$/,
    );
    const property = fc.property(fc.noBias(wordArbitrary), (word) => {
      const centers = measureCenters(skia, word);
      return estimateCharacterIntervals([...word]).every(
        ({ start, end }, index) => start <= centers[index] && centers[index] <= end,
      );
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});
