import { screen } from '@testing-library/react-native';
import { createPageFixture } from '../fixtures/createPageFixture';
import { chooseTemplate, enterValue, saveAndWait, scanAndOpenReview } from '../support/appActions';
import { readSavedFrontMatter } from '../support/savedFiles';
import { startTestRuntime } from '../support/startTestRuntime';

async function reviewInvoice() {
  const { services } = await startTestRuntime();
  services.vaultStore.addFile('Templates/Bill.md', '---\ndate:\namount:\ntags:\n---\n');
  await scanAndOpenReview(services, [createPageFixture(services, { lines: ['Invoice'] })]);
  await chooseTemplate('Bill');
  return services;
}

describe('acceptance check 6: template form', () => {
  it('shows one row for each of the 3 properties', async () => {
    await reviewInvoice();

    const inputs = screen.getAllByRole('button', { name: /^[a-z]+: / });

    expect(inputs.map(({ props }) => props.accessibilityLabel)).toEqual([
      'date: Add a date',
      'amount: Add a number',
      'tags: Add a tag',
    ]);
  });

  it('writes the entered values into the front matter', async () => {
    const services = await reviewInvoice();

    await enterValue('date', '04.03.2025');
    await enterValue('amount', '12,50');
    await enterValue('tags', 'bills energy');
    await saveAndWait();

    expect(readSavedFrontMatter(services)).toEqual({
      date: '2025-03-04',
      amount: 12.5,
      tags: ['bills', 'energy'],
    });
  });
});
