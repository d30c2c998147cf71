import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';

const routeContext = require.context('../../app');

/** Starts the app on the capabilities that the entry point hands in. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(function ScanNotesApp(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  });
}
