import { shiftPeriods, updateDirectoryDate } from './shiftPeriods';

const CHANGE = { previousDate: '2025-04-04', date: '2026-01-05' };

describe('shiftPeriods', () => {
  it.each([
    ['Electricity April', 'Electricity January'],
    ['Electricity March 2025', 'Electricity December 2025'],
    ['Rent 04/2025', 'Rent 01/2026'],
    ['VAT Q1 2025', 'VAT Q4 2025'],
    ['Annual statement 2024', 'Annual statement 2025'],
    ['Loyer avril', 'Loyer janvier'],
    ['August Weber', 'August Weber'],
    ['Agenda 2040', 'Agenda 2040'],
  ])('changes "%s" to "%s" nine months later', (text, expected) => {
    expect(shiftPeriods(text, CHANGE, 'en-US')).toBe(expected);
  });

  it("uses the locale's language for a month name that languages share", () => {
    expect(shiftPeriods('Strom April', CHANGE, 'de-DE')).toBe('Strom Januar');
  });
});

describe('updateDirectoryDate', () => {
  it.each([
    ['Bills/2025', 'Bills/2026'],
    ['Taxes 2024/Receipts', 'Taxes 2026/Receipts'],
    ['2025/04', '2026/01'],
    ['2025/2025-04 April', '2026/2026-01 January'],
    ['2024-2025', '2025-2026'],
    ['Projects/Agenda 2040', 'Projects/Agenda 2040'],
    ['04 Finance', '04 Finance'],
    ['', ''],
  ])('changes "%s" to "%s" for a document of January 2026', (directory, expected) => {
    expect(updateDirectoryDate(directory, CHANGE, 'en-US')).toBe(expected);
  });
});
