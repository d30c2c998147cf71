import type { SkImage } from '@shopify/react-native-skia';
import type { Rect } from '../../model/geometry';
import type { YieldIfDue } from '../../model/timeSlice';
import { LUMA_SKSL } from '../color';
import type { PageAnalysis } from '../layers/analyzePage';
import { convertRunToMaskRect } from '../layers/cells';
import { paintRedactions } from '../page/redaction';
import { countPixels, createMask, findRegions } from '../regions';
import { readPixels } from '../skia/pixels';
import { createPaint, renderImage } from '../skia/renderImage';
import { createRuntimeShader, sampleLinear } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';
import { findFillText, type FillText } from './findFillText';
import { MIN_BAR_CELL_COUNT, type SolidFills } from './findSolidFills';
import { renderFillDetails } from './renderFillDetails';

/** Its children take mask coordinates. */
const TEXT_SKSL = `
  uniform shader page;
  uniform shader quarterImage;
  uniform shader localMean;
  uniform float contrast;
  uniform float grain;
  ${LUMA_SKSL}

  const float TEXT_EDGE_SHARE = 0.5;
  // Text with a lower contrast is smoothed, which lifts it above the noise level.
  const float MIN_SHARP_CONTRAST = 0.1;
  // Dithering keeps the shades of text barely above the grain, which a threshold would deform.
  const float DITHER_RANGE = 2.5;
  const float2 DITHER_FREQUENCIES = float2(0.7549, 0.5698);

  half4 main(float2 position) {
    float sharpness = saturate(abs(contrast) / MIN_SHARP_CONTRAST);
    float3 color = mix(quarterImage.eval(position).rgb, page.eval(position).rgb, sharpness);
    float detail = dot(color - localMean.eval(position).rgb, LUMA);
    detail += DITHER_RANGE * grain * (fract(dot(position, DITHER_FREQUENCIES)) - 0.5);
    if (detail / contrast > TEXT_EDGE_SHARE) return half4(1);
    // The threshold still finds the clearer parts of light text.
    return contrast > 0 ? page.eval(position) : half4(0, 0, 0, 1);
  }`;

/**
 * The page with the dark or faint text on `solidFills` redrawn as white on black. A threshold
 * alone would make such text as black as its fill.
 */
export async function whitenFillText(
  scope: SkiaScope,
  analysis: PageAnalysis,
  solidFills: SolidFills,
  redactionRects: Rect[],
  yieldIfDue: YieldIfDue,
): Promise<SkImage> {
  const { page, quarterImage, maskSize, gridSize, gridExtent } = analysis.pyramid;
  const fills = await findRegions(createMask(gridSize, solidFills.runs), yieldIfDue);
  const bars = fills.filter((runs) => countPixels(runs) >= MIN_BAR_CELL_COUNT);
  if (bars.length === 0) return page;

  const details = renderFillDetails(scope, analysis, solidFills.levels);
  const amplitudes = readPixels(details.amplitudes);
  const texts: FillText[] = [];
  for (const runs of bars) texts.push(...(await findFillText(amplitudes, runs, yieldIfDue)));
  if (texts.length === 0) return page;

  const pageShader = sampleLinear(scope, page, maskSize);
  const maps = [quarterImage, details.localMean].map((image) =>
    sampleLinear(scope, image, gridExtent),
  );
  return renderImage(scope, maskSize, (canvas) => {
    canvas.drawPaint(createPaint(scope, pageShader));
    for (const { runs, contrast, grain } of texts) {
      const shader = createRuntimeShader(
        scope,
        TEXT_SKSL,
        [pageShader, ...maps],
        [contrast, grain],
      );
      const paint = createPaint(scope, shader);
      for (const run of runs) canvas.drawRect(convertRunToMaskRect(gridSize, run), paint);
    }
    // A redaction is darker than its fill too.
    paintRedactions(scope, canvas, maskSize, redactionRects);
  });
}
