/** The language and the region of a BCP 47 tag. `region` is "" when the tag has none. */
export function parseLocale(locale: string): { language: string; region: string } {
  const [language, ...subtags] = locale.split(/[-_]/);
  const region = subtags.slice(0, 2).find((subtag) => subtag.length === 2) ?? '';
  return { language: language.toLowerCase(), region: region.toUpperCase() };
}
