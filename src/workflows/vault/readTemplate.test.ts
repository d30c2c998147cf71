import { createVaultFixture } from '../../../test/vault/createVaultFixture';
import { readTemplate } from './readTemplate';

const { access } = createVaultFixture({
  'Templates/Bill.md': '\ufeffGröße',
  'Templates/Large.md': 'a'.repeat(100_001),
  'Templates/Long.md': `---\n${'# comment\n'.repeat(501)}---`,
  'Templates/Latin1.md': new Uint8Array([0x47, 0x72, 0xf6, 0xdf, 0x65]),
});

test('decodes a UTF-8 template without its byte order mark', async () => {
  expect(await readTemplate(access, 'Templates/Bill.md')).toMatchObject({
    name: 'Bill',
    body: 'Größe',
  });
});

test.each([
  ['Templates/Missing.md', 'templateMissing', 'Missing.md'],
  ['../Templates/Bill.md', 'templateMissing', 'Bill.md'],
  ['Templates/Large.md', 'templateTooLarge', 'Large.md'],
  ['Templates/Long.md', 'templateTooLarge', 'Long.md'],
  ['Templates/Latin1.md', 'templateEncodingUnsupported', 'Latin1.md'],
])('rejects %j with %s', async (path, code, fileName) => {
  await expect(readTemplate(access, path)).rejects.toMatchObject({
    code,
    parameters: { fileName },
  });
});
