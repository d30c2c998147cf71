import { SAMPLE_DIRECTORIES } from '../../dev/samples/sampleDirectories';
import { readStrokes } from '../../src/workflows/markup/strokeFile';
import { searchFilings } from '../../src/workflows/search/searchFilings';
import { createFakeServices } from '../fakes/createFakeServices';
import { readPdf } from '../readers/readPdf';
import { listSavedPaths, readSavedFrontMatter, readSavedPdfBytes } from '../support/savedFiles';
import { launchRuntime, reviewAndSaveDraft } from '../support/startTestRuntime';
import { exportStoredData, importStoredData } from './storedData';
import version1 from './version1.json';

describe.each([[1, version1]])('stored data of format version %d', (_, storedData) => {
  async function openStoredData() {
    const services = await createFakeServices();
    services.vaultStore.addFiles(SAMPLE_DIRECTORIES['Personal vault']);
    await importStoredData(services, storedData);
    return { services, runtime: await launchRuntime(services) };
  }

  async function saveStoredDraft() {
    const { services, runtime } = await openStoredData();
    await reviewAndSaveDraft(runtime, runtime.stores.drafts.listRecords()[0].id);
    return services;
  }

  it.each([
    ['destinations', { displayName: 'My Vault', isAccessLost: false }],
    ['drafts', { state: 'editing', edits: { title: 'Reminder' } }],
    ['markups', { hasStrokes: true }],
    ['diagramDrafts', { diagramSource: 'flowchart TD\n  A --> B' }],
    ['filings', { notePath: 'Inbox/Acme GmbH 2025.md' }],
  ] as const)('loads the record of %s', async (storeName, expected) => {
    const { runtime } = await openStoredData();

    expect(runtime.stores[storeName].listRecords()).toMatchObject([expected]);
  });

  it('loads the settings', async () => {
    const { runtime } = await openStoredData();

    expect(runtime.stores.settings.getSettings()).toMatchObject({
      fileNamePattern: '{title} {date:YYYY}',
      textLanguages: ['de-DE'],
    });
  });

  it('loses no private file to the cleanup at launch', async () => {
    const { services } = await openStoredData();

    expect((await exportStoredData(services)).files).toEqual(storedData.files);
  });

  it("reads the Markup's strokes", async () => {
    const { runtime } = await openStoredData();

    expect(await readStrokes(runtime, runtime.stores.markups.listRecords()[0].id)).toEqual([
      { tool: 'pen', color: '#ff0000', width: 2, points: [{ x: 4, y: 8 }] },
    ]);
  });

  it('finds the Filing by a word of its text', async () => {
    const { searchIndex, stores } = (await openStoredData()).runtime;

    const { filings } = await searchFilings(
      searchIndex,
      stores.filings.state.getState().records,
      'strom',
    );

    expect(filings).toMatchObject([{ title: 'Acme GmbH' }]);
  });

  it('saves the Draft without its redacted line', async () => {
    const [{ text }] = readPdf(readSavedPdfBytes(await saveStoredDraft())).pages;

    expect(text.match(/\S+/g)).toEqual(['Acme', 'GmbH', 'Datum', '05.01.2026']);
  });

  it("saves the Draft with its edits and the choices of its sender's Filing", async () => {
    const services = await saveStoredDraft();

    expect(listSavedPaths(services)).toEqual([
      'Bills/2026/Reminder 2026.pdf',
      'Inbox/Reminder 2026.md',
    ]);
    expect(readSavedFrontMatter(services)).toMatchObject({ amount: 12.5, tags: ['energy'] });
  });
});
