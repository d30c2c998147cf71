import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { PROJECT_DIRECTORY, runExpoTool } from './runExpoTool';

const PREBUILD_INPUTS = [
  'app.json',
  'package.json',
  'assets',
  'locales',
  'modules',
  'plugins',
  'targets',
];

/** Runs `expo prebuild` on a copy, which leaves the work tree unchanged. Returns its directory. */
export function generateProject(platform: 'ios' | 'android'): string {
  const directory = createTemporaryDirectory();
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_DIRECTORY, path), join(directory, path), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'));
  runExpoTool('expo', ['prebuild', '--no-install', '--platform', platform], directory);
  return join(directory, platform);
}
