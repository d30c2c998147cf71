import { createPageFixture } from '../fixtures/createPageFixture';
import { saveAndWait, scanAndOpenReview } from '../support/appActions';
import { readSavedNote } from '../support/savedFiles';
import { startTestRuntime } from '../support/startTestRuntime';

describe('acceptance check 5: link style', () => {
  it('writes a Markdown embed and no wiki embed when the vault uses Markdown links', async () => {
    const { services } = await startTestRuntime({
      '.obsidian/app.json': JSON.stringify({
        useMarkdownLinks: true,
        attachmentFolderPath: 'Files',
      }),
    });
    await scanAndOpenReview(services, [
      createPageFixture(services, { lines: ['Water bill', 'Date 04.03.2025'] }),
    ]);

    await saveAndWait();

    expect(readSavedNote(services)).toContain('![](Files/2025-03-04%20Water%20bill.pdf)');
    expect(readSavedNote(services)).not.toContain('![[');
  });
});
