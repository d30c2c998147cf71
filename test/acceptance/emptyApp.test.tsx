import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { pressControl, renderApp } from '../support/renderApp';

describe('acceptance check 1: empty app', () => {
  it('shows the destination picker on a fresh install', async () => {
    await renderApp(await createFakeServices());

    expect(await screen.findByRole('button', { name: 'Choose folder' })).toBeOnTheScreen();
  });

  it('shows "No documents filed yet" after an empty plain directory is chosen', async () => {
    await renderApp(await createFakeServices());

    await pressControl('Choose folder');

    expect(await screen.findByText('No documents filed yet')).toBeOnTheScreen();
  });

  it('reaches Home through "Reconnect folder" after a denied grant', async () => {
    const services = await createFakeServices();
    services.vaultStore.isPickerCancelled = true;
    await renderApp(services);
    await pressControl('Choose folder');
    services.vaultStore.isPickerCancelled = false;

    await pressControl(/Reconnect folder/);

    expect(await screen.findByText('No documents filed yet')).toBeOnTheScreen();
  });
});
