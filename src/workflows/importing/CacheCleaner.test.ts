import { startImportTest } from '../../../test/support/startImportTest';
import { discardDraft } from '../drafts/discardDraft';
import { importDocuments } from './importDocuments';

/** Discards another Draft while the import of A and B waits for a password. */
async function discardDuringImport() {
  const context = await startImportTest();
  const { services, runtime, createDraft, createImage, createPdf } = context;
  const otherDraftId = await createDraft('X');
  await services.fileStorage.createCacheCopy(createImage('X'));
  services.pickers.files.enqueue([createPdf('A', 'secret'), createImage('B')]);
  await importDocuments(runtime, {
    files: await services.pickers.pickFiles(),
    mode: 'photo',
    requestPassword: () => discardDraft(runtime, otherDraftId).then(() => 'secret'),
  });
  return context;
}

describe('CacheCleaner', () => {
  it('keeps the files of a running import when another Draft is discarded', async () => {
    const { readAllPageTexts } = await discardDuringImport();

    expect(await readAllPageTexts()).toEqual([['A', 'B']]);
  });

  it('clears the copy of the discarded Draft when the import ends', async () => {
    const { services } = await discardDuringImport();

    expect(services.fileStorage.listCacheCopies()).toEqual([]);
  });
});
