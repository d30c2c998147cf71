import { createFilingRecord } from '../../../test/fixtures/createFilingRecord';
import { sortFilings } from './sortFilings';

const filings = [
  createFilingRecord({
    title: 'bank',
    savedAt: '2025-03-01T00:00:00Z',
    documentDate: '2025-02-01',
  }),
  createFilingRecord({ title: 'Zoo', savedAt: '2025-03-03T00:00:00Z', documentDate: '2024-01-01' }),
  createFilingRecord({
    title: 'Ärztin',
    savedAt: '2025-03-02T00:00:00Z',
    documentDate: '2025-01-01',
  }),
];

describe('sortFilings', () => {
  it.each([
    ['savedAt', ['Zoo', 'Ärztin', 'bank']],
    ['documentDate', ['bank', 'Ärztin', 'Zoo']],
    ['title', ['Ärztin', 'bank', 'Zoo']],
  ] as const)('sorts by %s', (sortOrder, expectedTitles) => {
    expect(sortFilings(filings, sortOrder).map(({ title }) => title)).toEqual(expectedTitles);
  });
});
