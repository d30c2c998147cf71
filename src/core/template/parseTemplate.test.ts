import fc from 'fast-check';
import { readNote } from '../../../test/vault/readNote';
import { renderNoteFixture } from '../../../test/vault/renderNoteFixture';
import { PROPERTY_TEST_OPTIONS } from '../../../test/vault/syntaxArbitrary';
import { convertToFailure } from '../model/appError';
import { parseTemplate } from './parseTemplate';

function findFailure(text: string) {
  try {
    parseTemplate('Templates/Bill.md', text);
    return null;
  } catch (error) {
    return convertToFailure(error);
  }
}

const CLEAN_TEXT = '---\ndate: {{date}}\ntags:\n  - bill\n---\n# {{title}}\n\nBody\n';

test.each([
  ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
  ['CRLF', CLEAN_TEXT.replace(/\n/g, '\r\n')],
  ['trailing spaces', CLEAN_TEXT.replace(/\n/g, ' \t\n')],
  ['tab indentation', CLEAN_TEXT.replace('  -', '\t-')],
  ['no-break space indentation', CLEAN_TEXT.replace('  -', '\u00a0\u00a0-')],
  ['a leading empty line', `\n${CLEAN_TEXT}`],
  ['a leading script', `<%*\nlet a = "---";\n-%>\n${CLEAN_TEXT}`],
  ['a script between properties', CLEAN_TEXT.replace('tags', '<%* if (a) {\n} %>\ntags')],
  ['delimiters in string literals', CLEAN_TEXT.replace(/---/g, '<% "---" %>')],
])('renders a template with %s like the clean template', (_variant, text) => {
  expect(renderNoteFixture(text)).toBe(renderNoteFixture(CLEAN_TEXT));
});

test.each([
  ['a nested mapping on one line', '---\na: 1\nb: Re: x\n---', 3],
  ['a duplicate key', '---\na: 1\na: 2\n---', 3],
  ['an error after multi-line scripts', '<%*\n\n%>\n---\na: <%*\n%>\nb: c: d\n---', 7],
  ['a list instead of properties', '---\n- a\n---', 2],
  ['a list as a key', '---\na: 1\n[b]: 2\n---', 3],
  ['an undefined alias', '---\na: 1\nb: *bold*\n---', 3],
  ['a circular alias', '---\na: &x [*x]\n---', 2],
  ['nested aliases', '---\na: &x [1]\nb: &y [*x, *x]\nc: [*y, *y]\n---', 4],
  ['21 aliases', `---\na: &x 1\nb: [${'*x, '.repeat(21)}]\n---`, 3],
  ['excessive nesting', `---\na: ${'['.repeat(20_000)}${']'.repeat(20_000)}\n---`, 2],
  ['unclosed front matter', '---\na: 1\n# Heading', 1],
  ['an unclosed Templater tag', '# Heading\n<% tp.file.title', 2],
])('names the line of %s', (_fault, text, lineNumber) => {
  expect(findFailure(text)).toEqual({
    code: 'templateInvalid',
    parameters: { fileName: 'Bill.md', lineNumber },
  });
});

test.each([
  ['<%* tR += "a" %>', true],
  ['<%* "a" %>', true],
  ['<% tp.user.getName() %>', true],
  ['<% await tp.file.move("a") %>', true],
  ['<% tp.date.now("YYYY") + tp.user.getName("a") %>', true],
  ['<% tp.date.now("YYYY", 0, tp.file.title, "YYYY") %>', true],
  ['<% tp.date.now("YYYY") %> <% tp.file.cursor(1) %> <% tp.system.prompt("Payee") %>', false],
])('sets hasOmittedScripts for %s to %j', (text, hasOmittedScripts) => {
  expect(parseTemplate('Bill.md', text)).toMatchObject({ hasOmittedScripts });
});

test('either names a line or renders valid YAML without tags, for any front matter', () => {
  // prettier-ignore
  const fragment = fc.constantFrom(
    '{{date}}', '{{title}}', '{{other}}', '<% tp.file.title %>', '<%* a\nb -%>', '<% "x" %>', '"', "'",
    '[', ']', '[[', ']]', '{', '}', ', ', ' ', ' #', '&a ', '*a', '!!set ', '|\n  ', '\n  - ', '\n  k: ', 'text', '12',
  );
  const key = fc.constantFrom(
    'a',
    'tags',
    'date',
    '1',
    '"1"',
    '<<',
    '__proto__',
    '{{title}}',
    '{{other}}',
  );
  const line = fc
    .tuple(key, fc.string({ unit: fragment, maxLength: 3 }))
    .map((parts) => parts.join(': '));
  const property = fc.property(fc.array(line, { maxLength: 3 }), (lines) => {
    const text = `---\n${lines.join('\n')}\n---\n`;
    const failure = findFailure(text);
    if (failure) return expect(failure.code).toBe('templateInvalid');
    const noteText = renderNoteFixture(text);
    expect(noteText).not.toMatch(/<%|\{\{(date|title)\}\}|[\ufdd0\ufdd1]/);
    expect(readNote(noteText).nodeTypes).toEqual(['paragraph']);
  });
  fc.assert(property, PROPERTY_TEST_OPTIONS);
});
