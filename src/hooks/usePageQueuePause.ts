import { useCallback, useEffect, useId } from 'react';
import { useRuntime } from './useRuntime';

/** Holds page processing back during a gesture. Unmounting resumes it. */
export function usePageQueuePause(): { pauseQueue(): void; resumeQueue(): void } {
  const { pageQueue } = useRuntime();
  const holderId = useId();
  const pauseQueue = useCallback(() => pageQueue.pauseProcessing(holderId), [pageQueue, holderId]);
  const resumeQueue = useCallback(
    () => pageQueue.resumeProcessing(holderId),
    [pageQueue, holderId],
  );
  useEffect(() => resumeQueue, [resumeQueue]);
  return { pauseQueue, resumeQueue };
}
