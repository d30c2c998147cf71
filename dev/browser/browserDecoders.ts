import { AppError } from '../../src/core/model/appError';
import type { ImageDecoder } from '../../src/services/imageDecoder';
import type { PdfRasterizer, PdfSource } from '../../src/services/pdfRasterizer';
import { SAMPLE_PDF_PASSWORD } from '../protocol';
import { throwIfStorageFull } from './browserFileStorage';
import { bindServerMethod } from './serverClient';
import { applySwitchDelay, readSwitch } from './switches';

async function applyDecodingSwitches(): Promise<void> {
  await applySwitchDelay('decoding');
  throwIfStorageFull();
}

function applyPdfSwitch(source: PdfSource): PdfSource {
  if (readSwitch('pdf') === 'normal') return source;
  if (source.password === SAMPLE_PDF_PASSWORD) return { ...source, password: null };
  const code = source.password === null ? 'passwordRequired' : 'passwordIncorrect';
  throw new AppError(code, 'pdf is locked');
}

const readPageSizes = bindServerMethod('decoders', 'readPageSizes');
const renderPage = bindServerMethod('decoders', 'renderPage', applyDecodingSwitches);

export const browserImageDecoder: ImageDecoder = {
  normalizeImage: bindServerMethod('decoders', 'normalizeImage', applyDecodingSwitches),
};

export const browserPdfRasterizer: PdfRasterizer = {
  readPageSizes: async (source) => readPageSizes(applyPdfSwitch(source)),
  renderPage: async (source, ...rest) => renderPage(applyPdfSwitch(source), ...rest),
};
