const POLL_INTERVAL_MS = 250;

/** A subscription for state that announces no changes, such as the clock and the fields of fakes. */
export function subscribeToPolling(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
