import { AppError } from '../../src/core/model/appError';
import { describeFailure } from '../../src/i18n/describeFailure';
import { createI18n } from '../../src/i18n/i18n';

type RunCommand = (commandArguments: string[]) => Promise<void>;

// Loaded on demand, so that the text-only commands start no WebAssembly.
const commandLoaders: Record<string, () => Promise<RunCommand>> = {
  save: async () => (await import('./save')).runSave,
  render: async () => (await import('./render')).runRender,
  extract: async () => (await import('./extract')).runExtract,
  'inspect-vault': async () => (await import('./inspectVault')).runInspectVault,
};

async function runCommandLine([commandName = '', ...commandArguments]: string[]): Promise<void> {
  if (!Object.hasOwn(commandLoaders, commandName)) {
    throw new Error(
      `command "${commandName}" is not one of ${Object.keys(commandLoaders).join(', ')}`,
    );
  }
  const runCommand = await commandLoaders[commandName]();
  await runCommand(commandArguments);
}

// npm starts a script in the project's root, but relative paths are meant from the user's directory.
if (process.env.npm_lifecycle_event === 'cli') process.chdir(process.env.INIT_CWD ?? '.');

runCommandLine(process.argv.slice(2)).catch((error: Error) => {
  console.error(
    error instanceof AppError ? describeFailure(createI18n('en').t, error) : error.message,
  );
  process.exitCode = 1;
});
