import { format } from 'date-fns/format';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { getWeekYear } from 'date-fns/getWeekYear';

/** The same letters mean different things in the two libraries, so each token is translated. */
// prettier-ignore
const DATE_FNS_PATTERNS: Record<string, string> = {
  YYYY: 'yyyy', YY: 'yy', Y: 'y', yyyy: 'yyyy', GGGG: 'RRRR',
  Q: 'Q', Qo: 'Qo',
  MMMM: 'MMMM', MMM: 'MMM', MM: 'MM', Mo: 'Mo', M: 'M',
  WW: 'II', Wo: 'Io', W: 'I', ww: 'ww', wo: 'wo', w: 'w',
  DDDo: 'Do', DD: 'dd', Do: 'do', D: 'd',
  dddd: 'EEEE', ddd: 'EEE', dd: 'EEEEEE', E: 'i',
  HH: 'HH', H: 'H', hh: 'hh', h: 'h', kk: 'kk', k: 'k', A: 'a', a: 'aaa',
  mm: 'mm', m: 'm', ss: 'ss', s: 's', SSS: 'SSS', SS: 'SS', S: 'S',
  ZZ: 'xx', Z: 'xxx', X: 't', x: 'T',
  LT: 'h:mm a', LTS: 'h:mm:ss a', L: 'MM/dd/yyyy', l: 'M/d/yyyy',
  LL: 'MMMM d, yyyy', LLL: 'MMMM d, yyyy h:mm a', LLLL: 'EEEE, MMMM d, yyyy h:mm a',
  ll: 'MMM d, yyyy', lll: 'MMM d, yyyy h:mm a', llll: 'EEE, MMM d, yyyy h:mm a',
};

/** Tokens for which date-fns has no pattern, or only one that logs a warning. */
const TOKEN_FORMATTERS: Record<string, (date: Date) => string> = {
  GG: (date) => format(date, 'RRRR').slice(-2),
  gggg: (date) => String(getWeekYear(date)),
  gg: (date) => String(getWeekYear(date)).slice(-2),
  DDDD: (date) => String(getDayOfYear(date)).padStart(3, '0'),
  DDD: (date) => String(getDayOfYear(date)),
  d: (date) => String(date.getDay()),
  e: (date) => String(date.getDay()),
};

const tokensByDescendingLength = Object.keys({ ...DATE_FNS_PATTERNS, ...TOKEN_FORMATTERS }).sort(
  (first, second) => second.length - first.length,
);
const TOKEN_PATTERN = new RegExp(
  `\\[([^[\\]]*)\\]|\\\\(.)|${tokensByDescendingLength.join('|')}`,
  'g',
);

/** Formats `date` in local time as Moment does in its English locale. */
export function formatMomentDate(date: Date, momentFormat: string): string {
  return momentFormat.replace(TOKEN_PATTERN, (token, bracketed?: string, escaped?: string) => {
    const literalText = bracketed ?? escaped;
    if (literalText !== undefined) return literalText;
    return TOKEN_FORMATTERS[token]?.(date) ?? format(date, DATE_FNS_PATTERNS[token]);
  });
}
