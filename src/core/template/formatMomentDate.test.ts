import { formatMomentDate } from './formatMomentDate';

// This Monday belongs to week 1 of 2026, so calendar years and week years differ.
const date = new Date(2025, 11, 29, 15, 4, 5, 67);

test.each([
  ['YYYY-MM-DD', '2025-12-29'],
  ['YYYY-MM-DDTHH:mm:ss.SSS', '2025-12-29T15:04:05.067'],
  ['YYYYMMDDHHmm', '202512291504'],
  ['dddd, MMMM Do YY', 'Monday, December 29th 25'],
  ['ddd dd d E', 'Mon Mo 1 1'],
  ['GGGG-[W]WW gggg-[w]ww', '2026-W01 2026-w01'],
  ['YYYY-[Q]Q DDDD', '2025-Q4 363'],
  ['h:mm A a', '3:04 PM pm'],
  ['L LT, LL', '12/29/2025 3:04 PM, December 29, 2025'],
  ["YYYY年M月D日 'YY", "2025年12月29日 '25"],
])('formats %j as %j', (momentFormat, expectedText) => {
  expect(formatMomentDate(date, momentFormat)).toBe(expectedText);
});
