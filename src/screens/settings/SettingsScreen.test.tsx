import { fireEvent, screen } from '@testing-library/react-native';
import { restartAndFileLetter } from '../../../test/destinations/restartAndFileLetter';
import { readPdf } from '../../../test/readers/readPdf';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { launchRuntime, startTestRuntime } from '../../../test/support/startTestRuntime';
import type { LanguageModelStatus } from '../../services/recognizer';
import { colorsByScheme } from '../../theme/colors';
import { getLanguageModelAvailability } from '../../workflows/languageModel/askLanguageModel';

async function renderSettings(languageModelStatus: LanguageModelStatus = 'available') {
  const { services } = await startTestRuntime({});
  services.recognizer.languageModelStatus = languageModelStatus;
  await renderApp(services, '/settings');
  return services;
}

async function enterPattern(pattern: string) {
  await pressControl(/File name/);
  await fireEvent.changeText(screen.getByLabelText('Pattern'), pattern);
}

describe('SettingsScreen', () => {
  it('stores the default mode', async () => {
    const services = await renderSettings();
    await pressControl(/Default mode/);
    await pressControl(/Black & White/, 'radio');

    const { stores } = await launchRuntime(services);

    expect(stores.settings.getSettings().defaultMode).toBe('bw');
  });

  it('applies the paper size to the saved PDF', async () => {
    const services = await renderSettings();
    await pressControl(/Paper size/);
    await pressControl(/US Letter/, 'radio');

    const { attachmentPath } = await restartAndFileLetter(services);

    const { pages } = await readPdf(services.vaultStore.readBytes(attachmentPath!));
    expect(pages).toMatchObject([{ width: 612, height: 792 }]);
  });

  it('passes the text languages to the recognizer in the order of selection', async () => {
    const services = await renderSettings();
    await pressControl(/Text languages/);
    await pressControl(/Deutsch/, 'checkbox');
    await pressControl(/English/, 'checkbox');

    await restartAndFileLetter(services);

    expect(services.recognizer.textRequests[0].languages).toEqual(['de-DE', 'en-US']);
  });

  it('clears the text languages with "Automatic"', async () => {
    await renderSettings();
    await pressControl(/Text languages/);
    await pressControl(/Deutsch/, 'checkbox');

    await pressControl(/Automatic/, 'checkbox');

    expect(screen.getByRole('checkbox', { name: /Deutsch/ })).not.toBeChecked();
  });

  it('names the saved files by the pattern', async () => {
    const services = await renderSettings();
    await enterPattern('{title}_{date:YYYYMM}');
    await pressControl('Done');

    await restartAndFileLetter(services);

    expect(services.vaultStore.listFilePaths()).toEqual(['Lease_202503.md', 'Lease_202503.pdf']);
  });

  it('updates the example when a placeholder is inserted', async () => {
    await renderSettings();
    await enterPattern('{title}');

    await pressControl('Insert Year');

    expect(screen.getByText('Electricity bill March 2025.pdf')).toBeOnTheScreen();
  });

  it('explains an unknown placeholder', async () => {
    await renderSettings();

    await enterPattern('{sender}');

    expect(screen.getByText('Only {title} and {date} can be in curly brackets.')).toBeOnTheScreen();
  });

  it('keeps the stored pattern when the sheet closes with an invalid one', async () => {
    await renderSettings();
    await enterPattern('Scans/{title}');

    await pressControl('Close');

    expect(screen.getByText('2025-03-04 Electricity bill March')).toBeOnTheScreen();
  });

  it('disables the language model', async () => {
    const services = await renderSettings();
    await pressControl(/On-device language model/, 'switch');

    const runtime = await launchRuntime(services);

    expect(await getLanguageModelAvailability(runtime)).toBe('disabledInApp');
  });

  it.each([
    ['unsupportedDevice', /^Not available on this device/],
    ['disabledInSystem', /^Turn on Apple Intelligence/],
    ['notReady', /^Not downloaded by the system/],
  ] as const)('gives the reason for the language model status %s', async (status, reason) => {
    await renderSettings(status);

    expect(await screen.findByText(reason)).toBeOnTheScreen();
  });

  it('applies the dark appearance', async () => {
    await renderSettings();
    await pressControl(/Appearance/);

    await pressControl(/Dark/, 'radio');

    expect(screen.getByText('Appearance')).toHaveStyle({ color: colorsByScheme.dark.text });
  });
});
