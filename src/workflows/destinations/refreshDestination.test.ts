import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { requireDestination } from './destinationAccess';
import { refreshAllDestinations } from './refreshDestination';
import { removeDestination } from './removeDestination';

describe('refreshAllDestinations', () => {
  it('reads a setting that another app has changed', async () => {
    const { services, runtime } = await startTestRuntime();
    services.vaultStore.addFile('.obsidian/app.json', '{"useMarkdownLinks":true}');

    await refreshAllDestinations(runtime);

    expect(requireDestination(runtime, null).detectedSettings.linkStyle).toBe('markdown');
  });

  it('sets isAccessLost when the grant is revoked', async () => {
    const { services, runtime } = await startTestRuntime();
    services.vaultStore.isAccessLost = true;

    await refreshAllDestinations(runtime);

    expect(requireDestination(runtime, null).isAccessLost).toBe(true);
  });

  it('clears isAccessLost when the directory is available again', async () => {
    const { services, runtime } = await startTestRuntime();
    services.vaultStore.isAccessLost = true;
    await refreshAllDestinations(runtime);
    services.vaultStore.isAccessLost = false;

    await refreshAllDestinations(runtime);

    expect(requireDestination(runtime, null).isAccessLost).toBe(false);
  });

  it('does not restore a Destination that is removed during the refresh', async () => {
    const { runtime } = await startTestRuntime();

    await Promise.all([
      refreshAllDestinations(runtime),
      removeDestination(runtime, requireDestination(runtime, null).id),
    ]);

    expect(runtime.stores.destinations.listRecords()).toEqual([]);
  });
});
