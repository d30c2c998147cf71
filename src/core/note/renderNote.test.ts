import fc from 'fast-check';
import { readNote } from '../../../test/vault/readNote';
import { renderNoteFixture, TEMPLATE_CONTEXT } from '../../../test/vault/renderNoteFixture';
import { PROPERTY_TEST_OPTIONS, syntaxTextArbitrary } from '../../../test/vault/syntaxArbitrary';
import { formatCodeBlock } from './codeBlock';
import type { NoteProperty } from './frontMatter';
import { renderNoteWithBody } from './renderNote';

function renderProperty(property: Partial<NoteProperty>, defaultYaml = '') {
  const properties: NoteProperty[] = [
    { key: 'a', type: 'text', value: null, source: 'user', ...property },
  ];
  return readNote(renderNoteFixture(`---\na: ${defaultYaml}\n---`, { properties })).properties.a;
}

function selectVisibleCharacters(text: string) {
  return text.replace(/[\s\0\ud800]/gu, '').normalize('NFC');
}

describe('layout', () => {
  it('writes properties, template body, link and one block for each page with text', () => {
    const noteText = renderNoteFixture('---\ntags:\namount:\npayee:\ndate:\n---\n# {{title}}\n', {
      properties: [
        { key: 'date', type: 'date', value: '2025-02-01', source: 'rules' },
        { key: 'amount', type: 'number', value: 12.5, source: 'qr' },
        { key: 'tags', type: 'tags', value: ['#bill', 'Tax return'], source: 'user' },
      ],
      pageTexts: ['First', ' ', 'Third'],
    });
    expect(noteText.split('\n\n')).toEqual([
      '---\ntags:\n  - bill\n  - Tax-return\namount: 12.5\npayee:\ndate: 2025-02-01\n---',
      '# My bill',
      '![[My bill.pdf]]',
      '## Text',
      '```text\nPage 1\nFirst\n```',
      '```text\nPage 3\nThird\n```\n',
    ]);
  });

  it('writes only the link without properties, template and text', () => {
    expect(renderNoteFixture(null, { pageTexts: [''] })).toBe('![[My bill.pdf]]\n');
  });
});

describe('properties', () => {
  it.each(['01234', 'Invoice #12', 'Re: x', 'true', '[[City Utilities]]', '{{date}} $&', '---'])(
    'keeps the typed text %j as a string',
    (value) => expect(renderProperty({ value })).toBe(value),
  );

  it.each([0, false])('writes %j instead of the default', (value) => {
    expect(renderProperty({ value, source: 'rules' }, '5')).toBe(value);
  });

  it('writes an empty value when the user cleared the default', () => {
    expect(renderProperty({ value: null }, 'open')).toBeNull();
  });

  it('keeps the default when no value was found', () => {
    expect(renderProperty({ value: null, source: 'rules' }, '"[[Bills]]"')).toBe('[[Bills]]');
  });

  it('resolves a template default again with the final note name', () => {
    expect(renderProperty({ value: 'Earlier name', source: 'template' }, '{{title}}')).toBe(
      'My bill',
    );
  });

  it('writes a fallback value for a key without a default', () => {
    expect(renderProperty({ value: 'Scan', source: 'template' })).toBe('Scan');
  });

  it('appends a property that the template lacks', () => {
    const properties: NoteProperty[] = [{ key: 'a', type: 'number', value: 1, source: 'user' }];
    expect(renderNoteFixture('---\nb: 2\n---', { properties })).toContain('---\nb: 2\na: 1\n---');
  });

  it('keeps nested values and substitutes placeholders in them', () => {
    const noteText = renderNoteFixture('---\na:\n  b: {{title}}\n  c:\n    - d: 007\n---');
    expect(readNote(noteText).properties).toEqual({ a: { b: 'My bill', c: [{ d: '007' }] } });
  });

  it('keeps every visible character of any scanned value, without link or plugin syntax', () => {
    const property = fc.property(syntaxTextArbitrary, (text) => {
      const value = renderProperty({ value: text, source: 'qr' }) ?? '';
      expect(selectVisibleCharacters(value)).toBe(selectVisibleCharacters(text));
      expect(value).not.toMatch(/<%|%>|::|\[\[|\]\(|\n/);
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});

describe('inert text', () => {
  const pageTextsArbitrary = fc.array(
    syntaxTextArbitrary.filter((text) => selectVisibleCharacters(text) !== ''),
    { minLength: 1, maxLength: 3 },
  );

  it('keeps any page text whole inside its own code block', () => {
    const property = fc.property(pageTextsArbitrary, (pageTexts) => {
      const { codeBlocks, text } = readNote(renderNoteFixture(null, { pageTexts }));
      expect(text).toBe('![[My bill.pdf]]Text');
      expect(codeBlocks.map(selectVisibleCharacters)).toEqual(
        pageTexts.map((pageText, index) => selectVisibleCharacters(`Page ${index + 1}${pageText}`)),
      );
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });

  it('writes no Templater or Dataview syntax for any page text', () => {
    const property = fc.property(pageTextsArbitrary, (pageTexts) => {
      expect(renderNoteFixture(null, { pageTexts })).not.toMatch(/<%|%>|::/);
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });

  it('keeps phrases with Markdown punctuation unchanged for vault search', () => {
    const pageText = 'Order #A17\n%% rate_2\n---';
    expect(renderNoteFixture(null, { pageTexts: [pageText] })).toContain(pageText);
  });

  it('keeps page text in a code block after a template with an unclosed fence', () => {
    const { codeBlocks } = readNote(renderNoteFixture('```\ncode', { pageTexts: ['```\n#tag'] }));
    expect(codeBlocks).toEqual(['code\n', 'Page 1\n```\n#tag\n']);
  });

  it('splits a Templater tag that forms between the template and the note name', () => {
    const context = { ...TEMPLATE_CONTEXT, noteName: '% run()' };
    expect(renderNoteFixture('`<{{title}}>`', { context })).not.toContain('<%');
  });
});

test('renderNoteWithBody keeps Mermaid class syntax and splits Templater tags', () => {
  const noteText = renderNoteWithBody(formatCodeBlock('mermaid', 'A["<% x"]:::start'));
  expect(noteText).toBe('```mermaid\nA["< % x"]:::start\n```\n');
});
