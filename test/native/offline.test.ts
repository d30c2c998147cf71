import { listSourcePaths, readSource } from './sourceFiles';

test.each([
  ['.swift', /URLSession|URLRequest|import (Network|CloudKit|WebKit)|PrivateCloudCompute/],
  ['.kt', /java\.net\.|okhttp|ModuleInstall|\.download\(/],
  ['.gradle', /'com\.google\.android\.gms:play-services-mlkit/],
])('no %s file uses a network API or a downloaded model', (extension, networkPattern) => {
  const paths = ['modules', 'targets'].flatMap((directory) =>
    listSourcePaths(directory, extension),
  );

  expect(paths).not.toEqual([]);
  expect(paths.filter((path) => networkPattern.test(readSource(path)))).toEqual([]);
});
