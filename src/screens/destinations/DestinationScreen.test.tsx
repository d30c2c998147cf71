import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { restartAndFileLetter } from '../../../test/destinations/restartAndFileLetter';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { startTestRuntime } from '../../../test/support/startTestRuntime';

async function renderDestination(vaultFiles?: Record<string, string>) {
  const { services } = await startTestRuntime(vaultFiles);
  await renderApp(services, '/folders');
  await pressControl(/Filing settings/);
  return services;
}

describe('DestinationScreen', () => {
  it('applies an overridden link style to the saved note', async () => {
    const services = await renderDestination();
    await pressControl(/Link style/);
    await pressControl(/Markdown links/, 'radio');

    const { notePath } = await restartAndFileLetter(services);

    expect(services.vaultStore.readText(notePath)).toContain('![](Attachments/2025/');
  });

  it('returns an override to the detected value', async () => {
    await renderDestination();
    await pressControl(/Link style/);
    await pressControl(/Markdown links/, 'radio');

    await pressControl(/Link style/);
    await pressControl(/As in the vault/, 'radio');

    expect(await screen.findByText('![[Scan.pdf]]')).toBeOnTheScreen();
  });

  it('reads the settings from the chosen settings directory', async () => {
    await renderDestination({
      '.obsidian/app.json': '{"attachmentFolderPath":"Desktop files"}',
      '.obsidian-mobile/app.json': '{"attachmentFolderPath":"Phone files"}',
    });

    await pressControl(/Vault settings folder/);
    await pressControl(/\.obsidian(?!-mobile)/, 'radio');

    expect(await screen.findByRole('button', { name: /Desktop files/ })).toBeOnTheScreen();
  });

  it('reports unreadable vault settings', async () => {
    await renderDestination({ '.obsidian/app.json': '{' });

    expect(await screen.findByText('Some vault settings can’t be read')).toBeOnTheScreen();
  });

  it('offers no link or template setting for a plain directory', async () => {
    await renderDestination({});
    await screen.findByRole('button', { name: /PDFs and notes/ });

    expect(screen.queryByRole('button', { name: /Link|Templates/ })).toBeNull();
  });

  it('restores a lost grant from the "Reconnect folder" banner', async () => {
    const { services } = await startTestRuntime();
    services.vaultStore.isAccessLost = true;
    await renderApp(services, '/folders');
    await pressControl(/Filing settings/);

    await pressControl(/Reconnect folder/);

    await waitFor(() => expect(screen.queryByText('My Vault can’t be opened.')).toBeNull());
  });

  it('returns to an empty list after the only Destination is removed', async () => {
    await renderDestination();

    await pressControl(/Remove from Scan Notes/);
    await pressControl('Remove folder');

    expect(await screen.findByRole('heading', { name: 'No folder yet' })).toBeOnTheScreen();
  });
});

describe('the vault browser of DestinationScreen', () => {
  async function enterDirectoryName(name: string) {
    await pressControl('New folder');
    await fireEvent.changeText(await screen.findByLabelText('Folder name'), name);
  }

  it('selects a new subdirectory, which the save creates', async () => {
    const services = await renderDestination({ 'Post/': '' });
    await pressControl(/PDFs and notes/);
    await pressControl(/Post/);
    await enterDirectoryName('2025');
    await pressControl('Create');
    await pressControl('Use this folder');

    const { attachmentPath } = await restartAndFileLetter(services);

    expect(attachmentPath).toBe('Post/2025/2025-03-04 Lease.pdf');
  });

  it.each([
    ['a/b', /^A name can’t contain/],
    ['.hidden', /^A name can’t start with a dot/],
    ['POST', /^This name is already taken/],
  ])('explains why the directory name %s is refused', async (name, expectedMessage) => {
    await renderDestination({ 'Post/': '' });
    await pressControl(/PDFs and notes/);

    await enterDirectoryName(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('mounts fewer than 100 rows for 5,000 directories', async () => {
    const services = await renderDestination({});
    for (let index = 0; index < 5000; index++) services.vaultStore.addFile(`Case ${index}/`, '');

    await pressControl(/PDFs and notes/);

    expect((await screen.findAllByText(/^Case \d+$/)).length).toBeLessThan(100);
  });

  it('lists the directory after its lost grant is reconnected', async () => {
    const services = await renderDestination({ 'Post/': '' });
    services.vaultStore.isAccessLost = true;
    await pressControl(/PDFs and notes/);

    await pressControl('Reconnect folder');

    expect(await screen.findByRole('button', { name: /Post/ })).toBeOnTheScreen();
  });
});
