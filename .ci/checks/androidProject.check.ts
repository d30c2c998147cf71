import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';
import { findSyntaxErrors } from '../../test/native/findSyntaxErrors';
import { findMatches, listSourcePaths, readSource } from '../../test/native/sourceFiles';
import { generateProject } from './generateProject';

const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
const SYSTEM_ENTRY_DIRECTORY = 'modules/system-entry/android/src/main';

const androidDirectory = generateProject('android');

function readGeneratedFile(path: string): string {
  return readFileSync(join(androidDirectory, path), 'utf8');
}

function readManifest(sourceSet: string): Promise<AndroidManifest> {
  const path = join(androidDirectory, 'app/src', sourceSet, 'AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(path);
}

/** The permissions that remain when Gradle merges the manifest of `buildType` over the main one. */
async function listPermissions(buildType: string): Promise<string[]> {
  const permissions = new Set<string>();
  for (const sourceSet of ['main', buildType]) {
    const { manifest } = await readManifest(sourceSet);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
}

async function listIntentFilterValues(action: string): Promise<unknown[]> {
  const filters = getMainActivityOrThrow(await readManifest('main'))['intent-filter'] ?? [];
  return filters
    .filter((filter) => filter.action?.[0].$['android:name'] === `android.intent.action.${action}`)
    .flatMap((filter) => filter.data ?? [])
    .flatMap((data) => Object.values(data.$));
}

test('a release build requests only CAMERA and VIBRATE', async () => {
  assert.deepEqual(await listPermissions('release'), ['CAMERA', 'VIBRATE']);
});

test('a debug build keeps INTERNET for Metro', async () => {
  assert.ok((await listPermissions('debug')).includes('INTERNET'));
});

test('the release manifest removes network access and the upload components of libraries', () => {
  const manifest = readGeneratedFile('app/src/release/AndroidManifest.xml');

  assert.deepEqual(findMatches(manifest, /\.(\w+)"\s+tools:node="remove"/g), [
    'ACCESS_NETWORK_STATE',
    'AlarmManagerSchedulerBroadcastReceiver',
    'INTERNET',
    'JobInfoSchedulerService',
    'TransportBackendDiscovery',
  ]);
});

test('the application opts out of backups and device transfer', async () => {
  const attributes = getMainApplicationOrThrow(await readManifest('main')).$;

  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/no_data_extraction');
  assert.equal(listSourcePaths('modules', '/res/xml/no_data_extraction.xml').length, 1);
});

test('MainActivity opens only scannotes links', async () => {
  assert.deepEqual(await listIntentFilterValues('VIEW'), ['scannotes']);
});

for (const action of ['SEND', 'SEND_MULTIPLE']) {
  test(`MainActivity accepts ${action} for images and PDFs`, async () => {
    assert.deepEqual(await listIntentFilterValues(action), ['image/*', 'application/pdf']);
  });
}

test('MainActivity refers to the shortcuts resource', () => {
  assert.match(
    readGeneratedFile('app/src/main/AndroidManifest.xml'),
    /"android.app.shortcuts" android:resource="@xml\/shortcuts"\/>\s*<\/activity>/,
  );
});

test('modules/system-entry declares the activity that the shortcut targets', () => {
  const shortcuts = readGeneratedFile('app/src/main/res/xml/shortcuts.xml');
  const moduleManifest = readSource(`${SYSTEM_ENTRY_DIRECTORY}/AndroidManifest.xml`);

  assert.deepEqual(
    findMatches(shortcuts, /targetClass="(.+)"/g),
    findMatches(moduleManifest, /<activity\s+android:name="(.+)"/g),
  );
});

test('modules/system-entry defines the resources of the shortcut and the tile', () => {
  const references =
    readGeneratedFile('app/src/main/res/xml/shortcuts.xml') +
    readSource(`${SYSTEM_ENTRY_DIRECTORY}/AndroidManifest.xml`);
  const strings = readSource(`${SYSTEM_ENTRY_DIRECTORY}/res/values/strings.xml`);
  const drawablePaths = listSourcePaths(`${SYSTEM_ENTRY_DIRECTORY}/res/drawable`, '.xml');
  const definedNames = [
    ...findMatches(strings, /name="(\w+)"/g),
    ...drawablePaths.map((path) => basename(path, '.xml')),
  ];

  assert.deepEqual(findMatches(references, /"@\w+\/(\w+)"/g), definedNames.sort());
});

test('MainActivity drops a repeated intent before super.onCreate', () => {
  const source = readGeneratedFile('app/src/main/java/app/scannotes/MainActivity.kt');

  assert.match(source, /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*super\.onCreate/s);
});

test('MainActivity parses as Kotlin', () => {
  const source = readGeneratedFile('app/src/main/java/app/scannotes/MainActivity.kt');

  assert.deepEqual(findSyntaxErrors('kotlin', source), []);
});

for (const property of ['android.minSdkVersion=28', 'AsyncStorage_db_size_in_MB=256']) {
  test(`gradle.properties sets ${property}`, () => {
    assert.ok(readGeneratedFile('gradle.properties').split('\n').includes(property));
  });
}
