import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

/**
 * For navigating after long work, during which a scan request or a share may have covered the
 * screen. The action runs once the screen is focused, and never after it has unmounted.
 */
export function useRunWhenFocused(): (action: () => void) => void {
  const isFocused = useIsFocused();
  const [pending, setPending] = useState<{ action(): void } | null>(null);
  const completedRef = useRef(pending);
  useEffect(() => {
    if (!isFocused || pending === completedRef.current) return;
    completedRef.current = pending;
    pending?.action();
  }, [isFocused, pending]);
  return (action) => setPending({ action });
}
