import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { loadSkia } from '../../dev/node/loadSkia';
import { consumeImage, drawImage, encodeJpeg } from '../../dev/node/rasterImage';
import { createTemporaryDirectory } from '../fixtures/createTemporaryDirectory';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** A temporary directory with `page.jpg`, a white image of 60 × 80 pixels. */
export async function createInputDirectory() {
  const directory = createTemporaryDirectory();
  const image = drawImage(await loadSkia(), { width: 60, height: 80 }, () => {});
  writeFileSync(path.join(directory, 'page.jpg'), consumeImage(image, encodeJpeg));
  return directory;
}

/** Runs `npm run cli` from `directory`. `commandLine` is split at its spaces. */
export function runCommandLine(directory: string, commandLine: string) {
  const { status, stdout, stderr } = spawnSync(
    'npm',
    ['--prefix', PROJECT_DIRECTORY, 'run', '--silent', 'cli', '--', ...commandLine.split(' ')],
    { cwd: directory, encoding: 'utf8' },
  );
  const results = stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { status, results, stderr };
}
