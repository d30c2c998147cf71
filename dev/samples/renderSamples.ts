import { PageSizes, PDFDocument } from 'pdf-lib/cjs';
import type { SkiaApi } from '../../src/core/model/skiaApi';
import { consumeImage, encodeJpeg } from '../node/rasterImage';
import { photographPage } from './photographPage';
import { renderSamplePage } from './renderSamplePage';
import { listSampleFileNames, SAMPLE_IDS, SAMPLE_PDF_NAME, SAMPLES } from './sampleCatalog';
import { SampleIndex } from './SampleIndex';

export interface RenderedSamples {
  bytesByFileName: Map<string, Uint8Array>;
  index: SampleIndex;
}

async function assemblePdf(jpegs: Uint8Array[]): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  for (const jpeg of jpegs) {
    const page = document.addPage(PageSizes.A4);
    page.drawImage(await document.embedJpg(jpeg), page.getSize());
  }
  return document.save();
}

export async function renderSamples(skia: SkiaApi): Promise<RenderedSamples> {
  const files: Record<string, Uint8Array> = {};
  const index = new SampleIndex(skia);
  for (const sampleId of SAMPLE_IDS) {
    const { pages, isPhotographed } = SAMPLES[sampleId];
    for (const [pageIndex, fileName] of listSampleFileNames(sampleId).entries()) {
      let page = await renderSamplePage(skia, pages[pageIndex]);
      index.addPage(page);
      if (isPhotographed) {
        page = photographPage(skia, page);
        index.addPage(page);
      }
      files[fileName] = consumeImage(page.image, encodeJpeg);
    }
  }
  const billJpegs = listSampleFileNames('bill').map((fileName) => files[fileName]);
  files[SAMPLE_PDF_NAME] = await assemblePdf(billJpegs);
  return { bytesByFileName: new Map(Object.entries(files)), index };
}
