import { clampNumber } from '../../model/geometry';
import { computeQuantile } from '../computeQuantile';
import { measurePrintThickness, type MarkSamples } from './marks';

/** The contrasts between those of show-through and of print, as shares of `printContrast`. */
const GAP_RANGE = { min: 0.62, max: 0.76 };
/** The marks in GAP_RANGE over the darker ones. */
const MAX_GAP_MARK_RATIO = 0.27;

/** A mark's haze over its contrast. The maximum limits the weight of marks at a fill's edge. */
const MAX_HAZE_RATIO = 0.3;
const MIN_MEAN_HAZE_RATIO = 0.065;

/** The pale marks over the print's marks. Fewer than this can be the print's own dots. */
const MIN_PALE_MARK_RATIO = 0.15;
/** From body text to print that the lens resolves fully. */
const THICKNESS_RANGE = { min: 0.5, max: 0.75 };
/** Pages with gray text or pencil score below this range, and those with show-through above. */
const SCORE_RANGE = { min: 0.03, max: 0.04 };

/** The contrast of show-through's darkest spots: over its median, and at most over the print's. */
const PEAK_CONTRAST_RATIO = 2.8;
const MAX_PRINT_SHARE = 0.79;

/** Unevenly faded print has every contrast from pale to dark, without a gap. */
function hasContrastGap({ printContrast, print, pale }: MarkSamples): boolean {
  const countMarksAbove = (share: number): number =>
    [...print, ...pale].filter(({ contrast }) => contrast > share * printContrast).length;
  const darkMarkCount = countMarksAbove(GAP_RANGE.max);
  return countMarksAbove(GAP_RANGE.min) - darkMarkCount < MAX_GAP_MARK_RATIO * darkMarkCount;
}

/** Paper diffuses what is in or behind it, and stays clean beside what is printed on it. */
function hasHaze({ pale }: MarkSamples): boolean {
  const ratioSum = pale.reduce(
    (sum, { haze, contrast }) => sum + Math.min(haze / contrast, MAX_HAZE_RATIO),
    0,
  );
  return ratioSum > MIN_MEAN_HAZE_RATIO * pale.length;
}

/**
 * Gray text and pencil stand apart from darker print, while show-through overlaps it. That is
 * evidence only beside thick print, since a lens also makes parts of thin print pale.
 */
function computeOverlapScore(marks: MarkSamples): number {
  const { print, pale } = marks;
  const overlapSum = pale.reduce((sum, { overlap }) => sum + overlap, 0);
  const meanOverlap = overlapSum / Math.max(pale.length, MIN_PALE_MARK_RATIO * print.length);
  const thickness = Math.min(measurePrintThickness(marks), THICKNESS_RANGE.max);
  return (thickness - THICKNESS_RANGE.min) * meanOverlap;
}

/**
 * The contrast, 0..1, up to which a mark can be heavy show-through or a stain. A wrong estimate
 * erases text, so it is 0 unless the page's pale marks have all three signs of show-through.
 */
export function estimateShowThrough(marks: MarkSamples): number {
  if (!hasContrastGap(marks) || !hasHaze(marks)) return 0;

  const confidence =
    (computeOverlapScore(marks) - SCORE_RANGE.min) / (SCORE_RANGE.max - SCORE_RANGE.min);
  const paleContrasts = marks.pale.map(({ contrast }) => contrast);
  const peakContrast = PEAK_CONTRAST_RATIO * computeQuantile(paleContrasts, 0.5);
  const maxContrast = Math.min(peakContrast, MAX_PRINT_SHARE * marks.printContrast);
  return clampNumber(confidence, 0, 1) * maxContrast;
}
