import { listSourcePaths, readSource } from './sourceFiles';

// A redaction can only cover the whole of a code whose bounds the reader reports.
test('ML Kit is configured to report the codes that it cannot decode', () => {
  const [path] = listSourcePaths('modules', 'QrReaderModule.kt');

  expect(readSource(path)).toContain('.enableAllPotentialBarcodes()');
});
