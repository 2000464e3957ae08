import { createStore, type StoreApi } from 'zustand';

import type { Network } from '../native/network';

const PROBE_INTERVAL_MS = 3000;

/** `offline`: the device has no network. `unreachable`: it has one, but the API does not answer. */
export type ConnectionStatus = 'online' | 'offline' | 'unreachable';

export interface ConnectionMonitor {
  statusStore: StoreApi<ConnectionStatus>;
  /** Checks whether the API answers, and repeats the check until it does. */
  probeServer: () => Promise<void>;
  /** Follows the device's network until the returned function is called. */
  subscribeToNetwork: (network: Network) => () => void;
}

export function createConnectionMonitor(checkHealth: () => Promise<boolean>): ConnectionMonitor {
  const statusStore = createStore<ConnectionStatus>(() => 'online');
  let hasNetwork = true;
  let isProbing = false;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  async function probeServer(): Promise<void> {
    if (isProbing || statusStore.getState() === 'offline') {
      return;
    }
    clearTimeout(probeTimer);
    isProbing = true;
    const isHealthy = await checkHealth();
    isProbing = false;
    if (!hasNetwork) {
      return;
    }
    statusStore.setState(isHealthy ? 'online' : 'unreachable');
    if (!isHealthy) {
      probeTimer = setTimeout(() => void probeServer(), PROBE_INTERVAL_MS);
    }
  }

  function handleNetworkChange(isConnected: boolean): void {
    if (isConnected !== hasNetwork) {
      hasNetwork = isConnected;
      statusStore.setState(isConnected ? 'online' : 'offline');
    }
  }

  return {
    statusStore,
    probeServer,
    subscribeToNetwork(network) {
      const unsubscribe = network.subscribe(handleNetworkChange);
      return () => {
        unsubscribe();
        clearTimeout(probeTimer);
        hasNetwork = false;
      };
    },
  };
}
