import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

// The preset's mock of this function drops its listener.
jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
});

export async function emitAppState(appState: AppStateStatus) {
  await act(() => listeners.forEach((listener) => listener(appState)));
}
