import { act } from '@testing-library/react-native';

type LinkListener = (event: { url: string }) => unknown;

const listeners = new Set<LinkListener>();

// expo-router's test setup replaces this function with one that drops its listener.
jest.requireMock('expo-linking').addEventListener = (_: 'url', listener: LinkListener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** Delivers `url` to the running app, as the system does. */
export async function openSystemLink(url: string) {
  await act(() => Promise.all([...listeners].map((listener) => listener({ url }))));
}
