import { throwIfAborted } from '../../core/model/appError';
import { fitSize, type Size } from '../../core/model/geometry';
import { createId } from '../../core/model/id';
import type { Runtime } from '../runtime';
import { TEMPORARY_DIRECTORY } from '../storage/storagePaths';
import { copyFilingFile } from './filingFiles';
import { verifyFilingFiles } from './verifyFilingFiles';

const PAGE_PIXEL_BOUNDS: Size = { width: 1600, height: 6000 };

export interface FilingPage {
  size: Size;
  /** Resolves to the private path of the page's image, which is rendered on the first call. */
  renderImage(): Promise<string>;
}

async function listPdfPages(
  { services: { fileStorage, pdfRasterizer } }: Runtime,
  pdfPath: string,
  directory: string,
): Promise<FilingPage[]> {
  const source = { uri: fileStorage.getUri(pdfPath), password: null };
  const pointSizes = await pdfRasterizer.readPageSizes(source);
  return pointSizes.map((pointSize, pageIndex) => {
    const { width, height } = fitSize(pointSize, PAGE_PIXEL_BOUNDS);
    const size = { width: Math.ceil(width), height: Math.ceil(height) };
    const path = `${directory}/pages/${pageIndex}.jpg`;
    let rendering: Promise<void> | undefined;
    const renderImage = async (): Promise<string> => {
      rendering ??= pdfRasterizer.renderPage(source, pageIndex, size, fileStorage.getUri(path));
      await rendering;
      return path;
    };
    return { size, renderImage };
  });
}

/** Opens the attachment as it now is in the Destination. Aborting `signal` removes the copies. */
export async function openFilingPages(
  runtime: Runtime,
  filingId: string,
  signal: AbortSignal,
): Promise<FilingPage[]> {
  const filing = runtime.stores.filings.getRecord(filingId);
  await verifyFilingFiles(runtime, filing);
  throwIfAborted(signal);
  if (filing.attachmentPath === null) return [];
  const { fileStorage, imageDecoder } = runtime.services;
  const directory = `${TEMPORARY_DIRECTORY}/${createId()}`;
  // The next launch removes what is left here.
  signal.addEventListener(
    'abort',
    () => void fileStorage.removeEntry(directory).catch(() => undefined),
  );

  const attachmentPath = await copyFilingFile(runtime, filing, directory);
  if (filing.kind === 'scan') return listPdfPages(runtime, attachmentPath, directory);
  const imagePath = `${directory}/pages/0.jpg`;
  const size = await imageDecoder.normalizeImage(
    fileStorage.getUri(attachmentPath),
    fileStorage.getUri(imagePath),
  );
  return [{ size, renderImage: async () => imagePath }];
}
