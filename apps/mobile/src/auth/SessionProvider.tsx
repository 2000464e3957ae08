import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useAppConfig } from '../common/appConfig';
import { useNativeServices } from '../native/NativeServicesProvider';
import { useConnectionMonitor } from '../offline/useConnectionStatus';
import { createSessionManager } from './sessionManager';
import { SessionManagerContext } from './useSession';

interface SessionProviderProps {
  children: ReactNode;
}

export function SessionProvider({ children }: SessionProviderProps): ReactElement {
  const { apiUrl } = useAppConfig();
  const services = useNativeServices();
  const { probeServer } = useConnectionMonitor();
  const { showBoundary } = useErrorBoundary();
  const [sessionManager] = useState(() =>
    createSessionManager({ apiUrl, services, onServerFailure: () => void probeServer() }),
  );

  useEffect(() => {
    sessionManager.restoreSession().catch(showBoundary);
  }, [sessionManager, showBoundary]);

  return <SessionManagerContext value={sessionManager}>{children}</SessionManagerContext>;
}
