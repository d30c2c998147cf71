import type { SkImage } from '@shopify/react-native-skia';
import type { YieldIfDue } from '../../model/timeSlice';
import { LUMA_SKSL } from '../color';
import type { PageAnalysis } from '../layers/analyzePage';
import { createMask, findRegions, thresholdRedChannel, widenRuns, type Run } from '../regions';
import { readPixels, type GrayPixels, type RgbaPixels } from '../skia/pixels';
import { applyShader } from '../skia/renderImage';
import type { SkiaScope } from '../skia/SkiaScope';
import { detectRules } from './detectRules';
import { SHADOW_NOISE_SKSL, type PageContrasts } from './measureContrasts';

// Contrasts are 0..1.
const MIN_PHOTO_CONTRAST = 0.085;
/** A light gray hairline has this contrast at half the mask's resolution. */
const MIN_CLEAN_CONTRAST = 0.06;
/** Print shows through office paper with up to this share of its contrast. */
const PAPER_TRANSLUCENCY = 0.155;
/** In cells. */
const LETTER_MARGIN = 2;
const MIN_WORD_EVIDENCE = 3;

/** Red is 0 where a stroke can continue, and green is the evidence for one, 0..1. */
const CLASSIFICATION_SKSL = `
  uniform shader strokeColors;
  uniform shader markMap;
  uniform shader rules;
  uniform shader paperColors;
  uniform float minColoredContrast;
  uniform float minGrayContrast;
  uniform float showThroughContrast;
  uniform float litNoise;
  ${SHADOW_NOISE_SKSL}
  ${LUMA_SKSL}

  // The share of its starting contrast down to which a stroke is followed.
  const float CONTINUATION_SHARE = 0.72;
  const float MIN_COLOR_SATURATION = 0.3;
  const float CHROMA_NOISE = 0.045;
  // The contrast of the noisiest cells over that of a typical one.
  const float NOISE_PEAK_RATIO = 2.7;
  // Paper diffuses show-through, so its thin parts have only this share of its contrast.
  const float THIN_SHOW_THROUGH_SHARE = 0.55;
  const float MAX_THIN_THICKNESS = 0.35;
  const float MIN_THICK_THICKNESS = 0.55;

  half4 main(float2 cell) {
    float addedNoise = computeShadowNoise(dot(paperColors.eval(cell).rgb, LUMA));
    float3 contrasts = 1 - strokeColors.eval(cell).rgb;
    float peak = max(contrasts.r, max(contrasts.g, contrasts.b));
    float chroma = peak - min(contrasts.r, min(contrasts.g, contrasts.b));
    bool isColored = chroma > max(MIN_COLOR_SATURATION * peak, CHROMA_NOISE + addedNoise);
    float contrast = mix(dot(contrasts, LUMA), peak, isColored ? 0.5 : 0.0);

    float noise = litNoise + addedNoise;
    float thickness = smoothstep(MAX_THIN_THICKNESS, MIN_THICK_THICKNESS, markMap.eval(cell).g);
    float showThrough = showThroughContrast * mix(THIN_SHOW_THROUGH_SHARE, 1, thickness);
    float minContrast = noise + (isColored ? minColoredContrast : minGrayContrast);
    minContrast = max(minContrast, NOISE_PEAK_RATIO * noise);
    float startContrast = isColored ? minContrast : max(minContrast, showThrough);

    if (rules.eval(cell).r > 0.5 && contrast > showThrough) return half4(0, 1, 0, 1);
    float evidence = contrast > startContrast ? saturate(contrast / minContrast - 1) : 0;
    return half4(contrast > CONTINUATION_SHARE * startContrast ? 0 : 1, evidence, 0, 1);
  }`;

interface StrokeCriteria {
  contrasts: PageContrasts;
  markMap: SkImage;
  showThroughContrast: number;
}

function hasEvidence({ rgba }: RgbaPixels, runs: Run[], minEvidence: number): boolean {
  let evidence = 0;
  return runs.some(({ start, end }) => {
    for (let index = start; index < end; index++) evidence += rgba[4 * index + 1] / 255;
    return evidence > minEvidence;
  });
}

/** A mask of the cells that hold print or writing, and not noise, stains or show-through. */
export async function detectStrokes(
  scope: SkiaScope,
  { pyramid, illumination, strokeColors }: PageAnalysis,
  { contrasts, markMap, showThroughContrast }: StrokeCriteria,
  yieldIfDue: YieldIfDue,
): Promise<GrayPixels> {
  const [minColoredContrast, minGrayContrast] = illumination.isClean
    ? [MIN_CLEAN_CONTRAST, MIN_CLEAN_CONTRAST]
    : [MIN_PHOTO_CONTRAST, Math.max(MIN_PHOTO_CONTRAST, PAPER_TRANSLUCENCY * contrasts.text)];
  const rules = detectRules(scope, pyramid, contrasts.noise);
  const inputs = [strokeColors.image, markMap, rules, illumination.paperColors];
  const uniforms = [
    minColoredContrast,
    minGrayContrast,
    showThroughContrast,
    contrasts.noise,
    ...contrasts.shadowNoise,
  ];
  const classes = readPixels(
    applyShader(scope, pyramid.gridSize, CLASSIFICATION_SKSL, inputs, uniforms),
  );
  const regions = await findRegions(thresholdRedChannel(classes, 1), yieldIfDue);
  const strokeRuns = regions.filter((runs) => hasEvidence(classes, runs, 0)).flat();
  const strokeMask = createMask(classes, strokeRuns);

  // A faint dot is a decimal point beside other strokes, and dust or a paper fiber on its own.
  const wordMask = createMask(classes, widenRuns(classes, strokeRuns, LETTER_MARGIN));
  for (const runs of await findRegions(wordMask, yieldIfDue)) {
    if (hasEvidence(classes, runs, MIN_WORD_EVIDENCE)) continue;
    for (const { start, end } of runs) strokeMask.values.fill(0, start, end);
  }
  return strokeMask;
}
