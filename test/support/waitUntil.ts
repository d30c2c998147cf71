const POLL_INTERVAL_MS = 5;

/** Polls `predicate`. Jest's test timeout ends a wait that never succeeds. */
export async function waitUntil(predicate: () => boolean) {
  while (!predicate()) await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}
