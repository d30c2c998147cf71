import { useRef } from 'react';

interface DeferredAction {
  closeThenRun(action: () => void): void;
  /** Pass this as the Sheet's `onDismissed`. */
  runDeferredAction(): void;
}

/** Runs an action once its sheet is gone, so that it can open another sheet or a system picker. */
export function useDeferredAction(onClose: () => void): DeferredAction {
  const actionRef = useRef<(() => void) | null>(null);
  return {
    closeThenRun: (action) => {
      actionRef.current = action;
      onClose();
    },
    runDeferredAction: () => {
      const action = actionRef.current;
      actionRef.current = null;
      action?.();
    },
  };
}
