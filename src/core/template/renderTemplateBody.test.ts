import fc from 'fast-check';
import { readNote } from '../../../test/vault/readNote';
import { TEMPLATE_CONTEXT } from '../../../test/vault/renderNoteFixture';
import { PROPERTY_TEST_OPTIONS, syntaxTextArbitrary } from '../../../test/vault/syntaxArbitrary';
import { sanitizeFileName } from '../vault/fileName';
import { parseTemplate } from './parseTemplate';
import { renderTemplateBody } from './renderTemplateBody';

function renderBody(text: string, noteName = 'My bill') {
  const formats = { dateFormat: 'DD.MM.YYYY', timeFormat: 'h:mm A' };
  return renderTemplateBody(parseTemplate('Bill.md', text), formats, {
    ...TEMPLATE_CONTEXT,
    noteName,
  });
}

test.each([
  ['{{title}} {{ Title }} <% tp.file.title %>', 'My bill My bill My bill'],
  ['{{date}} {{time}}', '04.03.2025 10:30 AM'],
  ['{{DATE: YYYY}} {{time:HH:mm:ss}}', '2025 10:30:15'],
  ['{{date+1M:YYYY-MM}} {{date-4d}}', '2025-04 28.02.2025'],
  ['<% tp.date.now() %>', '2025-03-04'],
  ['<%tp.date.now("MMM D, YYYY", -7)%>', 'Feb 25, 2025'],
  ["<% tp.date.now('YYYY-MM', 'P1Y-1M') %>", '2026-02'],
  ['<% tp.date.tomorrow("D") %>', '5'],
  ['<%+ tp.file.last_modified_date() %>', '2025-03-04 10:30'],
  ['a<% tp.file.cursor() %><%* run() %>b', 'ab'],
  ['a\n\n<%-* run() -%>\n\nb', 'a\n\nb'],
  ['a \n\n<%_ tp.file.title _%>\n\n b', 'aMy billb'],
  ['$\\frac{{a}}{b}$', '$\\frac{{a}}{b}$'],
  ['````js\ncode\n```', '````js\ncode\n```\n````'],
])('renders %j as %j', (text, expectedBody) => {
  expect(renderBody(text)).toBe(expectedBody);
});

test.each([
  ['# {{title}}', 'a_b $5', '# a\\_b \\$5'],
  ['[[{{title}}]]', 'a_b $5', '[[a_b $5]]'],
  ['[PDF]({{title}}.pdf)', 'a (b)', '[PDF](a%20%28b%29.pdf)'],
  ['`{{title}}`', '$=a`b', '`a b`'],
  ["`$= dv.page('{{title}}')`", "'+run()+'", "`$= dv.page('\\'+run()+\\'')`"],
  ['{{title}}', '{{date}}', '{{date}}'],
])('substitutes into %j the note name %j as %j', (text, noteName, expectedBody) => {
  expect(renderBody(text, noteName)).toBe(expectedBody);
});

test('renders any note name as plain text', () => {
  const property = fc.property(
    syntaxTextArbitrary.map(sanitizeFileName).filter(Boolean),
    (noteName) => {
      const note = readNote(renderBody('{{title}}', noteName));
      expect(note).toMatchObject({ nodeTypes: ['paragraph'], text: noteName });
    },
  );
  fc.assert(property, PROPERTY_TEST_OPTIONS);
});
