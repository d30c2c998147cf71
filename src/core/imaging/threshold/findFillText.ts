import type { YieldIfDue } from '../../model/timeSlice';
import { computeQuantile } from '../computeQuantile';
import {
  countPixels,
  createMask,
  filterRuns,
  findRegions,
  listRuns,
  openRuns,
  samplePixelIndices,
  widenRuns,
  type Run,
} from '../regions';
import type { RgbaPixels } from '../skia/pixels';
import { AMPLITUDE_CHANNELS } from './renderFillDetails';

/** Text leaves at least this share of a fill blank. */
const BLANK_SHARE = 0.3;
const MIN_GRAIN_AMPLITUDE = 0.002;
/** Multiples of the fill's grain: the amplitude of a cell of text, and the contrast of a word. */
const MIN_CELL_RATIO = 2.3;
const MIN_WORD_RATIO = 2;
const MAX_BLACK_BRIGHTNESS = 0.2;

// In cells.
const LETTER_SPACING = 2;
const MIN_WORD_CELL_COUNT = 40;
const SAMPLE_COUNT = 600;

export interface FillText {
  runs: Run[];
  /** In luma, -1..1. It is negative for text that is darker than its fill. */
  contrast: number;
  /** The amplitude of the blank fill's noise and texture. */
  grain: number;
}

function decodeAmplitude(byte: number): number {
  return (byte * byte) / (255 * 255);
}

/** The cube root of the third moment, in which grain and edges cancel out and strokes do not. */
function measureContrast({ rgba }: RgbaPixels, runs: Run[]): number {
  const indices = samplePixelIndices(runs, SAMPLE_COUNT);
  const sumCubes = (channel: number): number =>
    indices.reduce((sum, index) => sum + decodeAmplitude(rgba[4 * index + channel]) ** 3, 0);
  const moment = sumCubes(AMPLITUDE_CHANNELS.light) - sumCubes(AMPLITUDE_CHANNELS.dark);
  return Math.cbrt(moment / indices.length);
}

/** Text under black marker must stay hidden. */
function isBlackedOut({ rgba }: RgbaPixels, runs: Run[]): boolean {
  const brightnesses = samplePixelIndices(runs, SAMPLE_COUNT).map(
    (index) => rgba[4 * index + AMPLITUDE_CHANNELS.brightness] / 255,
  );
  return computeQuantile(brightnesses, 0.5) < MAX_BLACK_BRIGHTNESS;
}

/** The words on the fill of `fillRuns` that are darker or only slightly lighter than it. */
export async function findFillText(
  amplitudes: RgbaPixels,
  fillRuns: Run[],
  yieldIfDue: YieldIfDue,
): Promise<FillText[]> {
  const { rgba } = amplitudes;
  const isInterior = (index: number): boolean =>
    rgba[4 * index + AMPLITUDE_CHANNELS.brightness] > 0;
  const readPeak = (index: number): number =>
    decodeAmplitude(
      Math.max(
        rgba[4 * index + AMPLITUDE_CHANNELS.light],
        rgba[4 * index + AMPLITUDE_CHANNELS.dark],
      ),
    );
  const peaks = samplePixelIndices(fillRuns, SAMPLE_COUNT).filter(isInterior).map(readPeak);
  if (peaks.length === 0) return [];
  const grain = Math.max(MIN_GRAIN_AMPLITUDE, computeQuantile(peaks, BLANK_SHARE));

  await yieldIfDue();
  const textRuns = filterRuns(fillRuns, (index) => readPeak(index) > MIN_CELL_RATIO * grain);
  await yieldIfDue();
  const textMask = createMask(amplitudes, widenRuns(amplitudes, textRuns, LETTER_SPACING));
  // The opening removes the thin, dark rim that a camera's sharpening gives a fill.
  const wordRuns = openRuns(amplitudes, listRuns(textMask), 1);
  return (await findRegions(createMask(amplitudes, wordRuns), yieldIfDue))
    .map((runs) => filterRuns(runs, isInterior))
    .filter((runs) => countPixels(runs) >= MIN_WORD_CELL_COUNT && !isBlackedOut(amplitudes, runs))
    .map((runs) => ({ runs, contrast: measureContrast(amplitudes, runs), grain }))
    .filter(({ contrast }) => Math.abs(contrast) > MIN_WORD_RATIO * grain);
}
