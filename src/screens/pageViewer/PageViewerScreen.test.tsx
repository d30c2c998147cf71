import { screen } from '@testing-library/react-native';
import { redactFirstPage, startProcessedDraft } from '../../../test/drafts/draftActions';
import { findTextBounds } from '../../../test/fixtures/createPageFixture';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import type { FakeServices } from '../../../test/fakes/createFakeServices';

async function openText({ services, draftId }: { services: FakeServices; draftId: string }) {
  await renderApp(services, `/draft/${draftId}/view`);
  await pressControl('Text', 'radio');
}

describe('PageViewerScreen', () => {
  it('shows the text of the page chosen in the strip', async () => {
    await openText(await startProcessedDraft(['First sheet', 'Second sheet']));

    await pressControl('Page 2', 'radio');

    expect(await screen.findByDisplayValue('Second sheet')).toBeOnTheScreen();
  });

  it('leaves redacted words out of the text', async () => {
    const draft = await startProcessedDraft(['Your PIN 1234']);
    await redactFirstPage(draft.runtime, draft.draftId, findTextBounds(draft.fixtures[0], '1234'));

    await openText(draft);

    expect(await screen.findByDisplayValue('Your PIN')).toBeOnTheScreen();
  });

  it('disables "Copy text" for a page without text', async () => {
    await openText(await startProcessedDraft(['']));

    expect(screen.getByRole('button', { name: 'Copy text' })).toBeDisabled();
  });

  it('replaces the text with the reading state after an edit', async () => {
    const draft = await startProcessedDraft(['Invoice']);
    await openText(draft);
    draft.services.recognizer.pauseRecognition();

    await pressControl('Rotate');

    expect(await screen.findByText('Reading the text…')).toBeOnTheScreen();
  });

  it('shows the text after a failed recognition is retried', async () => {
    const draft = await startProcessedDraft(['Invoice']);
    await openText(draft);
    draft.services.recognizer.isTextRecognitionFailing = true;
    await pressControl('Rotate');
    await screen.findByText('Reading failed');
    draft.services.recognizer.isTextRecognitionFailing = false;

    await pressControl('Try again');

    expect(await screen.findByDisplayValue('Invoice')).toBeOnTheScreen();
  });
});
