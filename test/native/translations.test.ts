import appConfig from '../../app.json';
import germanLocale from '../../locales/de.json';
import englishLocale from '../../locales/en.json';
import { findMatches, listSourcePaths, readSource } from './sourceFiles';

test('locales/en.json equals the purpose strings of app.json', () => {
  expect(englishLocale.ios).toEqual(appConfig.expo.ios.infoPlist);
});

test('locales/de.json has the keys of locales/en.json', () => {
  expect(Object.keys(germanLocale.ios)).toEqual(Object.keys(englishLocale.ios));
});

test.each(['en', 'de'])('%s.lproj translates each shortcut phrase with the app name', (locale) => {
  const provider = readSource('targets/app-shortcuts/ScanShortcuts.swift').replaceAll(
    '\\(.applicationName)',
    '${applicationName}',
  );
  const strings = readSource(`targets/app-shortcuts/${locale}.lproj/AppShortcuts.strings`);
  const phrases = findMatches(provider, /"(.*\$\{applicationName\}.*)"/g);

  expect(phrases).not.toEqual([]);
  expect(findMatches(strings, /^"(.+)" = ".*\$\{applicationName\}.*";$/gm)).toEqual(phrases);
});

test('Localizable.xcstrings has German for each label of the intent and the control', () => {
  const sources = listSourcePaths('targets', '.swift').map(readSource).join('\n');
  const labels = findMatches(sources, /"([A-Z][^"\\]*)"/g);
  const { strings } = JSON.parse(readSource('targets/scan-control/_shared/Localizable.xcstrings'));

  expect(Object.keys(strings).filter((key) => strings[key].localizations.de)).toEqual(labels);
});

test('values-de has the Android string resources of values', () => {
  const readNames = (directory: string) =>
    findMatches(
      readSource(`modules/system-entry/android/src/main/res/${directory}/strings.xml`),
      /name="(\w+)"/g,
    );

  expect(readNames('values-de')).toEqual(readNames('values'));
});
