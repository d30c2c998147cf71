import { screen } from '@testing-library/react-native';
import { createPageFixture } from '../fixtures/createPageFixture';
import { saveAndWait, scanAndOpenReview } from '../support/appActions';
import { readSavedFrontMatter } from '../support/savedFiles';
import { startTestRuntime } from '../support/startTestRuntime';

const EPC_PAYLOAD = 'BCD\n002\n1\nSCT\n\nNorthfield Energy\nDE89370400440532013000\nEUR12.50';

async function reviewBill() {
  const { services } = await startTestRuntime();
  await scanAndOpenReview(services, [
    createPageFixture(services, { lines: ['Reminder'], qrPayloads: [EPC_PAYLOAD] }),
  ]);
  return services;
}

describe('acceptance check 7: payment QR code', () => {
  it('shows the QR code as the source of payee and amount', async () => {
    await reviewBill();

    expect(await screen.findByLabelText('Source of payee: QR code')).toBeOnTheScreen();
    expect(screen.getByLabelText('Source of amount: QR code')).toBeOnTheScreen();
  });

  it('writes the payee and the amount of the code into the front matter', async () => {
    const services = await reviewBill();

    await saveAndWait();

    expect(readSavedFrontMatter(services)).toMatchObject({
      payee: 'Northfield Energy',
      amount: 12.5,
      currency: 'EUR',
    });
  });
});
