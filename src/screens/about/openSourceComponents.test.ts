import { readFileSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { findMatches, listSourcePaths, readSource } from '../../../test/native/sourceFiles';
import { ANDROID_COMPONENTS, OPEN_SOURCE_COMPONENTS } from './openSourceComponents';

const dependencyNames = Object.keys(dependencies);

/** An SPDX expression, such as "MIT AND OFL-1.1". */
function readDeclaredLicense(packageName: string): string {
  return JSON.parse(readFileSync(`node_modules/${packageName}/package.json`, 'utf8')).license;
}

describe('OPEN_SOURCE_COMPONENTS', () => {
  it('lists every dependency under a license that it declares', () => {
    const unlistedNames = dependencyNames.filter(
      (name) =>
        !OPEN_SOURCE_COMPONENTS.some(
          ({ dependencyPattern, license }) =>
            dependencyPattern.test(name) && readDeclaredLicense(name).includes(license),
        ),
    );

    expect(unlistedNames).toEqual([]);
  });

  it('lists no component whose dependency was removed', () => {
    const obsoleteComponents = OPEN_SOURCE_COMPONENTS.filter(
      ({ dependencyPattern }) => !dependencyNames.some((name) => dependencyPattern.test(name)),
    );

    expect(obsoleteComponents).toEqual([]);
  });
});

describe('ANDROID_COMPONENTS', () => {
  it('lists every Gradle dependency except ML Kit, which is not open source', () => {
    const gradleSource = listSourcePaths('modules', '.gradle').map(readSource).join('\n');

    const unlistedGroups = findMatches(gradleSource, /implementation '([^:]+:)/g).filter(
      (group) => !ANDROID_COMPONENTS.some(({ dependencyPattern }) => dependencyPattern.test(group)),
    );

    expect(unlistedGroups).toEqual(['com.google.mlkit:']);
  });
});
