import { screen } from '@testing-library/react-native';
import { createPageFixture } from '../fixtures/createPageFixture';
import { scanAndOpenReview } from '../support/appActions';
import { pressControl } from '../support/renderApp';
import { listSavedPaths } from '../support/savedFiles';
import { startTestRuntime } from '../support/startTestRuntime';

async function saveWithRevokedAccess() {
  const { services } = await startTestRuntime();
  await scanAndOpenReview(services, [
    createPageFixture(services, { lines: ['Water bill', 'Date 04.03.2025'] }),
  ]);
  services.vaultStore.isAccessLost = true;
  await pressControl('Save');
  return services;
}

describe('acceptance check 11: lost folder access', () => {
  it('stores the Draft as failed and prompts "Reconnect folder"', async () => {
    const services = await saveWithRevokedAccess();

    await screen.findByRole('button', { name: /Reconnect folder/ });

    const storedDrafts = [...services.recordStorage.records].filter(([key]) =>
      key.startsWith('draft/'),
    );
    expect(storedDrafts.map(([, json]) => JSON.parse(json).data.state)).toEqual(['failed']);
  });

  it('writes one PDF and one note on the retry after reconnecting', async () => {
    const services = await saveWithRevokedAccess();

    await pressControl(/Reconnect folder/);
    await screen.findByText('The folder is connected.');
    await pressControl('Try again');
    await screen.findByText(/^Filed in /);

    expect(listSavedPaths(services)).toEqual([
      'Attachments/2025/2025-03-04 Water bill.pdf',
      'Inbox/2025-03-04 Water bill.md',
    ]);
  });
});
