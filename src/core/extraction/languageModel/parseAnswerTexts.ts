/** What models write instead of leaving a key out. */
const PLACEHOLDER_PATTERN =
  /^(?:[-–—?.]*|null|none|n\/a|unknown|unbekannt|not (?:found|stated|specified|provided|available))$/i;
const MAX_VALUE_LENGTH = 300;

function formatValue(value: unknown): string {
  if (Array.isArray(value)) return value.map(formatValue).filter(Boolean).join(', ');
  if (typeof value !== 'string' && typeof value !== 'number') return '';
  return String(value).replace(/\s+/g, ' ').trim();
}

/** A model can put a code fence or a sentence around the object. */
function parseJsonObject(answer: string): object | null {
  try {
    return JSON.parse(answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1)) as object;
  } catch {
    return null;
  }
}

/** The stated values of the JSON object in `answer`, each as one line. Null without an object. */
export function parseAnswerTexts(answer: string): Map<string, string> | null {
  const answerObject = parseJsonObject(answer);
  if (!answerObject) return null;
  const entries = Object.entries(answerObject).map(
    ([key, value]) => [key, formatValue(value)] as const,
  );
  return new Map(
    entries.filter(
      ([, text]) => text.length <= MAX_VALUE_LENGTH && !PLACEHOLDER_PATTERN.test(text),
    ),
  );
}
