import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { PROJECT_DIRECTORY, runExpoTool } from './runExpoTool';

const modulesDirectory = join(PROJECT_DIRECTORY, 'modules');
const localPackageNames = readdirSync(modulesDirectory).filter((name) => !name.startsWith('.'));
const HOSTED_SERVICE_PATTERN = /^expo-(updates|notifications|insights|observe)$/;

for (const platform of ['apple', 'android']) {
  const output = runExpoTool(
    'expo-modules-autolinking',
    ['resolve', '--platform', platform, '--json'],
    PROJECT_DIRECTORY,
  );
  const linkedPackages: { packageName: string }[] = JSON.parse(output).modules;

  for (const name of localPackageNames) {
    test(`${platform} links every class of modules/${name}`, () => {
      const config = readFileSync(join(modulesDirectory, name, 'expo-module.config.json'), 'utf8');
      const linkedPackage = linkedPackages.find(({ packageName }) => packageName === name);
      const linkedClasses = JSON.stringify(linkedPackage ?? {}).match(/(?<=")[\w.]+Module(?=")/g);

      assert.deepEqual(linkedClasses, JSON.parse(config)[platform].modules);
    });
  }

  test(`${platform} links no client of a hosted service`, () => {
    const packageNames = linkedPackages.map(({ packageName }) => packageName);

    assert.deepEqual(
      packageNames.filter((name) => HOSTED_SERVICE_PATTERN.test(name)),
      [],
    );
  });
}
