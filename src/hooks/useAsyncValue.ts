import { useEffect, useState } from 'react';
import { convertToFailure, type Failure } from '../core/model/appError';

type Loader<Value> = (signal: AbortSignal) => Promise<Value>;

export interface AsyncValue<Value> {
  /** The latest result. During a reload it is the previous one, and `isLoading` is true. */
  value: Value | null;
  failure: Failure | null;
  isLoading: boolean;
  reloadValue(): void;
}

interface Settled<Value> extends Pick<AsyncValue<Value>, 'value' | 'failure'> {
  loadValue: Loader<Value>;
  attemptIndex: number;
}

/** Calls `loadValue` whenever its identity changes, so wrap it in useCallback. */
export function useAsyncValue<Value>(loadValue: Loader<Value>): AsyncValue<Value> {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [settled, setSettled] = useState<Settled<Value> | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const settleLoad = (value: Value | null, failure: Failure | null): void => {
      if (!controller.signal.aborted) setSettled({ value, failure, loadValue, attemptIndex });
    };
    loadValue(controller.signal).then(
      (value) => settleLoad(value, null),
      (error: unknown) => settleLoad(null, convertToFailure(error)),
    );
    return () => controller.abort();
  }, [loadValue, attemptIndex]);

  const isLoading = settled?.loadValue !== loadValue || settled.attemptIndex !== attemptIndex;
  return {
    value: settled?.value ?? null,
    failure: isLoading ? null : settled.failure,
    isLoading,
    reloadValue: () => setAttemptIndex((index) => index + 1),
  };
}
