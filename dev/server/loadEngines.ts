import type { WorkflowServices } from '../../src/services/services';
import { createCanvasKitImageDecoder } from '../node/canvasKitImageDecoder';
import { diskUriAccess } from '../node/diskAccess';
import { loadSkia } from '../node/loadSkia';
import { createNodeRecognizer } from '../node/nodeRecognizer';
import { createPdfiumRasterizer } from '../node/pdfiumRasterizer';
import { type RenderedSamples, renderSamples } from '../samples/renderSamples';

/** What all profiles share. */
export interface Engines extends Pick<
  WorkflowServices,
  'recognizer' | 'imageDecoder' | 'pdfRasterizer'
> {
  samples: RenderedSamples;
}

export async function loadEngines(): Promise<Engines> {
  const skia = await loadSkia();
  return {
    samples: await renderSamples(skia),
    recognizer: createNodeRecognizer(skia),
    imageDecoder: createCanvasKitImageDecoder(skia, diskUriAccess),
    pdfRasterizer: createPdfiumRasterizer(skia),
  };
}
