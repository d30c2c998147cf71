import { getLanguageName, sortLanguageTags } from './languageNames';

describe('getLanguageName', () => {
  it.each([
    ['de', 'Deutsch'],
    ['pt-BR', 'Português'],
    ['zh-Hant', '繁體中文'],
    ['xx-YY', 'xx-YY'],
  ])('names %s as %s', (languageTag, expectedName) => {
    expect(getLanguageName(languageTag)).toBe(expectedName);
  });
});

describe('sortLanguageTags', () => {
  it('puts the language of the locale before the others, which are sorted by name', () => {
    expect(sortLanguageTags(['fi', 'fr', 'sv', 'de'], 'sv-FI')).toEqual(['sv', 'de', 'fr', 'fi']);
  });
});
