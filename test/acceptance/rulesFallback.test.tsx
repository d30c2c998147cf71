import { screen } from '@testing-library/react-native';
import { createPageFixture } from '../fixtures/createPageFixture';
import { chooseTemplate, scanAndOpenReview } from '../support/appActions';
import { pressControl } from '../support/renderApp';
import { startTestRuntime } from '../support/startTestRuntime';

async function reviewLetterWithModelDisabled() {
  const { services, runtime } = await startTestRuntime();
  services.recognizer.queueModelAnswers('{}');
  await runtime.stores.settings.updateSetting('isLanguageModelEnabled', false);
  await scanAndOpenReview(services, [
    createPageFixture(services, { lines: ['Berlin, 04.03.2025', 'Dear tenant'] }),
  ]);
  await chooseTemplate('Bill');
  return services;
}

describe('acceptance check 8: rules fallback', () => {
  it('gives the date property 2025-03-04 for a letter dated 04.03.2025', async () => {
    await reviewLetterWithModelDisabled();

    await pressControl('date: Mar 4, 2025');

    expect(await screen.findByPlaceholderText('Add a date')).toHaveDisplayValue('2025-03-04');
  });

  it('shows "Not found" for a key without a value', async () => {
    await reviewLetterWithModelDisabled();

    expect(screen.getByLabelText('Source of amount: Not found')).toBeOnTheScreen();
  });

  it('sends no prompt to the disabled model', async () => {
    const services = await reviewLetterWithModelDisabled();

    expect(services.recognizer.prompts).toEqual([]);
  });
});
