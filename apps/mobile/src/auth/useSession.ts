import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../common/useRequiredContext';
import type { SessionManager, SessionState } from './sessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionProvider');
}

export function useSession(): SessionState {
  return useStore(useSessionManager().store);
}
