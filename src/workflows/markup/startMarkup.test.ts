import { createPageFixture } from '../../../test/fixtures/createPageFixture';
import { listWorkEntries } from '../../../test/markup/startMarkupTest';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { startMarkup } from './startMarkup';

describe('startMarkup', () => {
  it('rejects with unreadableFile and stores nothing for a damaged image', async () => {
    const { services, runtime } = await startTestRuntime();
    const file = services.fileStorage.addExternalFile(
      'a.jpg',
      'image/jpeg',
      Uint8Array.of(1, 2, 3),
    );

    await expect(startMarkup(runtime, 'markup1', file)).rejects.toMatchObject({
      code: 'unreadableFile',
    });

    expect(listWorkEntries(services)).toEqual([]);
  });

  it('removes the decoded photo when signal is aborted', async () => {
    const { services, runtime } = await startTestRuntime();

    const result = startMarkup(
      runtime,
      'markup1',
      createPageFixture(services),
      AbortSignal.abort(),
    );

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(listWorkEntries(services)).toEqual([]);
  });
});
