import { screen, waitFor } from '@testing-library/react-native';
import { redactFirstPage, startProcessedDraft } from '../../../test/drafts/draftActions';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { createPageFixture, findTextBounds } from '../../../test/fixtures/createPageFixture';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { draftSchema } from '../../core/model/draft';
import type { PageMode } from '../../core/model/page';
import { parseStoredRecord } from '../../store/storedRecord';

async function openEditor(texts: string[], mode?: PageMode) {
  const draft = await startProcessedDraft(texts, mode);
  await renderApp(draft.services, `/draft/${draft.draftId}/pages`);
  await screen.findByRole('button', { name: 'Next' });
  return draft;
}

function listStoredDrafts({ recordStorage }: FakeServices) {
  return [...recordStorage.records]
    .filter(([key]) => key.startsWith('draft/'))
    .map(([, json]) => parseStoredRecord(json, draftSchema));
}

function findCell(name: string) {
  return screen.findByRole('radio', { name });
}

describe('PageEditorScreen', () => {
  it('shows the page count and the file size', async () => {
    await openEditor(['A', 'B']);

    expect(screen.getByText(/^2 pages · \d+ KB$/)).toBeOnTheScreen();
  });

  it('marks the file size as approximate while a page is pending', async () => {
    const { services } = await openEditor(['A']);
    services.recognizer.pauseRecognition();

    await pressControl('Rotate');

    expect(await screen.findByText(/^1 page · about \d+ KB$/)).toBeOnTheScreen();
  });

  it('selects the page that the viewer showed last', async () => {
    await openEditor(['A', 'B']);
    await pressControl('Page 1', 'radio');
    await screen.findByRole('heading', { name: 'Page 1 of 2' });

    await pressControl('Page 2', 'radio');
    await pressControl('Close');

    await screen.findByRole('button', { name: 'Next' });
    expect(await findCell('Page 2')).toBeChecked();
  });

  it('marks the active page as being read and a later one as waiting', async () => {
    const { services } = await openEditor(['A', 'B']);
    services.recognizer.pauseRecognition();

    await pressControl('Rotate');
    await pressControl('Page 2', 'radio');
    await pressControl('Rotate');

    expect(await findCell('Page 1, Reading…')).toBeOnTheScreen();
    expect(await findCell('Page 2, Waiting')).toBeOnTheScreen();
  });

  it('flags a blank page', async () => {
    await openEditor([''], 'bw');

    expect(await findCell('Page 1, Blank')).toBeOnTheScreen();
  });

  it('reads a page with failed text again after "Try again"', async () => {
    const { services } = await openEditor(['A']);
    services.recognizer.isTextRecognitionFailing = true;
    await pressControl('Rotate');
    await findCell('Page 1, Not read');
    services.recognizer.isTextRecognitionFailing = false;

    await pressControl(/Try again/);

    expect(await findCell('Page 1')).toBeOnTheScreen();
  });

  it('applies a changed mode to every page after "Apply to all"', async () => {
    const { services } = await openEditor(['A', 'B'], 'bw');

    await pressControl('Photo', 'radio');
    await pressControl('Apply to all');
    await findCell('Page 2');

    expect(listStoredDrafts(services)).toMatchObject([
      { pages: [{ mode: 'photo' }, { mode: 'photo' }] },
    ]);
  });

  it('restores and selects a deleted page after Undo', async () => {
    await openEditor(['A', 'B']);
    await pressControl('Page 2', 'radio');
    await pressControl('Delete');

    await pressControl('Undo');

    expect(await screen.findByRole('radio', { name: 'Page 2', checked: true })).toBeOnTheScreen();
  });

  it('removes the Draft when the empty state is left', async () => {
    const { services } = await openEditor(['A']);
    await pressControl('Delete');
    await screen.findByText('No pages left');

    await pressControl('Back');

    await waitFor(() => expect(listStoredDrafts(services)).toEqual([]));
  });

  it('offers no Undo once the editor is left', async () => {
    await openEditor(['A']);
    await pressControl('Delete');
    await screen.findByRole('button', { name: 'Undo' });

    await pressControl('Back');

    await screen.findByText('No documents filed yet');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('adds a picked photo in the mode chosen in the sheet', async () => {
    const { services } = await openEditor(['A']);
    services.pickers.photos.enqueue([createPageFixture(services, { lines: ['B'] })]);
    await pressControl('Delete');

    await pressControl('Add pages');
    await pressControl('Photo', 'radio');
    await pressControl(/Photo library/);
    await findCell('Page 1');

    expect(listStoredDrafts(services)).toMatchObject([{ pages: [{ mode: 'photo' }] }]);
  });

  it('warns before it opens the camera to rescan a redacted page', async () => {
    const { services, runtime, draftId, fixtures } = await startProcessedDraft(['PIN 1234']);
    await redactFirstPage(runtime, draftId, findTextBounds(fixtures[0], '1234'));
    await renderApp(services, `/draft/${draftId}/pages`);
    await findCell('Page 1, 1 redaction');

    await pressControl('Rescan');

    expect(await screen.findByText(/redactions will be dropped/)).toBeOnTheScreen();
    expect(services.camera.scans.requestCount).toBe(0);
  });

  it('starts a new Draft at the selected page after "Split here"', async () => {
    const { services } = await openEditor(['A', 'B', 'C']);
    await pressControl('Page 2', 'radio');

    await pressControl('More actions');
    await pressControl(/Split here/);
    await screen.findByText('2 pages moved to a new document on Home');

    expect(listStoredDrafts(services).map(({ pages }) => pages.length)).toEqual([1, 2]);
  });

  it('discards the Draft only after the confirmation', async () => {
    const { services } = await openEditor(['A']);
    await pressControl('More actions');
    await pressControl(/Discard document/);
    await screen.findByText('Discard this document?');
    expect(listStoredDrafts(services)).toHaveLength(1);

    await pressControl('Discard');

    await waitFor(() => expect(listStoredDrafts(services)).toEqual([]));
  });

  it('opens Review while a page is still being read', async () => {
    const { services } = await openEditor(['A']);
    services.recognizer.pauseRecognition();
    await pressControl('Rotate');

    await pressControl('Next');

    expect(await screen.findByRole('heading', { name: 'Review' })).toBeOnTheScreen();
    expect(listStoredDrafts(services)).toMatchObject([{ state: 'reviewing' }]);
  });

  it('returns the Draft to editing when Review is left', async () => {
    const { services } = await openEditor(['A']);
    await pressControl('Next');
    await screen.findByRole('heading', { name: 'Review' });

    await pressControl('Back');

    await waitFor(() => expect(listStoredDrafts(services)).toMatchObject([{ state: 'editing' }]));
  });
});
