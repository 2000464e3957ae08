import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../common/useRequiredContext';
import type { ConnectionMonitor, ConnectionStatus } from './connectionMonitor';

export const ConnectionMonitorContext = createContext<ConnectionMonitor | null>(null);

export function useConnectionMonitor(): ConnectionMonitor {
  return useRequiredContext(ConnectionMonitorContext, 'ConnectionProvider');
}

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useConnectionMonitor().statusStore);
}
