import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { test } from 'node:test';
import { IOSConfig } from 'expo/config-plugins';
import { findMatches } from '../../test/native/sourceFiles';
import { generateProject } from './generateProject';

interface Reference {
  value: string;
}

/** The fields of project.pbxproj objects that are read here. Each `isa` has some of them. */
interface ProjectObject {
  isa: string;
  name: string;
  path: string;
  fileRef: string;
  target: string;
  files: Reference[];
  buildPhases: Reference[];
  exceptions: Reference[];
  membershipExceptions: string[];
  fileSystemSynchronizedGroups: Reference[];
  knownRegions: string[];
}

const APP_TARGET = 'ScanNotes';
const CONTROL_TARGET = 'ScanControl';
const SHARE_TARGET = 'expo-sharing-extension';

const { getPbxproj, unquote } = IOSConfig.XcodeUtils;
const iosDirectory = generateProject('ios');
const sections = getPbxproj(dirname(iosDirectory)).hash.project.objects;
const objectsById: Record<string, ProjectObject> = Object.assign({}, ...Object.values(sections));

function resolveReferences(references: Reference[]): ProjectObject[] {
  return references.map(({ value }) => objectsById[value]);
}

function listObjects(isa: string): ProjectObject[] {
  return Object.values(objectsById).filter((object) => object.isa === isa);
}

function getTarget(targetName: string): ProjectObject {
  const target = listObjects('PBXNativeTarget').find(({ name }) => unquote(name) === targetName);
  assert.ok(target, `target ${targetName} does not exist`);
  return target;
}

function listPhasePaths(targetName: string, phaseIsa: string): string[] {
  return resolveReferences(getTarget(targetName).buildPhases)
    .filter(({ isa }) => isa === phaseIsa)
    .flatMap(({ files }) => resolveReferences(files))
    .map(({ fileRef }) => unquote(objectsById[fileRef].path));
}

function listSynchronizedGroups(targetName: string): ProjectObject[] {
  return resolveReferences(getTarget(targetName).fileSystemSynchronizedGroups);
}

function readGeneratedFile(path: string): string {
  return readFileSync(join(iosDirectory, path), 'utf8');
}

/** The string, or the strings of the array, that a property list has under `key`. */
function readPlistStrings(path: string, key: string): string[] {
  const entry = readGeneratedFile(path)
    .split('<key>')
    .find((text) => text.startsWith(`${key}</key>`));
  return findMatches(entry ?? '', /<string>(.*)<\/string>/g);
}

test('the app embeds the control and the share extension', () => {
  assert.deepEqual(listPhasePaths(APP_TARGET, 'PBXCopyFilesBuildPhase').sort(), [
    `${CONTROL_TARGET}.appex`,
    `${SHARE_TARGET}.appex`,
  ]);
});

for (const [targetName, directoryName] of [
  [APP_TARGET, 'app-shortcuts'],
  [CONTROL_TARGET, 'scan-control'],
]) {
  test(`${targetName} compiles targets/${directoryName}`, () => {
    const groupNames = listSynchronizedGroups(targetName).map(({ path }) =>
      basename(unquote(path)),
    );

    assert.deepEqual(groupNames, [directoryName]);
  });
}

test('the app also compiles the intent and the strings of the control', () => {
  const sharedPaths = resolveReferences(listSynchronizedGroups(CONTROL_TARGET)[0].exceptions)
    .filter(({ target }) => objectsById[target] === getTarget(APP_TARGET))
    .flatMap(({ membershipExceptions }) => membershipExceptions.map(unquote));

  assert.deepEqual(sharedPaths, ['_shared/Localizable.xcstrings', '_shared/ScanIntent.swift']);
});

test('the share extension compiles its view controller', () => {
  assert.ok(
    listPhasePaths(SHARE_TARGET, 'PBXSourcesBuildPhase').includes('ShareIntoViewController.swift'),
  );
});

for (const targetName of [APP_TARGET, SHARE_TARGET]) {
  test(`${targetName} bundles exactly one privacy manifest`, () => {
    const resourcePaths = listPhasePaths(targetName, 'PBXResourcesBuildPhase');

    assert.equal(resourcePaths.filter((path) => path.endsWith('.xcprivacy')).length, 1);
  });

  test(`${targetName} has the App Group as its only entitlement`, () => {
    const entitlements = readGeneratedFile(`${targetName}/${targetName}.entitlements`);

    assert.deepEqual(findMatches(entitlements, /<(?:key|string)>([^<]+)/g), [
      'com.apple.security.application-groups',
      'group.app.scannotes',
    ]);
  });

  test(`${targetName} is displayed as Scan Notes`, () => {
    assert.deepEqual(readPlistStrings(`${targetName}/Info.plist`, 'CFBundleDisplayName'), [
      'Scan Notes',
    ]);
  });
}

test('the privacy manifest declares no tracking and no collected data', () => {
  const manifest = readGeneratedFile(`${APP_TARGET}/PrivacyInfo.xcprivacy`);

  assert.match(manifest, /NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.match(manifest, /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
});

test('Info.plist has purpose strings for the camera, photos and Metro only', () => {
  const infoPlist = readGeneratedFile(`${APP_TARGET}/Info.plist`);

  // A build phase of expo-dev-client removes LocalNetwork from release builds.
  assert.deepEqual(findMatches(infoPlist, /NS(\w+)UsageDescription/g), [
    'Camera',
    'LocalNetwork',
    'PhotoLibrary',
    'PhotoLibraryAdd',
  ]);
});

test('Info.plist does not expose the Documents directory', () => {
  assert.doesNotMatch(
    readGeneratedFile(`${APP_TARGET}/Info.plist`),
    /UIFileSharingEnabled|UISupportsDocumentBrowser/,
  );
});

for (const [key, scheme] of [
  ['CFBundleURLSchemes', 'scannotes'],
  ['LSApplicationQueriesSchemes', 'obsidian'],
]) {
  test(`${key} includes ${scheme}`, () => {
    assert.ok(readPlistStrings(`${APP_TARGET}/Info.plist`, key).includes(scheme));
  });
}

test('the project declares the German localization', () => {
  assert.ok(listObjects('PBXProject')[0].knownRegions.includes('de'));
});
