import { useEffect, useRef, useState } from 'react';
import { useIsMounted } from '../../hooks/useIsMounted';
import type { ImportPrompt } from './importPrompt';

/** iOS drops the dismissal of a Modal whose presentation is still animating. */
const MIN_VISIBLE_DURATION_MS = 500;

interface PromptSheet {
  isVisible: boolean;
  /** An answered prompt stays until it is cleared or replaced, so the keyboard does not flicker. */
  prompt: ImportPrompt | null;
  openSheet(): void;
  closeSheet(): Promise<void>;
  /** False once the screen is unmounted. */
  canPrompt(): boolean;
  /** Opens the sheet. Resolves to the answer, or to null when dismissed or unmounted. */
  showPrompt<Answer>(
    createPrompt: (onAnswer: (answer: Answer) => void) => ImportPrompt,
  ): Promise<Answer | null>;
  dismissPrompt(): void;
  clearPrompt(): void;
}

/** The state of a sheet whose prompts an asynchronous workflow awaits. */
export function usePromptSheet(): PromptSheet {
  const isMounted = useIsMounted();
  const [isVisible, setIsVisible] = useState(false);
  const [prompt, setPrompt] = useState<ImportPrompt | null>(null);
  const presentationRef = useRef<Promise<void> | null>(null);
  const dismissRef = useRef<(() => void) | null>(null);

  useEffect(() => () => dismissRef.current?.(), []);

  function openSheet(nextPrompt: ImportPrompt | null = null): void {
    presentationRef.current ??= new Promise((resolve) => {
      setTimeout(resolve, MIN_VISIBLE_DURATION_MS);
    });
    setPrompt(nextPrompt);
    setIsVisible(true);
  }

  return {
    isVisible,
    prompt,
    openSheet,
    closeSheet: async () => {
      await presentationRef.current;
      presentationRef.current = null;
      setIsVisible(false);
    },
    canPrompt: isMounted,
    showPrompt: async (createPrompt) => {
      if (!isMounted()) return null;
      return new Promise((resolve) => {
        dismissRef.current = () => resolve(null);
        openSheet(createPrompt(resolve));
      });
    },
    dismissPrompt: () => dismissRef.current?.(),
    clearPrompt: () => setPrompt(null),
  };
}
