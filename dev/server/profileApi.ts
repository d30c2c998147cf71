import { AppError } from '../../src/core/model/appError';
import type { FileStorage } from '../../src/services/fileStorage';
import type { ImageDecoder } from '../../src/services/imageDecoder';
import type { PdfRasterizer, PdfSource } from '../../src/services/pdfRasterizer';
import type { Recognizer } from '../../src/services/recognizer';
import type { VaultStore } from '../../src/services/vaultStore';
import { diskUriAccess } from '../node/diskAccess';
import { createDiskFileStorage } from '../node/diskFileStorage';
import { diskVaultStore } from '../node/diskVaultStore';
import { API_PATH } from '../protocol';
import type { SampleDirectoryName } from '../samples/sampleDirectories';
import type { SampleMatch } from '../samples/SampleIndex';
import type { Engines } from './loadEngines';
import { createSampleDirectory, getProfileDirectory, getVaultDirectory } from './profileDirectory';

/**
 * The Node services as the browser calls them. A bookmark is a sample directory's name, and a URI
 * is the HTTP URL of a file in the profile.
 */
export interface ProfileApi {
  files: Pick<FileStorage, 'readBytes' | 'writeFile' | 'listDirectory' | 'removeEntry'>;
  vault: Omit<VaultStore, 'pickDirectory' | 'releaseAccess'>;
  samples: { createDirectory(name: SampleDirectoryName): Promise<unknown> };
  decoders: ImageDecoder & PdfRasterizer;
  recognizer: Pick<Recognizer, 'recognizeText' | 'readQrCodes' | 'listTextLanguages'>;
}

function convertToFileUri(profileId: string, url: string): string {
  const prefix = `${API_PATH}/${profileId}/files/`;
  const { pathname } = new URL(url);
  if (!pathname.startsWith(prefix)) {
    throw new AppError('fileMissing', `url "${url}" is outside profileId "${profileId}"`);
  }
  const path = decodeURIComponent(pathname.slice(prefix.length));
  return createDiskFileStorage(getProfileDirectory(profileId)).getUri(path);
}

function createVaultApi(profileId: string): ProfileApi['vault'] {
  const getRoot = (name: string): string => getVaultDirectory(profileId, name);
  return {
    verifyAccess: async (name) => ({
      ...(await diskVaultStore.verifyAccess(getRoot(name))),
      bookmark: name,
    }),
    listDirectory: (name, path) => diskVaultStore.listDirectory(getRoot(name), path),
    readFile: (name, path) => diskVaultStore.readFile(getRoot(name), path),
    createDirectory: (name, path) => diskVaultStore.createDirectory(getRoot(name), path),
    copyIntoVault: (name, path, url) =>
      diskVaultStore.copyIntoVault(getRoot(name), path, convertToFileUri(profileId, url)),
    copyFromVault: (name, path, url) =>
      diskVaultStore.copyFromVault(getRoot(name), path, convertToFileUri(profileId, url)),
    renameFile: (name, path, fileName) => diskVaultStore.renameFile(getRoot(name), path, fileName),
    appendToFile: (name, path, bytes) => diskVaultStore.appendToFile(getRoot(name), path, bytes),
    removeEntry: (name, path) => diskVaultStore.removeEntry(getRoot(name), path),
  };
}

export function createProfileApi(profileId: string, engines: Engines): ProfileApi {
  const { samples, recognizer, imageDecoder, pdfRasterizer } = engines;
  const convertUrl = (url: string): string => convertToFileUri(profileId, url);
  const convertSource = (source: PdfSource): PdfSource => ({
    ...source,
    uri: convertUrl(source.uri),
  });
  const findSample = async (url: string): Promise<SampleMatch | undefined> =>
    samples.index.findMatch(await diskUriAccess.readUri(convertUrl(url)));

  return {
    files: createDiskFileStorage(getProfileDirectory(profileId)),
    vault: createVaultApi(profileId),
    samples: { createDirectory: (name) => createSampleDirectory(profileId, name) },
    decoders: {
      normalizeImage: (sourceUrl, targetUrl) =>
        imageDecoder.normalizeImage(convertUrl(sourceUrl), convertUrl(targetUrl)),
      readPageSizes: (source) => pdfRasterizer.readPageSizes(convertSource(source)),
      renderPage: (source, pageIndex, size, targetUrl) =>
        pdfRasterizer.renderPage(convertSource(source), pageIndex, size, convertUrl(targetUrl)),
    },
    recognizer: {
      listTextLanguages: () => recognizer.listTextLanguages(),
      recognizeText: async (url, languages) =>
        (await findSample(url)) ?? recognizer.recognizeText(convertUrl(url), languages),
      readQrCodes: async (url) =>
        (await findSample(url))?.qrCodes ?? recognizer.readQrCodes(convertUrl(url)),
    },
  };
}
