import { spawnSync } from 'node:child_process';

const RECORD = JSON.stringify({
  id: 'letter',
  locale: 'en-US',
  pages: [
    {
      width: 1000,
      height: 1400,
      lines: [{ text: '04.03.2025', x: 0.1, y: 0.1, width: 0.2, height: 0.02 }],
    },
  ],
});

/** A process of its own, since a time zone cannot be changed inside Jest. */
function runExtractProcess(input: string, timeZone = 'UTC') {
  return spawnSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', "require('./extract.ts').runExtract([])"],
    {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
      input,
      encoding: 'utf8',
    },
  );
}

describe('runExtract', () => {
  it('prints one line for each record of a file with a byte order mark and CRLF', () => {
    const expectedLine = JSON.stringify({
      id: 'letter',
      title: '04.03.2025',
      date: '2025-03-04',
      dueDate: null,
      totalAmount: null,
      currency: null,
      companyName: null,
      invoiceNumber: null,
      iban: null,
    });
    expect(runExtractProcess(`\ufeff${RECORD}\r\n\r\n${RECORD}\r\n`).stdout).toBe(
      `${expectedLine}\n${expectedLine}\n`,
    );
  });

  it.each(['America/Chicago', 'Pacific/Auckland'])(
    'reads 04.03.2025 as 2025-03-04 in %s',
    (timeZone) => {
      expect(JSON.parse(runExtractProcess(RECORD, timeZone).stdout).date).toBe('2025-03-04');
    },
  );

  it('names the line of an invalid record', () => {
    expect(runExtractProcess(`${RECORD}\n{"id": 2}`).stderr).toContain(
      'Line 2 is not a valid record',
    );
  });
});
