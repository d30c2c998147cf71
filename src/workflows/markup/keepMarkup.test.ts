import {
  containsRedStroke,
  listWorkEntries,
  RED_STROKE,
  startMarkupTest,
} from '../../../test/markup/startMarkupTest';
import { listSavedPaths, readSavedNote } from '../../../test/support/savedFiles';
import { updateDraftEdits } from '../drafts/draftLifecycle';
import { saveDraft } from '../saving/saveDraft';
import { discardMarkup } from './discardMarkup';
import { keepMarkup } from './keepMarkup';

describe('keepMarkup', () => {
  it('creates a Draft that saves as the marked-up JPEG', async () => {
    const { services, runtime, markup } = await startMarkupTest();

    await keepMarkup(runtime, markup, [RED_STROKE]);
    await saveDraft(runtime, markup.id);

    const [imagePath] = listSavedPaths(services);
    expect(containsRedStroke(services.vaultStore.readBytes(imagePath))).toBe(true);
  });

  it('creates a Draft whose note embeds the JPEG above its text', async () => {
    const { services, runtime, markup } = await startMarkupTest();

    await keepMarkup(runtime, markup, [RED_STROKE]);
    await saveDraft(runtime, markup.id);

    expect(readSavedNote(services)).toMatch(/!\[\[.*\.jpg\]\].*Sprint goals/s);
  });

  it('leaves nothing of the Markup after the save', async () => {
    const { services, runtime, markup, writeStrokes } = await startMarkupTest();
    await writeStrokes([RED_STROKE]);

    await keepMarkup(runtime, markup, [RED_STROKE]);
    await saveDraft(runtime, markup.id);

    expect(listWorkEntries(services)).toEqual([]);
  });

  it("replaces the image but keeps the Draft's edits on a second call", async () => {
    const { services, runtime, markup } = await startMarkupTest();
    await keepMarkup(runtime, markup, []);
    await updateDraftEdits(runtime, markup.id, { fileName: 'Board', pdfDirectory: 'Inbox' });

    await keepMarkup(runtime, markup, [RED_STROKE]);
    await saveDraft(runtime, markup.id);

    expect(containsRedStroke(services.vaultStore.readBytes('Inbox/Board.jpg'))).toBe(true);
  });

  it('changes nothing when the disk is full', async () => {
    const { services, runtime, markup } = await startMarkupTest();
    const expectedEntries = listWorkEntries(services);
    services.fileStorage.isDiskFull = true;

    await expect(keepMarkup(runtime, markup, [])).rejects.toMatchObject({ code: 'diskFull' });

    expect(listWorkEntries(services)).toEqual(expectedEntries);
  });

  it('creates no Draft when the Markup is discarded during the export', async () => {
    const { services, runtime, markup } = await startMarkupTest();

    await Promise.allSettled([keepMarkup(runtime, markup, []), discardMarkup(runtime, markup.id)]);

    expect(listWorkEntries(services)).toEqual([]);
  });
});
