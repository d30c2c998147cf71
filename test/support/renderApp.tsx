import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { ServicesContext } from '../../src/services/ServicesContext';
import type { FakeServices } from '../fakes/createFakeServices';
import { stopRuntime } from './startTestRuntime';

/** Launches the real routes on `services`, with whatever an earlier launch has stored there. */
export async function renderApp(services: FakeServices, initialUrl = '/') {
  stopRuntime(services);
  // The root keeps one Runtime for each Services object, so a copy is a new process.
  const launchServices = { ...services };
  const result = await renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={launchServices}>{children}</ServicesContext>
    ),
  });
  // renderRouter turns on fake timers, under which a wait would expire before Skia has finished.
  await jest.runOnlyPendingTimersAsync();
  jest.useRealTimers();
  return result;
}

/** Waits until an enabled control with that accessible name is on screen, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
