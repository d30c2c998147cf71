import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '../../test/fixtures/createTemporaryDirectory';
import { inspectVault } from './inspectVault';

test('reports a broken template by its line and still renders the next one', async () => {
  const directory = createTemporaryDirectory();
  mkdirSync(path.join(directory, '.obsidian'));
  mkdirSync(path.join(directory, 'Templates'));
  writeFileSync(path.join(directory, 'Templates/Broken.md'), '---\na: b: c\n---');
  writeFileSync(path.join(directory, 'Templates/Receipt.md'), '---\namount: 5\n---');

  expect((await inspectVault(directory)).templates).toEqual([
    {
      path: 'Templates/Broken.md',
      properties: [],
      renderedNote: null,
      error: expect.stringMatching(/Broken\.md.*line 2/),
    },
    {
      path: 'Templates/Receipt.md',
      properties: [{ key: 'amount', type: 'number' }],
      renderedNote: expect.stringMatching(/^---\namount: 5\n---\n/),
    },
  ]);
});

test('rejects a directory that does not exist', async () => {
  await expect(
    inspectVault(path.join(createTemporaryDirectory(), 'missing')),
  ).rejects.toMatchObject({
    code: 'accessLost',
  });
});
