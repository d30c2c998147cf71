import type { YieldIfDue } from '../../model/timeSlice';
import { LUMA_SKSL } from '../color';
import { createMask, findRegions, thresholdRedChannel, type Run } from '../regions';
import { readPixels, type GrayPixels, type RgbaPixels } from '../skia/pixels';
import { applyShader } from '../skia/renderImage';
import type { SkiaScope } from '../skia/SkiaScope';
import type { PageAnalysis } from './analyzePage';
import { SHADOW_NOISE_SKSL, type PageContrasts } from './measureContrasts';

// Contrasts are 0..1.
const MIN_PHOTO_CONTRAST = 0.085;
/** A light gray hairline has this contrast at half the mask's resolution. */
const MIN_CLEAN_CONTRAST = 0.06;
/**
 * Noisy paper is also stained or shows its back side, so the contrast that a stroke needs grows
 * steeply with the noise. It would be 1 at these: for a thin stroke, and for any other.
 */
const NOISE_LIMITS = { pale: 0.07, strong: 0.042 };
/** A stroke with this share of the contrast of the page's text is always strong. */
const STRONG_CONTRAST_SHARE = 0.72;

/** Red is 0 where a stroke can continue, and green is 1 where one is certain. */
const CLASSIFICATION_SKSL = `
  uniform shader strokeColors;
  uniform shader levels;
  uniform shader paperColors;
  uniform float coloredContrast;
  uniform float paleContrast;
  uniform float strongContrast;
  ${SHADOW_NOISE_SKSL}
  ${LUMA_SKSL}

  // The share of its starting contrast down to which a stroke is followed.
  const float THIN_CONTINUATION = 0.6;
  const float THICK_CONTINUATION = 0.8;
  const float MIN_COLOR_SATURATION = 0.3;
  const float CHROMA_NOISE = 0.045;
  // How much of a cell a pencil line covers, and how much a stain or blurred show-through does.
  const float THIN_COVERAGE = 0.46;
  const float THICK_COVERAGE = 0.72;
  // The contrast of the noisiest cells over that of a typical one.
  const float NOISE_PEAK_RATIO = 1.8;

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
    float addedNoise = computeShadowNoise(dot(paperColors.eval(cell).rgb, LUMA));
    float3 contrasts = 1 - strokeColors.eval(cell).rgb;
    float peak = max(contrasts.r, max(contrasts.g, contrasts.b));
    float chroma = peak - min(contrasts.r, min(contrasts.g, contrasts.b));
    bool isColored = chroma > max(MIN_COLOR_SATURATION * peak, CHROMA_NOISE + addedNoise);
    float contrast = mix(dot(contrasts, LUMA), peak, isColored ? 0.5 : 0.0);
    contrast -= NOISE_PEAK_RATIO * addedNoise;
    bool isAmbiguous = contrast > THIN_CONTINUATION * paleContrast && contrast < strongContrast;
    float coverage = isAmbiguous && !isColored ? measureCoverage(cell) : 0;
    float thickness = smoothstep(THIN_COVERAGE, THICK_COVERAGE, coverage);
    float minContrast = isColored ? coloredContrast : mix(paleContrast, strongContrast, thickness);
    bool isCertain = contrast > minContrast;
    float continuation = mix(THIN_CONTINUATION, THICK_CONTINUATION, thickness);
    bool isPossible = contrast > continuation * minContrast;
    return half4(isPossible ? 0 : 1, isCertain ? 1 : 0, 0, 1);
  }`;

function hasCertainCell({ rgba }: RgbaPixels, runs: Run[]): boolean {
  return runs.some(({ start, end }) => {
    for (let index = start; index < end; index++) if (rgba[4 * index + 1] > 0) return true;
    return false;
  });
}

/** The contrasts from which a colored, a thin and any other stroke is certain. */
function computeMinContrasts({ text, noise }: PageContrasts, isClean: boolean): number[] {
  const minContrast = isClean ? MIN_CLEAN_CONTRAST : MIN_PHOTO_CONTRAST;
  const aboveNoise = minContrast + 2 * noise;
  const pale = minContrast + (noise / NOISE_LIMITS.pale) ** 3;
  const strong = Math.min(
    pale + (noise / NOISE_LIMITS.strong) ** 3,
    Math.max(aboveNoise, STRONG_CONTRAST_SHARE * text),
  );
  return [Math.min(pale, aboveNoise), Math.min(pale, strong), strong];
}

/**
 * A mask of the cells that hold print or writing. Unlike noise, stains and show-through, a stroke
 * is dark, colored or thin.
 */
export async function detectStrokes(
  scope: SkiaScope,
  { pyramid, illumination, strokeColors, levels }: PageAnalysis,
  contrasts: PageContrasts,
  yieldIfDue: YieldIfDue,
): Promise<GrayPixels> {
  const inputs = [strokeColors.image, levels.image, illumination.paperColors];
  const uniforms = [
    ...computeMinContrasts(contrasts, illumination.isClean),
    ...contrasts.shadowNoise,
  ];
  const classes = readPixels(
    applyShader(scope, pyramid.gridSize, CLASSIFICATION_SKSL, inputs, uniforms),
  );
  const regions = await findRegions(thresholdRedChannel(classes, 1), yieldIfDue);
  return createMask(classes, regions.filter((runs) => hasCertainCell(classes, runs)).flat());
}
