import { basename, dirname } from 'node:path';
import { ERROR_CODES_BY_NATIVE_CODE } from '../../src/services/device/nativeErrors';
import { findMatches, listSourcePaths, readSource } from './sourceFiles';

const PLATFORMS = [
  {
    platform: 'apple',
    extension: '.swift',
    functionPattern: /(?<async>Async)?Function\("(?<name>\w+)"\) \{\s*\((?<parameters>[^)]*)\)/g,
    absentNames: ['releaseAccess'],
  },
  {
    platform: 'android',
    extension: '.kt',
    functionPattern:
      /(?<async>Async)?Function(?:<.+>)?\("(?<name>\w+)"\)(?: Coroutine)? \{(?<parameters>[\w\s:,?<>]*->)?/g,
    absentNames: ['ScanIntentModule'],
  },
];
const METHOD_PATTERN = /^ {2}(?<name>\w+)\??\((?<parameters>[^)]*)\): (?<async>Promise)?/gm;
const MODULE_NAME_PATTERN = /^\s+Name\("(\w+)"\)/gm;

const modules = listSourcePaths('modules', 'Module.ts').map((path) => ({
  className: basename(path, '.ts'),
  directory: dirname(path),
  declaration: readSource(path),
}));
const moduleDirectories = [...new Set(modules.map(({ directory }) => directory))];

function parseSignatures(source: string, pattern: RegExp) {
  return [...source.matchAll(pattern)].map(({ groups = {} }) => ({
    name: groups.name,
    isAsync: groups.async !== undefined,
    // Expo supplies a trailing `promise` parameter itself.
    parameterNames: groups.parameters?.match(/\b(?!promise:)\w+(?=:)/g) ?? [],
  }));
}

function listErrorCodes(directory: string, extension: string) {
  const sources = listSourcePaths(directory, extension).map(readSource);
  return findMatches(sources.join('\n'), /"(ERR_\w+)"/g);
}

describe.each(PLATFORMS)('$platform', ({ platform, extension, functionPattern, absentNames }) => {
  const isPresent = (name: string) => !absentNames.includes(name);

  describe.each(modules.filter(({ className }) => isPresent(className)))(
    '$className',
    ({ className, directory, declaration }) => {
      const source = readSource(listSourcePaths(directory, `/${className}${extension}`)[0]);

      it('defines the functions and parameters of the TypeScript interface', () => {
        const expectedSignatures = parseSignatures(declaration, METHOD_PATTERN).filter(({ name }) =>
          isPresent(name),
        );

        expect(expectedSignatures).not.toEqual([]);
        expect(parseSignatures(source, functionPattern)).toEqual(expectedSignatures);
      });

      it('defines the events of the TypeScript interface', () => {
        expect(findMatches(source, /Events\("(\w+)"\)/g)).toEqual(
          findMatches(declaration, /eventName: '(\w+)'/g),
        );
      });

      it('registers its class name without the Module suffix', () => {
        expect(findMatches(source, MODULE_NAME_PATTERN)).toEqual([
          className.replace(/Module$/, ''),
        ]);
      });

      it('is listed in expo-module.config.json', () => {
        const config = JSON.parse(readSource(`${directory}/expo-module.config.json`));
        const qualifiedName = [...findMatches(source, /^package (.+)/gm), className].join('.');

        expect(config[platform].modules).toContain(qualifiedName);
      });
    },
  );

  it.each(moduleDirectories)('has the error codes of the other platform in %s', (directory) => {
    const allCodes = PLATFORMS.flatMap((other) => listErrorCodes(directory, other.extension));

    expect(new Set(listErrorCodes(directory, extension))).toEqual(new Set(allCodes));
  });
});

test('ERROR_CODES_BY_NATIVE_CODE has exactly the codes of the native sources', () => {
  const nativeCodes = PLATFORMS.flatMap(({ extension }) => listErrorCodes('modules', extension));

  expect(new Set(ERROR_CODES_BY_NATIVE_CODE.keys())).toEqual(new Set(nativeCodes));
});

test('createDeviceServices requires exactly the declared modules', () => {
  const source = readSource('src/services/device/createDeviceServices.ts');
  const requiredNames = findMatches(source, /NativeModule\('(\w+)'\)/g);

  expect(requiredNames.map((name) => `${name}Module`)).toEqual(
    modules.map(({ className }) => className).sort(),
  );
});

test('ScanIntent and ScanIntentModule use the same scanRequestKey', () => {
  const readKeys = (path: string) => findMatches(readSource(path), /scanRequestKey = "(.+)"/g);
  const [intentKey] = readKeys('targets/scan-control/_shared/ScanIntent.swift');

  expect(readKeys('modules/system-entry/ios/ScanIntentModule.swift')).toEqual([intentKey]);
});
