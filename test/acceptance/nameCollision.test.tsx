import { screen } from '@testing-library/react-native';
import { createPageFixture } from '../fixtures/createPageFixture';
import { saveAndWait, scanAndOpenReview } from '../support/appActions';
import { listSavedPaths } from '../support/savedFiles';
import { startTestRuntime } from '../support/startTestRuntime';

const EXISTING_PATH = 'Attachments/2025/2025-03-04 Water bill.pdf';

async function reviewCollidingScan() {
  const { services } = await startTestRuntime();
  services.vaultStore.addFile(EXISTING_PATH, 'existing content');
  await scanAndOpenReview(services, [
    createPageFixture(services, { lines: ['Water bill', 'Date 04.03.2025'] }),
  ]);
  return services;
}

describe('acceptance check 9: name collision', () => {
  it('shows the suffix " 2" in the filing sentence', async () => {
    await reviewCollidingScan();

    expect(await screen.findByLabelText('File name: 2025-03-04 Water bill 2')).toBeOnTheScreen();
  });

  it('saves both files with the suffix " 2" and keeps the existing file', async () => {
    const services = await reviewCollidingScan();

    await saveAndWait();

    expect(listSavedPaths(services)).toEqual([
      'Attachments/2025/2025-03-04 Water bill 2.pdf',
      EXISTING_PATH,
      'Inbox/2025-03-04 Water bill 2.md',
    ]);
    expect(services.vaultStore.readText(EXISTING_PATH)).toBe('existing content');
  });
});
