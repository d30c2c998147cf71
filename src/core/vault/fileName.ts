/** In code points. Both limits include the collision suffix and exclude the extension. */
export const MAX_FILE_NAME_LENGTH = 120;
const MAX_FILE_NAME_BYTE_COUNT = 240;

/** What a file system refuses, what breaks a link, and what reorders the displayed name. */
const FORBIDDEN_CHARACTER_PATTERN =
  /[/\\:*?"<>|#^[\]\p{Cc}\ud800-\udfff\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
/** A flag, or a character with its combining marks, skin tones and joined emoji. */
const GRAPHEME_PATTERN = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}]|\u200d.){0,10}/gu;

type FileNameProblem =
  'empty' | 'forbiddenCharacter' | 'leadingDot' | 'trailingDot' | 'reservedName' | 'tooLong';

const textEncoder = new TextEncoder();

function isWithinLimits(fileName: string): boolean {
  return (
    textEncoder.encode(fileName).length <= MAX_FILE_NAME_BYTE_COUNT &&
    Array.from(fileName).length <= MAX_FILE_NAME_LENGTH
  );
}

/** Shortens `fileName` by whole graphemes until it fits together with `suffix`. */
function truncateFileName(fileName: string, suffix: string): string {
  const graphemes = fileName.match(GRAPHEME_PATTERN)?.slice(0, MAX_FILE_NAME_LENGTH) ?? [];
  while (!isWithinLimits(graphemes.join('') + suffix)) graphemes.pop();
  return graphemes.join('').replace(/[. ]+$/, '') + suffix;
}

export function hasForbiddenCharacter(text: string): boolean {
  return text.search(FORBIDDEN_CHARACTER_PATTERN) >= 0 || text.includes('%%');
}

/** Returns a name that `validateFileName` accepts, or "" when nothing of `text` remains. */
export function sanitizeFileName(text: string): string {
  const fileName = text
    .replace(/\s/g, ' ')
    .replace(FORBIDDEN_CHARACTER_PATTERN, '')
    .replace(/%%/g, '')
    .replace(/ +/g, ' ')
    .replace(/^[. ]+/, '')
    .normalize('NFC');
  // Truncation can expose a device name, and marking that name can exceed the limits again.
  const truncatedName = truncateFileName(fileName, '');
  return truncateFileName(truncatedName.replace(WINDOWS_DEVICE_NAME_PATTERN, '$1_'), '');
}

/** Outer whitespace is no problem, since it occurs while typing and saving trims it. */
export function validateFileName(text: string): FileNameProblem | null {
  const fileName = text.trim().normalize('NFC');
  if (fileName === '') return 'empty';
  if (hasForbiddenCharacter(fileName)) return 'forbiddenCharacter';
  if (fileName.startsWith('.')) return 'leadingDot';
  if (fileName.endsWith('.')) return 'trailingDot';
  if (WINDOWS_DEVICE_NAME_PATTERN.test(fileName)) return 'reservedName';
  return isWithinLimits(fileName) ? null : 'tooLong';
}

/** Returns the first of `fileName`, "`fileName` 2", "`fileName` 3" and so on that is not in use. */
export function chooseFreeFileName(
  fileName: string,
  isInUse: (candidate: string) => boolean,
): string {
  let candidate = fileName;
  for (let copyNumber = 2; isInUse(candidate); copyNumber++) {
    candidate = truncateFileName(fileName, ` ${copyNumber}`);
  }
  return candidate;
}
