import { formatAppendedText } from './formatAppendedText';

test.each([
  ['Old\n', '\nNew\ntext\n'],
  ['Old', '\n\nNew\ntext\n'],
  ['Old\r\n', '\r\nNew\r\ntext\r\n'],
  ['~~~~\nOld', '\n~~~~\n\nNew\ntext\n'],
  ['Old\r\n\r\nNew\r\ntext\r\n', ''],
])('appends to the note %j the text %j', (noteText, expectedText) => {
  expect(formatAppendedText(noteText, 'New\ntext')).toBe(expectedText);
});

test('splits Templater tags in the appended text', () => {
  expect(formatAppendedText('Old\n', '<% run() %>')).toBe('\n< % run() % >\n');
});
