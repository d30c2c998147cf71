import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

// Each reader runs in a child process, where Jest's module system and fake timers cannot affect
// it. It gets the PDF on stdin, and prints JSON in which a byte array is `{ base64 }`.

export function runReaderProcess<Result>(
  scriptName: string,
  pdfBytes: Uint8Array,
  options: object = {},
): Result {
  const stdout = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', path.join(__dirname, scriptName), JSON.stringify(options)],
    { cwd: __dirname, input: pdfBytes, encoding: 'utf8', maxBuffer: Infinity, stdio: 'pipe' },
  );
  return JSON.parse(stdout, (_, value) =>
    value?.base64 === undefined ? value : new Uint8Array(Buffer.from(value.base64, 'base64')),
  );
}

/** The child's side of `runReaderProcess`. */
export async function serveReader<Options>(
  read: (pdfBytes: Uint8Array, options: Options) => Promise<unknown>,
): Promise<void> {
  const result = await read(new Uint8Array(readFileSync(0)), JSON.parse(process.argv[2]));
  process.stdout.write(
    JSON.stringify(result, (_, value) =>
      value instanceof Uint8Array ? { base64: Buffer.from(value).toString('base64') } : value,
    ),
  );
}
