import { scanPage } from '../../../test/drafts/draftActions';
import { getValuesByKey } from '../../../test/extraction/getValuesByKey';
import { createPageFixture } from '../../../test/fixtures/createPageFixture';
import { readSavedFrontMatter } from '../../../test/support/savedFiles';
import {
  createScannedDraft,
  launchRuntime,
  reviewAndSaveDraft,
  startTestRuntime,
} from '../../../test/support/startTestRuntime';
import type { DraftEdits } from '../../core/model/draft';
import { getParentPath } from '../../core/vault/vaultPath';
import { refreshAllDestinations } from '../destinations/refreshDestination';
import { updateDraftEdits } from '../drafts/draftLifecycle';

const TEMPLATE_PATH = 'Templates/Bill.md';

describe("the directories of a known sender's next bill", () => {
  async function startVault() {
    const { services, runtime } = await startTestRuntime();

    async function configureVault(appSettings: object) {
      services.vaultStore.addFile('.obsidian/app.json', JSON.stringify(appSettings));
      await refreshAllDestinations(runtime);
    }

    async function fileBill(edits: Partial<DraftEdits> = {}, companyName = 'Stadtwerke Nord GmbH') {
      const page = createPageFixture(services, { lines: [companyName, 'Gesamt 84,20 €'] });
      const draftId = await createScannedDraft(runtime, [page]);
      await updateDraftEdits(runtime, draftId, edits);
      const { attachmentPath, notePath } = (await reviewAndSaveDraft(runtime, draftId)).filing;
      return { pdf: getParentPath(attachmentPath!), note: getParentPath(notePath) };
    }

    return { configureVault, fileBill };
  }

  it('follow changed vault settings where the user chose none', async () => {
    const { configureVault, fileBill } = await startVault();
    await fileBill();

    await configureVault({ attachmentFolderPath: 'Files' });

    expect(await fileBill()).toEqual({ pdf: 'Files', note: '' });
  });

  it('stay as the user chose them for the bill before last', async () => {
    const { fileBill } = await startVault();
    await fileBill({ pdfDirectory: 'Bills', noteDirectory: 'Finance' });
    await fileBill();

    expect(await fileBill()).toEqual({ pdf: 'Bills', note: 'Finance' });
  });

  it('keep the PDF beside a note whose directory is changed', async () => {
    const { configureVault, fileBill } = await startVault();
    await configureVault({ attachmentFolderPath: './assets' });
    await fileBill({ noteDirectory: 'Inbox' });

    expect((await fileBill({ noteDirectory: 'Finance' })).pdf).toBe('Finance/assets');
  });

  it("take the sender's noteDirectory before the last used one", async () => {
    const { configureVault, fileBill } = await startVault();
    await configureVault({ newFileLocation: 'current' });
    await fileBill();
    await fileBill({ noteDirectory: 'Projects' }, 'Kabelnetz AG');

    expect((await fileBill()).note).toBe('');
  });
});

describe('a page without text that is saved with a template', () => {
  /** The app restarts between the edits and the save. */
  async function saveWithTemplate(frontMatter: string, properties: DraftEdits['properties'] = {}) {
    const { services, runtime } = await startTestRuntime();
    services.vaultStore.addFile(TEMPLATE_PATH, `---\n${frontMatter}\n---\n`);
    const draftId = await scanPage(services, runtime);
    await runtime.stores.drafts.updateRecord(draftId, (draft) => ({
      ...draft,
      createdAt: new Date(2025, 5, 7).toISOString(),
    }));
    await updateDraftEdits(runtime, draftId, { templatePath: TEMPLATE_PATH, properties });
    const { plan } = await reviewAndSaveDraft(await launchRuntime(services), draftId);
    const formValues = getValuesByKey(plan.properties);
    return { plan, formValues, noteValues: readSavedFrontMatter(services) };
  }

  it('has the default of "title" in the form and in the note', async () => {
    const { formValues, noteValues } = await saveWithTemplate('title: Unsorted mail');

    expect([formValues.title, noteValues.title]).toEqual(['Unsorted mail', 'Unsorted mail']);
  });

  it('is named after the day of the scan and not after the default of "date"', async () => {
    const { plan } = await saveWithTemplate('date: 2021-01-01');

    expect(plan.fileName).toBe('2025-06-07 Scan');
  });

  it('keeps a default of "date" that is no calendar day', async () => {
    const { noteValues } = await saveWithTemplate('date: 2025-02-30');

    expect(noteValues.date).toBe('2025-02-30');
  });

  it.each(['paid with', 'constructor', 'a.b'])('gets the value typed for "%s"', async (key) => {
    const { noteValues } = await saveWithTemplate(`${key}:`, { [key]: 'Card' });

    expect(Object.entries(noteValues)).toEqual([[key, 'Card']]);
  });

  it('keeps the default of "__proto__" without a row in the form', async () => {
    const { plan, noteValues } = await saveWithTemplate('__proto__: [a]');

    expect(plan.properties).toEqual([]);
    expect(Object.entries(noteValues)).toEqual([['__proto__', ['a']]]);
  });
});
