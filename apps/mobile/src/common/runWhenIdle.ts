const IDLE_TIMEOUT_MS = 300;

/** Runs `callback` after pending input and rendering, or after a timeout if the thread stays busy. */
export function runWhenIdle(callback: () => void): void {
  requestIdleCallback(callback, { timeout: IDLE_TIMEOUT_MS });
}
