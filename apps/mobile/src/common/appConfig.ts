import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** Build configuration, supplied by the entry point. */
export interface AppConfig {
  apiUrl: string;
  version: string;
  privacyUrl: string;
  termsUrl: string;
}

export const AppConfigContext = createContext<AppConfig | null>(null);

export function useAppConfig(): AppConfig {
  return useRequiredContext(AppConfigContext, 'AppConfigContext');
}
