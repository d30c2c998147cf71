import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { openBrowser } from './openBrowser';

const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  cpSync(
    require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
    join(__dirname, 'public', fileName),
  );
}

const url = `http://localhost:${port}`;
console.log(`Scan Notes runs at ${url}. The first load takes a minute or two.`);
if (process.stdout.isTTY) void openBrowser(url);

const expoProcess = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', __dirname, '--localhost', '--port', port],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Keeps Expo from advertising the server on the local network.
      EXPO_UNSTABLE_HEADLESS: '1',
      // Keeps the dynamic import of index.ts in one bundle.
      EXPO_NO_METRO_LAZY: '1',
    },
  },
);
expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('SIGTERM', () => expoProcess.kill());
