const IDLE_TIMEOUT_MS = 300;

/**
 * Runs `callback` after pending input and rendering, or after a timeout if the thread stays busy.
 * Returns a function that cancels it.
 */
export function runWhenIdle(callback: () => void): () => void {
  const idleHandle = requestIdleCallback(() => {
    clearTimeout(timer);
    callback();
  });
  // React Native ignores the `timeout` option of `requestIdleCallback`.
  const timer = setTimeout(() => {
    cancelIdleCallback(idleHandle);
    callback();
  }, IDLE_TIMEOUT_MS);

  return () => {
    cancelIdleCallback(idleHandle);
    clearTimeout(timer);
  };
}
