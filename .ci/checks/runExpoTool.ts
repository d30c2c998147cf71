import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '../..');

/** Runs a program from node_modules/.bin without network access, and returns its stdout. */
export function runExpoTool(tool: string, toolArguments: string[], directory: string): string {
  return execFileSync(join(PROJECT_DIRECTORY, 'node_modules/.bin', tool), toolArguments, {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
