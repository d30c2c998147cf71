import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { PROJECT_DIRECTORY, runExpoTool } from './runExpoTool';

const REQUIRED_PATHS = [
  '/index.ts',
  '/app/_layout.tsx',
  '/src/services/device/createDeviceServices.ts',
];
const FORBIDDEN_PATTERNS = {
  'development or test code': /^\/(dev|test|e2e|bench)\/|^\/(app|src)\/.*\.test\.tsx?$/,
  'browser runtime': /\/node_modules\/(canvaskit-wasm|react-native-web)\//,
  'stand-in engine': /\/node_modules\/(tesseract\.js|zxing-wasm|@hyzyla|pdfjs-dist)/,
};

/** The paths of the bundled modules, each with a leading slash and relative to the project. */
function exportBundle(platform: string): string[] {
  const outputDirectory = createTemporaryDirectory();
  runExpoTool(
    'expo',
    ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory],
    PROJECT_DIRECTORY,
  );
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8')).sources);
}

for (const platform of ['ios', 'android']) {
  const sourcePaths = exportBundle(platform);

  test(`the ${platform} bundle holds the entry point, the routes and the device services`, () => {
    assert.deepEqual(
      REQUIRED_PATHS.filter((path) => !sourcePaths.includes(path)),
      [],
    );
  });

  for (const [description, pattern] of Object.entries(FORBIDDEN_PATTERNS)) {
    test(`the ${platform} bundle holds no ${description}`, () => {
      assert.deepEqual(
        sourcePaths.filter((path) => pattern.test(path)),
        [],
      );
    });
  }
}
