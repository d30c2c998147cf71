import { screen } from '@testing-library/react-native';
import { startProcessedDraft } from '../../../test/drafts/draftActions';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { changeDraftState } from '../../workflows/drafts/draftLifecycle';
import { rotatePage } from '../../workflows/drafts/editPages';
import { waitForPages } from '../../workflows/saving/waitForPages';

/** A Draft of `pageCount` pages, of which only the first could be read. */
async function openPartlyReadDraft(pageCount: number, screenName: 'pages' | 'review') {
  const { services, runtime, draftId } = await startProcessedDraft(Array(pageCount).fill('A'));
  services.recognizer.isTextRecognitionFailing = true;
  for (const { id } of runtime.stores.drafts.getRecord(draftId).pages.slice(1)) {
    await rotatePage(runtime, draftId, id);
  }
  await waitForPages(runtime, draftId);
  await changeDraftState(runtime, draftId, 'reviewing');
  await renderApp(services, `/draft/${draftId}/${screenName}`);
}

function findSelectedCell() {
  return screen.findByRole('radio', { name: /^Page/, checked: true });
}

describe('Review with pages whose text could not be read', () => {
  it('counts them when there are several', async () => {
    await openPartlyReadDraft(3, 'review');

    expect(await screen.findByText(/^The text of 2 pages couldn’t be read/)).toBeOnTheScreen();
  });

  it('selects the failed page in the Page editor below it', async () => {
    await openPartlyReadDraft(2, 'pages');
    await pressControl('Next');

    await pressControl(/The text of page 2/);

    expect(await findSelectedCell()).toHaveAccessibleName('Page 2, Not read');
  });

  it('opens a new Page editor on the failed page', async () => {
    await openPartlyReadDraft(2, 'review');

    await pressControl(/The text of page 2/);

    expect(await findSelectedCell()).toHaveAccessibleName('Page 2, Not read');
  });

  it('says "Text not read" when no other page is left', async () => {
    await openPartlyReadDraft(2, 'pages');
    await pressControl('Delete');

    await pressControl('Next');

    expect(await screen.findByText('Text not read')).toBeOnTheScreen();
  });
});
