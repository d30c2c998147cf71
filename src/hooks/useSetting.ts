import { useStore } from 'zustand';
import type { Settings } from '../core/model/settings';
import { useRuntime } from './useRuntime';
import { useShowError } from './useShowError';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useRuntime().stores;
  const showError = useShowError();
  const value = useStore(settings.state, (state) => state[name]);
  return [value, (nextValue) => void settings.updateSetting(name, nextValue).catch(showError)];
}
