import type { Network } from '../../src/native/network';

export const browserNetwork: Network = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

/** Reports airplane mode from the start, which a page that loads over the network cannot be in. */
export const disconnectedNetwork: Network = {
  subscribe(listener) {
    listener(false);
    return () => undefined;
  },
};
