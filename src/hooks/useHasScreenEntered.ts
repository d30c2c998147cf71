import { useNavigation, type NativeStackNavigationProp } from 'expo-router';
import { useEffect, useState } from 'react';

/** Longer than the transition. A screen that launches the app can appear without the event. */
const TRANSITION_TIMEOUT_MS = 600;

/** True once the screen's opening transition has ended. Before that, iOS may present nothing. */
export function useHasScreenEntered(): boolean {
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, undefined>>>();
  const [hasEntered, setHasEntered] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasEntered(true), TRANSITION_TIMEOUT_MS);
    const unsubscribe = navigation.addListener('transitionEnd', () => setHasEntered(true));
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [navigation]);
  return hasEntered;
}
