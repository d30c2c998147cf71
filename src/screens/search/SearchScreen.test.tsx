import { fireEvent, screen } from '@testing-library/react-native';
import { createPageFixture } from '../../../test/fixtures/createPageFixture';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import {
  createScannedDraft,
  reviewAndSaveDraft,
  startTestRuntime,
} from '../../../test/support/startTestRuntime';

async function fileLeaseAndSearch(query: string) {
  const { services, runtime } = await startTestRuntime();
  const page = createPageFixture(services, { lines: ['Lease', 'Garage included'] });
  await reviewAndSaveDraft(runtime, await createScannedDraft(runtime, [page], 'photo'));
  await renderApp(services, '/search');
  await fireEvent.changeText(await screen.findByLabelText('Search filed documents'), query);
}

describe('SearchScreen', () => {
  it('opens the Filing whose text contains the query', async () => {
    await fileLeaseAndSearch('garage');

    await pressControl(/Garage/);

    expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
  });

  it('names a query without results', async () => {
    await fileLeaseAndSearch('zebra');

    expect(await screen.findByText('Nothing found for “zebra”')).toBeOnTheScreen();
  });
});
