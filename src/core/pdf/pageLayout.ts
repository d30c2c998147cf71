import { fitSize, type Rect, type Size } from '../model/geometry';
import type { PaperSize } from '../model/settings';

/** In points. */
interface PageLayout {
  pageSize: Size;
  /** Centered on the page, so it is the same from a top-left and a bottom-left origin. */
  imageBounds: Rect;
}

/** Portrait, in points. */
const PAPER_DIMENSIONS: Record<Exclude<PaperSize, 'auto'>, Size> = {
  a4: { width: 595.28, height: 841.89 },
  a5: { width: 419.53, height: 595.28 },
  letter: { width: 612, height: 792 },
  legal: { width: 612, height: 1008 },
};

/** Below the 3% between Letter and 4:3, so that an uncropped photo keeps its shape. */
const MAX_AUTOMATIC_STRETCH = 1.028;
/** Below the 9% between Letter and A4, so that neither is distorted into the other. */
const MAX_CHOSEN_STRETCH = 1.08;
/** An 80 mm receipt roll, in points. */
const MIN_SHORT_SIDE = 226.77;
/** In points (ISO 32000-1, C.2). */
const MAX_LONG_SIDE = 14_400;

function orientPaper(paper: Size, imageSize: Size): Size {
  return imageSize.width > imageSize.height ? { width: paper.height, height: paper.width } : paper;
}

/** The factor, 1 or more, by which the image is distorted when it fills `paper`. */
function computeStretch(imageSize: Size, paper: Size): number {
  const ratio = (imageSize.width / imageSize.height) * (paper.height / paper.width);
  return Math.max(ratio, 1 / ratio);
}

/**
 * In points: A4 or Letter for an image near their proportions. Any other shape is kept and fitted
 * inside A4, except that a long receipt grows beyond it to keep the width of its roll.
 */
export function computeAutomaticPageSize(imageSize: Size): Size {
  const a4 = orientPaper(PAPER_DIMENSIONS.a4, imageSize);
  const letter = orientPaper(PAPER_DIMENSIONS.letter, imageSize);
  const paper = [a4, letter].find(
    (candidate) => computeStretch(imageSize, candidate) <= MAX_AUTOMATIC_STRETCH,
  );
  if (paper) return paper;

  const { width, height } = fitSize(imageSize, a4);
  const scale = Math.min(
    Math.max(1, MIN_SHORT_SIDE / Math.min(width, height)),
    MAX_LONG_SIDE / Math.max(width, height),
  );
  return { width: width * scale, height: height * scale };
}

/** An image near the page's proportions fills it, which corrects an imprecise crop. Others fit. */
export function computePageLayout(imageSize: Size, paperSize: PaperSize): PageLayout {
  const pageSize =
    paperSize === 'auto'
      ? computeAutomaticPageSize(imageSize)
      : orientPaper(PAPER_DIMENSIONS[paperSize], imageSize);
  const isStretched = computeStretch(imageSize, pageSize) <= MAX_CHOSEN_STRETCH;
  const { width, height } = isStretched ? pageSize : fitSize(imageSize, pageSize);
  const x = (pageSize.width - width) / 2;
  const y = (pageSize.height - height) / 2;
  return { pageSize, imageBounds: { x, y, width, height } };
}
