import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 6000;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

type ShowToast = (toast: Toast | null) => void;

export const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** A new toast replaces the current one, and null hides it. */
export function useShowToast(): ShowToast {
  return use(ShowToastContext);
}
