import fc from 'fast-check';
import { readNote } from '../../../test/vault/readNote';
import { PROPERTY_TEST_OPTIONS, syntaxTextArbitrary } from '../../../test/vault/syntaxArbitrary';
import { DEFAULT_VAULT_SETTINGS, PLAIN_DIRECTORY_SETTINGS } from '../model/destination';
import { sanitizeFileName } from './fileName';
import { formatEmbedLink } from './formatEmbedLink';

const paths = { attachmentPath: 'Files/My bill.pdf', notePath: 'Inbox/My bill.md' };

test.each([
  ['wiki', 'shortest', '![[My bill.pdf]]'],
  ['wiki', 'relative', '![[../Files/My bill.pdf]]'],
  ['wiki', 'absolute', '![[Files/My bill.pdf]]'],
  ['markdown', 'shortest', '![](Files/My%20bill.pdf)'],
  ['markdown', 'relative', '![](../Files/My%20bill.pdf)'],
  ['markdown', 'absolute', '![](Files/My%20bill.pdf)'],
] as const)('formats a %s link with a %s path as %s', (linkStyle, linkPathFormat, expectedLink) => {
  const settings = { ...DEFAULT_VAULT_SETTINGS, linkStyle, linkPathFormat };
  expect(formatEmbedLink(settings, paths)).toBe(expectedLink);
});

test('uses the full path when another file has the attachment name', () => {
  const link = formatEmbedLink(DEFAULT_VAULT_SETTINGS, { ...paths, isAttachmentNameShared: true });
  expect(link).toBe('![[Files/My bill.pdf]]');
});

test('uses a Markdown link when a directory name would break a wiki link', () => {
  const settings = { ...DEFAULT_VAULT_SETTINGS, linkPathFormat: 'absolute' as const };
  const link = formatEmbedLink(settings, { ...paths, attachmentPath: '#1 [old]/a.pdf' });
  expect(link).toBe('![](%231%20%5Bold%5D/a.pdf)');
});

test('writes the target in NFC with non-ASCII letters, commas and ampersands unencoded', () => {
  const settings = { ...DEFAULT_VAULT_SETTINGS, linkStyle: 'markdown' as const };
  const link = formatEmbedLink(settings, {
    ...paths,
    attachmentPath: 'Bu\u0308ro 100%/a,b&c(1).pdf',
  });
  expect(link).toBe('![](Büro%20100%25/a,b&c%281%29.pdf)');
});

test.each([
  ['Inbox/My bill.pdf', '[My bill.pdf](My%20bill.pdf)'],
  ['Inbox/Board.jpg', '![](Board.jpg)'],
])('links %j in a plain directory as %s', (attachmentPath, expectedLink) => {
  expect(formatEmbedLink(PLAIN_DIRECTORY_SETTINGS, { ...paths, attachmentPath })).toBe(
    expectedLink,
  );
});

test('writes a Markdown link that CommonMark decodes to attachmentPath for any name', () => {
  const property = fc.property(syntaxTextArbitrary.map(sanitizeFileName), (fileName) => {
    const attachmentPath = `${fileName}.pdf`;
    const link = formatEmbedLink(PLAIN_DIRECTORY_SETTINGS, { attachmentPath, notePath: 'a.md' });
    expect(readNote(link)).toMatchObject({ linkTargets: [attachmentPath], text: attachmentPath });
  });
  fc.assert(property, PROPERTY_TEST_OPTIONS);
});
