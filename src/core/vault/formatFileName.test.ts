import { formatFileName, validateFileNamePattern } from './formatFileName';

test.each([
  ['{date:YYYY-MM-DD} {title}', 'Bill: March', '2025-12-29 Bill March'],
  ['{title} ({date:DD.MM.YY})', 'Bill', 'Bill (29.12.25)'],
  ['{Date}_{Title}', 'Bill', '2025-12-29_Bill'],
  ['{title}', '{date} $& $1', '{date} $& $1'],
  ['{title}', '???', '2025-12-29'],
])('formatFileName fills pattern %j with title %j as %j', (pattern, title, expectedName) => {
  expect(formatFileName(pattern, { title, date: '2025-12-29' })).toBe(expectedName);
});

test.each([
  ['{date:YYYY-MM-DD} {title}', null],
  [' ', 'empty'],
  ['{sender} {title}', 'unknownPlaceholder'],
  ['{date}/{title}', 'forbiddenCharacter'],
])('validateFileNamePattern reports %j as %j', (pattern, expectedProblem) => {
  expect(validateFileNamePattern(pattern)).toBe(expectedProblem);
});
