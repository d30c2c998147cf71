import { useState } from 'react';
import {
  chooseDestination,
  reconnectDestination,
} from '../workflows/destinations/connectDestination';
import { useRuntime } from './useRuntime';
import { useShowError } from './useShowError';

interface DestinationChooser {
  /** Resolves to the id of the now active Destination, or to null when none was granted. */
  chooseDestination(): Promise<string | null>;
  /** Resolves to whether the Destination was reconnected. */
  reconnectDestination(destinationId: string): Promise<boolean>;
  /** True from opening the picker until the directory's settings are read. */
  isChoosing: boolean;
}

/** Both functions show the system's directory picker. They show a failure and never reject. */
export function useChooseDestination(): DestinationChooser {
  const runtime = useRuntime();
  const showError = useShowError();
  const [isChoosing, setIsChoosing] = useState(false);

  async function runPicker<Result>(workflow: () => Promise<Result>): Promise<Result | null> {
    if (isChoosing) return null;
    setIsChoosing(true);
    try {
      return await workflow();
    } catch (error) {
      showError(error);
      return null;
    } finally {
      setIsChoosing(false);
    }
  }

  return {
    chooseDestination: () => runPicker(() => chooseDestination(runtime)),
    reconnectDestination: async (destinationId) =>
      (await runPicker(() => reconnectDestination(runtime, destinationId))) ?? false,
    isChoosing,
  };
}
