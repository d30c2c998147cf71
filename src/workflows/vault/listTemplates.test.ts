import { createVaultFixture } from '../../../test/vault/createVaultFixture';
import { DEFAULT_VAULT_SETTINGS } from '../../core/model/destination';
import { listTemplates } from './listTemplates';

const { access } = createVaultFixture({
  'Root.md': '',
  'Templates/Bill.md': '',
  'Templates/.Letter.md.icloud': '',
  'Templates/._Bill.md': '',
  'Templates/script.js': '',
  'Templates/Work/Receipt.md': '',
});

test('lists visible and offloaded notes below the template directory', async () => {
  const settings = { ...DEFAULT_VAULT_SETTINGS, templateDirectories: ['Templates'] };
  expect(await listTemplates(access, settings)).toEqual([
    { path: 'Templates/Bill.md', name: 'Bill' },
    { path: 'Templates/Letter.md', name: 'Letter' },
    { path: 'Templates/Work/Receipt.md', name: 'Receipt' },
  ]);
});

test.each([
  [['Templates', 'templates/work'], 3],
  [['Missing'], 0],
  [[''], 0],
])(
  'lists for the directories %j a total of %i templates',
  async (templateDirectories, expectedCount) => {
    const templates = await listTemplates(access, {
      ...DEFAULT_VAULT_SETTINGS,
      templateDirectories,
    });
    expect(templates).toHaveLength(expectedCount);
  },
);
