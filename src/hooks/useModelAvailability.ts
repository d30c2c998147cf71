import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useAsyncValue } from './useAsyncValue';
import { useRuntime } from './useRuntime';
import { useSetting } from './useSetting';
import {
  getLanguageModelAvailability,
  type LanguageModelAvailability,
} from '../workflows/languageModel/askLanguageModel';

/** Null until it is known. It follows the app's setting, and a change in the system's settings. */
export function useModelAvailability(): LanguageModelAvailability | null {
  const runtime = useRuntime();
  const [isEnabled] = useSetting('isLanguageModelEnabled');
  const { value, reloadValue } = useAsyncValue(
    useCallback(() => getLanguageModelAvailability(runtime), [runtime]),
    String(isEnabled),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', reloadValue);
    return () => subscription.remove();
  }, [reloadValue]);
  return value;
}
