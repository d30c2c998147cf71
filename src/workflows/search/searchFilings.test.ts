import { createFilingRecord } from '../../../test/fixtures/createFilingRecord';
import { launchRuntime, startTestRuntime } from '../../../test/support/startTestRuntime';
import { recordFiling, removeFilingWithUndo } from '../filings/recordFiling';
import type { Runtime } from '../runtime';
import { buildFilingTextPath } from '../storage/storagePaths';
import { readSnippet, searchFilings } from './searchFilings';

const bill = createFilingRecord({
  id: '1a',
  title: 'Stromrechnung März',
  properties: [{ key: 'tags', type: 'tags', value: ['household'] }],
});
const letter = createFilingRecord({ id: '2b', title: 'Letter' });

async function startWithFilings() {
  const { services, runtime } = await startTestRuntime();
  const thumbnailBytes = new Uint8Array(1);
  await recordFiling(runtime, bill, { text: 'Zählerstand 4711\nHauptstraße 5', thumbnailBytes });
  await recordFiling(runtime, letter, { text: 'Ihre Rechnung liegt bei', thumbnailBytes });
  return { services, runtime };
}

async function searchTitles({ searchIndex, stores }: Runtime, query: string) {
  const { filings } = await searchFilings(
    searchIndex,
    stores.filings.state.getState().records,
    query,
  );
  return filings.map(({ title }) => title);
}

describe('searchFilings', () => {
  it.each([
    ['a title without its accent', 'MARZ'],
    ['a property value', 'household'],
    ['a part of a word of the text', 'strasse'],
    ['terms from the title and the text', 'strom 4711'],
  ])('finds %s', async (_, query) => {
    const { runtime } = await startWithFilings();

    expect(await searchTitles(runtime, query)).toEqual([bill.title]);
  });

  it('lists a title match before a newer text match', async () => {
    const { runtime } = await startWithFilings();

    expect(await searchTitles(runtime, 'rechnung')).toEqual([bill.title, letter.title]);
  });

  it('requires every term', async () => {
    const { runtime } = await startWithFilings();

    expect(await searchTitles(runtime, 'letter 4711')).toEqual([]);
  });

  it('finds text after a restart', async () => {
    const { services } = await startWithFilings();

    expect(await searchTitles(await launchRuntime(services), '4711')).toEqual([bill.title]);
  });

  it('reads no file at start-up', async () => {
    const { services } = await startWithFilings();
    const readText = jest.spyOn(services.fileStorage, 'readText');

    await launchRuntime(services);

    expect(readText).not.toHaveBeenCalled();
  });

  it('keeps no text of a removed Filing in any file', async () => {
    const { services, runtime } = await startWithFilings();

    await removeFilingWithUndo(runtime, bill);

    const texts = await Promise.all(
      services.fileStorage.listPaths().map((path) => services.fileStorage.readText(path)),
    );
    expect(texts.join()).not.toContain('4711');
  });

  it('finds a Filing again after its removal is undone', async () => {
    const { runtime } = await startWithFilings();
    const undoRemoval = await removeFilingWithUndo(runtime, bill);

    await undoRemoval();

    expect(await searchTitles(runtime, '4711')).toEqual([bill.title]);
  });
});

describe('with a damaged search shard', () => {
  async function restartWithDamagedShard() {
    const { services } = await startWithFilings();
    await services.fileStorage.writeFile('search/a.json', '{"formatVersion":1,"data":[{"4711');
    return launchRuntime(services);
  }

  it('searchFilings finds the text of its Filings', async () => {
    expect(await searchTitles(await restartWithDamagedShard(), '4711')).toEqual([bill.title]);
  });

  it('recordFiling adds a Filing to that shard', async () => {
    const runtime = await restartWithDamagedShard();
    const receipt = createFilingRecord({ id: '3a', title: 'Receipt' });

    await recordFiling(runtime, receipt, { text: '4711', thumbnailBytes: null });

    expect(await searchTitles(runtime, '4711')).toEqual([receipt.title, bill.title]);
  });
});

describe("without a Filing's text file", () => {
  async function startWithoutText() {
    const { services, runtime } = await startWithFilings();
    await services.fileStorage.removeEntry(buildFilingTextPath(bill.id));
    return runtime;
  }

  it('readSnippet highlights a property', async () => {
    expect(await readSnippet(await startWithoutText(), bill, ['household'])).toContainEqual({
      text: 'household',
      isMatch: true,
    });
  });

  it('removeFilingWithUndo removes the Filing', async () => {
    const runtime = await startWithoutText();

    await removeFilingWithUndo(runtime, bill);

    expect(runtime.stores.filings.listRecords()).toEqual([letter]);
  });
});
