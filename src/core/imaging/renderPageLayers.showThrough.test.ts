import { loadSkia } from '../../../dev/node/loadSkia';
import type { TextElement } from '../../../dev/samples/drawText';
import { BODY_TEXT, PAGE_SIZE } from '../../../test/imaging/drawPage';
import { measureBlackShare, WHOLE_PAGE } from '../../../test/imaging/measurePixels';
import { renderMask } from '../../../test/imaging/renderLayers';
import type { SkiaApi } from '../model/skiaApi';

const PAPER_COLOR = '#E6E6E6';
const LARGE_TEXT = [
  'Payment is due',
  'within thirty',
  'days from the',
  'date of this bill',
  'for electricity',
  'used in March',
].map((text, lineIndex) => ({
  text,
  x: 8,
  y: 40 + 52 * lineIndex,
  fontSize: 30,
  isBold: true,
  color: '#303030',
}));

let skia: SkiaApi;
beforeAll(async () => {
  skia = await loadSkia();
});

/** The black pixels of a page with `changedTexts`, over those of one with `texts`. */
async function measureBlackRatio(texts: TextElement[], changedTexts: TextElement[]) {
  const measureTexts = async (pageTexts: TextElement[]) => {
    const { mask } = await renderMask(skia, { paperColor: PAPER_COLOR, texts: pageTexts });
    return measureBlackShare(mask, WHOLE_PAGE);
  };
  return (await measureTexts(changedTexts)) / (await measureTexts(texts));
}

test('removes show-through with a contrast of 10% behind body text', async () => {
  const backTexts = BODY_TEXT.map((text) => ({ ...text, y: text.y + 9, color: '#CFCFCF' }));
  expect(await measureBlackRatio(BODY_TEXT, [...backTexts, ...BODY_TEXT])).toBeLessThan(1.1);
});

test('removes diffuse show-through with a contrast of 30% behind large print', async () => {
  const offsets = [-4, -2, 0, 2, 4].flatMap((x) => [-2, 0, 2].map((y) => ({ x, y })));
  const backTexts = LARGE_TEXT.flatMap((text) =>
    offsets.map(({ x, y }) => ({ ...text, x: text.x + x, y: text.y + 20 + y, color: '#00000009' })),
  );
  expect(await measureBlackRatio(LARGE_TEXT, [...backTexts, ...LARGE_TEXT])).toBeLessThan(1.1);
});

test('keeps large gray print that stands apart from black print', async () => {
  const changedTexts = LARGE_TEXT.map((text) =>
    text.y > PAGE_SIZE.height / 2 ? { ...text, color: '#A1A1A1' } : text,
  );
  expect(await measureBlackRatio(LARGE_TEXT, changedTexts)).toBeGreaterThan(0.95);
});

test('keeps large print whose letters have faded unevenly', async () => {
  const letters = LARGE_TEXT.flatMap((line) =>
    [...'06938.50281'].map((text, index) => ({ ...line, text, x: line.x + 20 * index })),
  );
  const fadedLetters = letters.map((letter, index) => ({
    ...letter,
    color: `rgba(48, 48, 48, ${[1, 0.3, 0.7, 0.4, 0.85, 0.55][index % 6]})`,
  }));
  expect(await measureBlackRatio(letters, fadedLetters)).toBeGreaterThan(0.95);
});

test('keeps gray text close below a bold heading on a tinted box', async () => {
  const texts = [60, 160, 260].flatMap((y) => [
    { text: 'Reference', x: 30, y: y + 20, fontSize: 17, color: '#8C8C8C' },
    { text: 'Payment due', x: 30, y, fontSize: 28, isBold: true },
  ]);
  const fills = [25, 125, 225].map((y) => ({
    rect: { x: 0.08, y: y / PAGE_SIZE.height, width: 0.84, height: 0.2 },
    color: '#D4D4D4',
  }));
  const { wordShares } = await renderMask(skia, { paperColor: PAPER_COLOR, fills, texts });
  expect(Math.min(...wordShares)).toBeGreaterThan(0.2);
});
