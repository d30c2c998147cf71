import type { YieldIfDue } from '../../model/timeSlice';
import { computeLuma, getPixelColor, LUMA_SKSL } from '../color';
import { computeQuantile } from '../computeQuantile';
import {
  createMask,
  findRegions,
  sampleImageIndices,
  thresholdRedChannel,
  type Run,
} from '../regions';
import { readPixels, type GrayPixels, type RgbaPixels } from '../skia/pixels';
import { applyShader } from '../skia/renderImage';
import type { SkiaScope } from '../skia/SkiaScope';
import type { PageAnalysis } from './analyzePage';

const SAMPLE_COUNT = 6000;
// Contrasts are 0..1.
const MIN_PHOTO_CONTRAST = 0.085;
/** A light gray hairline has this contrast at half the mask's resolution. */
const MIN_CLEAN_CONTRAST = 0.06;
/**
 * Noisy paper is also stained or shows its back side, so the contrast that a stroke needs grows
 * steeply with the noise. It would be 1 at these: for a thin or colored stroke, and for any other.
 */
const NOISE_LIMITS = { pale: 0.07, strong: 0.042 };
/** A stroke with this share of the contrast of the page's darkest ones is always strong. */
const STRONG_CONTRAST_SHARE = 0.72;

/** Red is 0 where a stroke can continue, and green is 1 where one is certain. */
const CLASSIFICATION_SKSL = `
  uniform shader strokeColors;
  uniform shader levels;
  uniform float paleContrast;
  uniform float strongContrast;
  ${LUMA_SKSL}

  // The share of its starting contrast down to which a stroke is followed.
  const float THIN_CONTINUATION = 0.6;
  const float THICK_CONTINUATION = 0.8;
  const float MIN_COLOR_SATURATION = 0.3;
  const float CHROMA_NOISE = 0.045;
  // How much of a cell a pencil line covers, and how much a stain or blurred show-through does.
  const float THIN_COVERAGE = 0.46;
  const float THICK_COVERAGE = 0.72;

  float measureCoverage(float2 cell) {
    // The lowest of the darkest levels and of the mean levels.
    float2 lowest = float2(1);
    for (float y = -1; y <= 1; y++) {
      for (float x = -1; x <= 1; x++) lowest = min(lowest, levels.eval(cell + float2(x, y)).gb);
    }
    float2 depths = levels.eval(cell).r - lowest;
    return depths.y / max(0.01, depths.x);
  }

  half4 main(float2 cell) {
    float3 contrasts = 1 - strokeColors.eval(cell).rgb;
    float peak = max(contrasts.r, max(contrasts.g, contrasts.b));
    float chroma = peak - min(contrasts.r, min(contrasts.g, contrasts.b));
    bool isColored = chroma > max(MIN_COLOR_SATURATION * peak, CHROMA_NOISE);
    float contrast = mix(dot(contrasts, LUMA), peak, isColored ? 0.5 : 0.0);
    float thickness = 0;
    bool isAmbiguous = contrast > THIN_CONTINUATION * paleContrast && contrast < strongContrast;
    if (isAmbiguous && !isColored) {
      thickness = smoothstep(THIN_COVERAGE, THICK_COVERAGE, measureCoverage(cell));
    }
    float minContrast = mix(paleContrast, strongContrast, thickness);
    bool isCertain = contrast > minContrast;
    float continuation = mix(THIN_CONTINUATION, THICK_CONTINUATION, thickness);
    bool isPossible = contrast > continuation * minContrast;
    return half4(isPossible ? 0 : 1, isCertain ? 1 : 0, 0, 1);
  }`;

export interface Strokes {
  /** Set on the cells that hold print or writing. */
  mask: GrayPixels;
  /** The contrast of a blank cell, from sensor noise and the paper's texture. */
  noise: number;
}

function hasCertainCell({ rgba }: RgbaPixels, runs: Run[]): boolean {
  return runs.some(({ start, end }) => {
    for (let index = start; index < end; index++) if (rgba[4 * index + 1] > 0) return true;
    return false;
  });
}

/** Tells strokes from noise, stains and show-through: a stroke is dark, colored or thin. */
export async function detectStrokes(
  scope: SkiaScope,
  { pyramid, illumination, strokeColors, levels }: PageAnalysis,
  yieldIfDue: YieldIfDue,
): Promise<Strokes> {
  const contrasts = Float32Array.from(
    sampleImageIndices(pyramid.gridSize, SAMPLE_COUNT),
    (index) => 1 - computeLuma(getPixelColor(strokeColors.pixels, index)) / 255,
  );
  const noise = computeQuantile(contrasts, 0.4);
  const minContrast = illumination.isClean ? MIN_CLEAN_CONTRAST : MIN_PHOTO_CONTRAST;
  const paleContrast = minContrast + (noise / NOISE_LIMITS.pale) ** 3;
  const strongContrast = Math.min(
    paleContrast + (noise / NOISE_LIMITS.strong) ** 3,
    Math.max(minContrast + 2 * noise, STRONG_CONTRAST_SHARE * computeQuantile(contrasts, 0.99)),
  );
  await yieldIfDue();

  const inputs = [strokeColors.image, levels.image];
  const uniforms = [Math.min(paleContrast, strongContrast), strongContrast];
  const classes = readPixels(
    applyShader(scope, pyramid.gridSize, CLASSIFICATION_SKSL, inputs, uniforms),
  );
  const regions = await findRegions(thresholdRedChannel(classes, 1), yieldIfDue);
  const strokeRuns = regions.filter((runs) => hasCertainCell(classes, runs)).flat();
  return { mask: createMask(classes, strokeRuns), noise };
}
