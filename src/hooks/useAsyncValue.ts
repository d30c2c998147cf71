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
  attemptKey: string;
}

/** Calls `loadValue` whenever its identity or `reloadKey` changes, so wrap it in useCallback. */
export function useAsyncValue<Value>(loadValue: Loader<Value>, reloadKey = ''): AsyncValue<Value> {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [settled, setSettled] = useState<Settled<Value> | null>(null);
  const attemptKey = `${attemptIndex}|${reloadKey}`;

  useEffect(() => {
    const controller = new AbortController();
    const settleLoad = (value: Value | null, failure: Failure | null): void => {
      if (!controller.signal.aborted) setSettled({ value, failure, loadValue, attemptKey });
    };
    loadValue(controller.signal).then(
      (value) => settleLoad(value, null),
      (error: unknown) => settleLoad(null, convertToFailure(error)),
    );
    return () => controller.abort();
  }, [loadValue, attemptKey]);

  const isLoading = settled?.loadValue !== loadValue || settled.attemptKey !== attemptKey;
  return {
    value: settled?.value ?? null,
    failure: isLoading ? null : settled.failure,
    isLoading,
    reloadValue: () => setAttemptIndex((index) => index + 1),
  };
}
