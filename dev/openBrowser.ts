import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

const OPEN_COMMANDS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'open',
  win32: 'explorer',
};
const POLL_INTERVAL_MS = 500;

/** Opens `url` once Metro answers. Unlike Expo's `--web`, it tolerates a machine without a browser. */
export async function openBrowser(url: string): Promise<void> {
  while (!(await fetch(`${url}/status`).catch(() => null))) await setTimeout(POLL_INTERVAL_MS);
  spawn(OPEN_COMMANDS[process.platform] ?? 'xdg-open', [url], { stdio: 'ignore', detached: true })
    .on('error', () => undefined)
    .unref();
}
