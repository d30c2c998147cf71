import { TEMPLATE_CONTEXT } from '../../../test/vault/renderNoteFixture';
import { DEFAULT_VAULT_SETTINGS, type VaultSettings } from '../model/destination';
import { parseTemplate } from './parseTemplate';
import { definePropertyForKey, listPropertyDefinitions } from './templateProperties';

function listDefinitions(yaml: string, propertyTypes: VaultSettings['propertyTypes'] = {}) {
  const settings = { ...DEFAULT_VAULT_SETTINGS, dateFormat: 'DD.MM.YYYY', propertyTypes };
  return listPropertyDefinitions(
    parseTemplate('Bill.md', `---\n${yaml}\n---`),
    settings,
    TEMPLATE_CONTEXT,
  );
}

test.each([
  ['a: {{date}}', 'date', '2025-03-04'],
  ['a: {{date}} {{time}}', 'datetime', '2025-03-04T10:30:15'],
  ['a: "<% tp.date.now("YYYY-MM-DD", 14) %>"', 'date', '2025-03-18'],
  ['a: {{date:YYYY-[W]WW}}', 'text', '2025-W10'],
  ['a: {{date:YYYY}}', 'number', 2025],
  ['a: "{{date:YYYYMMDD}}"', 'text', '20250304'],
  ['datum: {{date:DD.MM.YYYY}}', 'date', '2025-03-04'],
  ['a: {{title}}', 'text', 'My bill'],
  ['a: 2025-02-30', 'text', '2025-02-30'],
  ['a: 0.00', 'number', 0],
  ['a: 01234', 'text', '01234'],
  ['a: 12345678901234567890', 'text', '12345678901234567890'],
  ['a: false', 'checkbox', false],
  ['a: []', 'list', null],
  ['a: [[Bills]]', 'text', '[[Bills]]'],
  ['a:\n  - [[{{date}}]]\n  - <% run() %>\n  -', 'list', ['[[04.03.2025]]']],
  ['a: "[[<% run() %>]]"', 'text', null],
  ['a: {{VALUE:author}}', 'text', null],
  ['tags: "#bill, home/power"', 'tags', ['bill', 'home/power']],
  ['aliases:', 'list', null],
  ['dueDate:', 'date', null],
  ['Rechnungsdatum:', 'date', null],
  ['candidate:', 'text', null],
  ['total_amount: ""', 'number', null],
  ['cost center:', 'text', null],
  ['constructor:', 'text', null],
])('defines %j as %s with default %j', (yaml, type, defaultValue) => {
  expect(listDefinitions(yaml)).toMatchObject([{ type, defaultValue }]);
});

test.each([
  ['A: {{date:dddd}}', 'date', '2025-03-04'],
  ['A: 2025-01-02', 'datetime', '2025-01-02T00:00:00'],
  ['A: {{date}}', 'text', '04.03.2025'],
  ['A: 12,50', 'number', 12.5],
  ['A: unknown', 'number', null],
  ['A: one', 'list', ['one']],
] as const)('converts %j to the vault type %s with default %j', (yaml, type, defaultValue) => {
  expect(listDefinitions(yaml, { a: type })).toEqual([{ key: 'A', type, defaultValue }]);
});

test('keeps the order of keys, numeric keys included', () => {
  expect(listDefinitions('b:\n2025:\na:').map(({ key }) => key)).toEqual(['b', '2025', 'a']);
});

test('defines no property for a nested value', () => {
  expect(listDefinitions('a:\n  b: 1\nc:\n  - d: 2')).toEqual([]);
});

test.each([
  ['Paid', 'checkbox'],
  ['due', 'date'],
  ['note', 'text'],
])('definePropertyForKey gives %j the type %s', (key, type) => {
  const settings: VaultSettings = {
    ...DEFAULT_VAULT_SETTINGS,
    propertyTypes: { paid: 'checkbox' },
  };
  expect(definePropertyForKey(key, settings)).toEqual({ key, type, defaultValue: null });
});
