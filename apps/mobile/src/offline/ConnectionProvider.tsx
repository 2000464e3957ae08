import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { createApiClient } from '../api/apiClient';
import { checkHealth } from '../api/healthApi';
import { useAppConfig } from '../common/appConfig';
import { useNativeServices } from '../native/NativeServicesProvider';
import { createConnectionMonitor } from './connectionMonitor';
import { ConnectionMonitorContext } from './useConnectionStatus';

interface ConnectionProviderProps {
  children: ReactNode;
}

/** Tracks the connection, and tells TanStack Query when to pause and when to refetch. */
export function ConnectionProvider({ children }: ConnectionProviderProps): ReactElement {
  const { apiUrl } = useAppConfig();
  const { network } = useNativeServices();
  const [monitor] = useState(() => {
    const apiClient = createApiClient({ apiUrl });
    return createConnectionMonitor(() => checkHealth(apiClient));
  });

  useEffect(
    () => monitor.statusStore.subscribe((status) => onlineManager.setOnline(status === 'online')),
    [monitor],
  );
  useEffect(() => monitor.subscribeToNetwork(network), [monitor, network]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <ConnectionMonitorContext value={monitor}>{children}</ConnectionMonitorContext>;
}
