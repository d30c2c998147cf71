import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { ServicesContext } from '../../src/services/ServicesContext';
import type { FakeServices } from '../fakes/createFakeServices';
import { stopRuntime } from './startTestRuntime';

/**
 * Launches the real routes on `services`, with whatever an earlier launch has stored there, and
 * navigates to `path`. `launchLink` is the link with which the system starts the app.
 */
export async function renderApp(services: FakeServices, path = '/', launchLink = '/') {
  stopRuntime(services);
  // The root keeps one Runtime for each Services object, so a copy is a new process.
  const launchServices = { ...services };
  // renderRouter would turn on fake timers, under which a wait expires before Skia has finished.
  const result = await render(
    <ServicesContext value={launchServices}>
      <ExpoRoot context={getMockContext('./app')} location={launchLink} />
    </ServicesContext>,
  );
  if (path !== '/') {
    await screen.findAllByRole('button');
    await act(() => router.navigate(path));
  }
  return result;
}

/** Waits until an enabled control with that accessible name is on screen, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
