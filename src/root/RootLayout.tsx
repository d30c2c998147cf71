import { getLocales } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastProvider } from '../components/toast/ToastProvider';
import { RuntimeContext } from '../hooks/useRuntime';
import type { Services } from '../services/services';
import { useServices } from '../services/ServicesContext';
import { createRuntime, type Runtime } from '../workflows/runtime';
import { AppThemeProvider } from './AppThemeProvider';
import { RootStack } from './RootStack';
import { StartupGate } from './StartupGate';

// Android can mount the root again in the same process, and two page queues must not share files.
const runtimesByServices = new WeakMap<Services, Runtime>();

function getRuntime(services: Services): Runtime {
  const runtime =
    runtimesByServices.get(services) ?? createRuntime(services, getLocales()[0].languageTag);
  runtimesByServices.set(services, runtime);
  return runtime;
}

export function RootLayout(): ReactNode {
  const services = useServices();
  const runtime = useMemo(() => getRuntime(services), [services]);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={runtime.i18n}>
            <ToastProvider>
              <AppThemeProvider>
                <StartupGate>
                  <RootStack />
                </StartupGate>
              </AppThemeProvider>
            </ToastProvider>
          </I18nextProvider>
        </RuntimeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
