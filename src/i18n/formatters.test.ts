import { execFileSync } from 'node:child_process';
import { formatPropertyValue } from './formatPropertyValue';
import { createFormatters } from './formatters';
import { createI18n } from './i18n';

/** A process of its own, since a time zone cannot be changed inside Jest. */
function formatAfterMoveToChicago(isoDate: string) {
  const script = `
    const { formatDate } = require('./formatters.ts').createFormatters('en-GB');
    process.env.TZ = 'America/Chicago';
    formatDate('${isoDate}');`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: 'Pacific/Honolulu' },
    encoding: 'utf8',
  }).trim();
}

describe('formatDate after a change of time zone', () => {
  it('keeps a calendar day', () => {
    expect(formatAfterMoveToChicago('2025-03-04')).toBe('4 Mar 2025');
  });

  it("gives a timestamp's day in the new zone", () => {
    expect(formatAfterMoveToChicago('2025-03-04T02:00:00.000Z')).toBe('3 Mar 2025');
  });
});

describe('formatPropertyValue', () => {
  it('returns a date that is no calendar day unchanged', () => {
    const property = { type: 'date', value: '2025-13-45' } as const;

    expect(formatPropertyValue(createI18n('en').t, createFormatters('en'), property)).toBe(
      '2025-13-45',
    );
  });
});
