import type { StoreApi } from 'zustand/vanilla';
import { throwIfAborted } from '../core/model/appError';

/** Resolves once `predicate` holds for the state. Rejects with `cancelled` when `signal` aborts. */
export async function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
  signal?: AbortSignal,
): Promise<void> {
  await new Promise<void>((resolve) => {
    function checkState(): void {
      if (!signal?.aborted && !predicate(store.getState())) return;
      unsubscribe();
      signal?.removeEventListener('abort', checkState);
      resolve();
    }
    const unsubscribe = store.subscribe(checkState);
    signal?.addEventListener('abort', checkState);
    checkState();
  });
  throwIfAborted(signal);
}
