import { createEntryFilter, listBrowserEntries, type BrowserEntry } from './browserEntries';

const contents = { path: '', directoryNames: ['Büro'], noteNames: ['A／B.md', 'Café.md'] };

function listLabels(entries: BrowserEntry[]) {
  return entries.map(({ label }) => label);
}

describe('listBrowserEntries', () => {
  it('lists directories before notes, which lose their extension', () => {
    expect(listLabels(listBrowserEntries(contents))).toEqual(['Büro', 'A／B', 'Café']);
  });
});

describe('createEntryFilter', () => {
  const filterEntries = createEntryFilter(listBrowserEntries(contents));

  it('ignores case, accents and outer spaces', () => {
    expect(listLabels(filterEntries(' CAFE '))).toEqual(['Café']);
  });

  it('does not match the extension of a note', () => {
    expect(filterEntries('md')).toEqual([]);
  });
});
