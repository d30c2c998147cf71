/**
 * Each language in its own spelling, for those that Vision and ML Kit recognize. Hermes has no
 * `Intl.DisplayNames`.
 */
// prettier-ignore
const LANGUAGE_NAMES: Record<string, string> = {
  af: 'Afrikaans', ar: 'العربية', ars: 'العربية النجدية', ca: 'Català', cs: 'Čeština', da: 'Dansk',
  de: 'Deutsch', en: 'English', es: 'Español', et: 'Eesti', fi: 'Suomi', fil: 'Filipino',
  fr: 'Français', hi: 'हिन्दी', hr: 'Hrvatski', hu: 'Magyar', id: 'Bahasa Indonesia',
  is: 'Íslenska', it: 'Italiano', ja: '日本語', ko: '한국어', lt: 'Lietuvių', lv: 'Latviešu',
  mr: 'मराठी', ms: 'Bahasa Melayu', nb: 'Norsk bokmål', ne: 'नेपाली', nl: 'Nederlands',
  nn: 'Norsk nynorsk', no: 'Norsk', pl: 'Polski', pt: 'Português', ro: 'Română', ru: 'Русский',
  sk: 'Slovenčina', sl: 'Slovenščina', sq: 'Shqip', sv: 'Svenska', th: 'ไทย', tr: 'Türkçe',
  uk: 'Українська', vi: 'Tiếng Việt', 'yue-Hans': '粤语（简体）', 'yue-Hant': '粵語（繁體）',
  'zh-Hans': '简体中文', 'zh-Hant': '繁體中文',
};

function getLanguageSubtag(languageTag: string): string {
  return languageTag.split('-')[0];
}

/** A language that a later system version adds is shown as its tag. */
export function getLanguageName(languageTag: string): string {
  return (
    LANGUAGE_NAMES[languageTag] ?? LANGUAGE_NAMES[getLanguageSubtag(languageTag)] ?? languageTag
  );
}

/** The language of `locale` comes first, and the others follow by name. */
export function sortLanguageTags(languageTags: string[], locale: string): string[] {
  const rankTag = (tag: string): number =>
    getLanguageSubtag(tag) === getLanguageSubtag(locale) ? 0 : 1;
  return [...languageTags].sort(
    (first, second) =>
      rankTag(first) - rankTag(second) ||
      getLanguageName(first).localeCompare(getLanguageName(second)),
  );
}
