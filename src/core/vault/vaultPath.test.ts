import { computeRelativePath, isWritableDirectory, normalizePath } from './vaultPath';

test.each([
  ['/a//b/', 'a/b'],
  ['a\\b', 'a/b'],
  ['./a/../b', 'b'],
  ['a/../..', null],
  ['..\\a', null],
])('normalizePath maps %j to %j', (path, expectedPath) => {
  expect(normalizePath(path)).toBe(expectedPath);
});

test.each(['.obsidian', '/.obsidian-mobile/plugins', 'a/../.obsidian', 'a/.git', '../a'])(
  'isWritableDirectory rejects %j',
  (path) => expect(isWritableDirectory(path)).toBe(false),
);

test.each([
  ['', 'a/b.pdf', 'a/b.pdf'],
  ['a', 'a/b.pdf', 'b.pdf'],
  ['a/c/d', 'a/e/b.pdf', '../../e/b.pdf'],
])('computeRelativePath from %j to %j is %j', (fromDirectory, filePath, expectedPath) => {
  expect(computeRelativePath(fromDirectory, filePath)).toBe(expectedPath);
});
