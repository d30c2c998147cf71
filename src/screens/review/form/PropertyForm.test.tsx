import { act, screen } from '@testing-library/react-native';
import { createPageFixture } from '../../../../test/fixtures/createPageFixture';
import { enterValue, saveAndWait, scanAndOpenReview } from '../../../../test/support/appActions';
import { pressControl, renderApp } from '../../../../test/support/renderApp';
import { readSavedFrontMatter } from '../../../../test/support/savedFiles';
import {
  createScannedDraft,
  reviewAndSaveDraft,
  startTestRuntime,
} from '../../../../test/support/startTestRuntime';
import { updateDraftEdits } from '../../../workflows/drafts/draftLifecycle';

describe('PropertyForm', () => {
  it("saves a value typed before the sender's other template is known", async () => {
    const { services, runtime } = await startTestRuntime();
    const createPage = (companyName: string) =>
      createPageFixture(services, { lines: [companyName, '04.03.2025'] });
    for (const [companyName, templatePath] of [
      ['Alpha GmbH', 'Templates/Letter.md'],
      ['Beta AG', 'Templates/Bill.md'],
    ]) {
      const draftId = await createScannedDraft(runtime, [createPage(companyName)]);
      await updateDraftEdits(runtime, draftId, { templatePath });
      await reviewAndSaveDraft(runtime, draftId);
    }
    await renderApp(services);
    const resumeRecognition = services.recognizer.pauseRecognition();
    services.camera.scans.enqueue([createPage('Alpha GmbH')]);
    await pressControl('Scan');
    await pressControl('Next');

    await enterValue('amount', '12.50');
    await act(resumeRecognition);
    await screen.findByText(/^Searchable/);
    await saveAndWait();

    expect(services.vaultStore.readText('Inbox/2025-03-04 Alpha GmbH 2.md')).toContain(
      'amount: 12.5',
    );
  });

  it('leaves out an added property that was filled in and then removed', async () => {
    const { services } = await startTestRuntime();
    await scanAndOpenReview(services, [createPageFixture(services, { lines: ['Lease'] })]);
    await pressControl('Add property');
    await pressControl(/amount/);
    await enterValue('amount', '900');

    await pressControl(/^amount: /);
    await pressControl('Remove property');
    await saveAndWait();

    expect(Object.keys(readSavedFrontMatter(services))).toEqual(['title', 'date']);
  });
});
