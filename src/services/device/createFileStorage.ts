import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { PrivateStorageModule } from '../../../modules/private-storage/PrivateStorageModule';
import { AppError } from '../../core/model/appError';
import { createId } from '../../core/model/id';
import type { FileStorage, FileWriter } from '../fileStorage';

/** Where expo-camera, the pickers and the PDF rasterizer put their copies, below `Paths.cache`. */
const CACHE_DIRECTORY_NAMES = [
  'Camera',
  'DocumentScanner',
  'ImagePicker',
  'DocumentPicker',
  'PdfRasterizer',
];

/** expo-file-system's errors do not name their cause. Below this, a failed write is `diskFull`. */
const MIN_FREE_BYTE_COUNT = 100_000_000;

async function convertWriteError<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const freeByteCount = Paths.availableDiskSpace;
    if (freeByteCount >= MIN_FREE_BYTE_COUNT) throw error;
    throw new AppError('diskFull', `a write failed with freeByteCount ${freeByteCount}: ${error}`);
  }
}

function createDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true });
}

function listEntries(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
}

function removeIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

function openFileWriter(file: File): FileWriter {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: (bytes) => convertWriteError(() => handle.writeBytes(bytes)),
    close: () => convertWriteError(async () => handle.close()),
  };
}

export function createFileStorage(nativeModule: PrivateStorageModule): FileStorage {
  const storageUri = nativeModule.createStorageDirectory();
  const rootUri = Paths.join(storageUri, 'files');
  const temporaryDirectory = new Directory(storageUri, 'temporary');
  const cacheDirectories = [
    ...CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)),
    new Directory(nativeModule.getSystemCacheUri()),
  ];

  // A write that a kill interrupted can hold unredacted content.
  listEntries(temporaryDirectory).forEach(removeIfExists);

  /** expo-file-system leaves `[`, `]` and `|` unencoded, and Android rejects such a URI. */
  function getUri(path: string): string {
    return [rootUri, ...path.split('/').map(encodeURIComponent)].join('/');
  }

  function getExistingFile(path: string): File {
    const file = new File(getUri(path));
    if (!file.exists) throw new AppError('fileMissing', `path ${path} does not exist`);
    return file;
  }

  async function writeAtomically(file: File, content: Uint8Array | string): Promise<void> {
    const temporaryFile = new File(temporaryDirectory, createId());
    try {
      createDirectory(temporaryDirectory);
      await temporaryFile.write(content);
      // On Android, File.write does not report a partial write of bytes to a full disk.
      if (typeof content !== 'string' && temporaryFile.size !== content.length) {
        throw new AppError('diskFull', `wrote ${temporaryFile.size} of ${content.length} bytes`);
      }
      createDirectory(file.parentDirectory);
      await nativeModule.replaceFile(temporaryFile.uri, file.uri);
    } finally {
      removeIfExists(temporaryFile);
    }
  }

  return {
    getUri,
    readBytes: async (path) => getExistingFile(path).bytes(),
    readText: async (path) => getExistingFile(path).text(),
    writeFile: (path, content) =>
      convertWriteError(() => writeAtomically(new File(getUri(path)), content)),
    openWriter: (path) => convertWriteError(async () => openFileWriter(new File(getUri(path)))),
    listDirectory: async (path) =>
      listEntries(new Directory(getUri(path))).map((entry) => entry.name),
    async removeEntry(path) {
      removeIfExists(new Directory(getUri(path)));
      removeIfExists(new File(getUri(path)));
    },
    async removeCacheCopy(uri) {
      if (!uri.startsWith('file:')) return;
      const file = new File(uri);
      const parentUri = file.parentDirectory.uri;
      if (cacheDirectories.some((directory) => directory.uri === parentUri)) removeIfExists(file);
    },
    async clearCacheCopies() {
      cacheDirectories.flatMap(listEntries).forEach(removeIfExists);
    },
  };
}
