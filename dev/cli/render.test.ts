import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInputDirectory, runCommandLine } from '../../test/support/runCommandLine';

const RENDER_COMMAND = 'render --mode photo --output-directory output';

function readPngHeader(filePath: string) {
  const png = readFileSync(filePath);
  return {
    signature: png.toString('ascii', 1, 4),
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
  };
}

describe('the render command', () => {
  it('writes an uncropped PNG in photo mode', async () => {
    const directory = await createInputDirectory();

    const { results } = runCommandLine(directory, `${RENDER_COMMAND} page.jpg`);

    expect(results).toEqual([
      { inputPath: 'page.jpg', outputPath: 'output/page-1.png', corners: null },
    ]);
    expect(readPngHeader(join(directory, results[0].outputPath))).toEqual({
      signature: 'PNG',
      width: 60,
      height: 80,
    });
  });

  it('gives two inputs of the same name different outputPaths', async () => {
    const directory = await createInputDirectory();

    const { results } = runCommandLine(directory, `${RENDER_COMMAND} page.jpg page.jpg`);

    expect(results.map(({ outputPath }) => outputPath)).toEqual([
      'output/page-1.png',
      'output/page-2.png',
    ]);
  });
});
