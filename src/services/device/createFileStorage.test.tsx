// jest-expo backs expo-file-system with the package's own in-memory implementation.
import { Directory, File, Paths } from 'expo-file-system';
import { createId } from '../../core/model/id';
import { createFileStorage } from './createFileStorage';

function createStorage(storageDirectory = new Directory(Paths.document, createId())) {
  return createFileStorage({
    createStorageDirectory: () => storageDirectory.uri,
    getSystemCacheUri: () => new Directory(Paths.cache, 'system').uri,
    replaceFile: (sourceUri, targetUri) =>
      new File(sourceUri).move(new File(targetUri), { overwrite: true }),
  });
}

function createFile(directory: Directory, path: string) {
  const file = new File(directory, path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

afterEach(() => jest.restoreAllMocks());

test('reads the shorter content after a second writeFile', async () => {
  const storage = createStorage();

  await storage.writeFile('drafts/a/text.json', 'foobar');
  await storage.writeFile('drafts/a/text.json', 'foo');

  expect(await storage.readText('drafts/a/text.json')).toBe('foo');
});

test('keeps the previous content when a write stores only some bytes', async () => {
  const storage = createStorage();
  await storage.writeFile('page.bin', Uint8Array.of(1, 2));
  jest.spyOn(File.prototype, 'write').mockImplementation(async function (this: File) {
    this.writeSync(Uint8Array.of(7));
  });

  await expect(storage.writeFile('page.bin', Uint8Array.of(7, 8, 9))).rejects.toMatchObject({
    code: 'diskFull',
  });
  expect([...(await storage.readBytes('page.bin'))]).toEqual([1, 2]);
});

test('rejects with diskFull when a write fails without free space', async () => {
  jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('write failed'));
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);

  await expect(createStorage().writeFile('a.json', '{}')).rejects.toMatchObject({
    code: 'diskFull',
  });
});

test('rejects readBytes with fileMissing when path does not exist', async () => {
  await expect(createStorage().readBytes('a.bin')).rejects.toMatchObject({ code: 'fileMissing' });
});

test('replaces the content with the chunks of openWriter', async () => {
  const storage = createStorage();
  await storage.writeFile('out/a.pdf', 'previous content');

  const writer = await storage.openWriter('out/a.pdf');
  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3));
  await writer.close();

  expect([...(await storage.readBytes('out/a.pdf'))]).toEqual([1, 2, 3]);
});

test('lists a name with URI delimiters unchanged', async () => {
  const storage = createStorage();
  await storage.writeFile('share/Büro 100% #1.pdf', '');

  expect(await storage.listDirectory('share')).toEqual(['Büro 100% #1.pdf']);
});

test('percent-encodes brackets and vertical bars in getUri', () => {
  expect(createStorage().getUri('share/Plan [a|b].md')).toContain(
    '/files/share/Plan%20%5Ba%7Cb%5D.md',
  );
});

test('lists no entries when the directory does not exist', async () => {
  expect(await createStorage().listDirectory('drafts')).toEqual([]);
});

test.each([
  ['drafts/a', ['b.json']],
  ['drafts/b.json', ['a']],
  ['drafts/missing', ['a', 'b.json']],
])('leaves the other entries after removeEntry of %s', async (path, expectedNames) => {
  const storage = createStorage();
  await storage.writeFile('drafts/a/text.json', '{}');
  await storage.writeFile('drafts/b.json', '{}');

  await storage.removeEntry(path);

  expect((await storage.listDirectory('drafts')).sort()).toEqual(expectedNames);
});

test('removes the temporary file of an interrupted write at creation', () => {
  const storageDirectory = new Directory(Paths.document, createId());
  const temporaryFile = createFile(storageDirectory, 'temporary/interrupted');

  createStorage(storageDirectory);

  expect(temporaryFile.exists).toBe(false);
});

test('removes a picker copy with removeCacheCopy', async () => {
  const copy = createFile(Paths.cache, 'ImagePicker/a.jpg');

  await createStorage().removeCacheCopy(copy.uri);

  expect(copy.exists).toBe(false);
});

test('keeps a file outside the cache directories with removeCacheCopy', async () => {
  const original = createFile(Paths.document, 'ImagePicker/a.jpg');

  await createStorage().removeCacheCopy(original.uri);

  expect(original.exists).toBe(true);
});

test.each(['Camera', 'DocumentScanner', 'ImagePicker', 'DocumentPicker', 'system/Inbox'])(
  'removes the copies in %s with clearCacheCopies',
  async (directoryName) => {
    const copy = createFile(Paths.cache, `${directoryName}/a.jpg`);

    await createStorage().clearCacheCopies();

    expect(copy.exists).toBe(false);
  },
);
