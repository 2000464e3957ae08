import { createContext, type ReactElement, type ReactNode } from 'react';

import { useRequiredContext } from '../common/useRequiredContext';
import type { NativeServices } from './nativeServices';

interface NativeServicesProviderProps {
  services: NativeServices;
  children: ReactNode;
}

const NativeServicesContext = createContext<NativeServices | null>(null);

export function NativeServicesProvider({
  services,
  children,
}: NativeServicesProviderProps): ReactElement {
  return <NativeServicesContext value={services}>{children}</NativeServicesContext>;
}

export function useNativeServices(): NativeServices {
  return useRequiredContext(NativeServicesContext, 'NativeServicesProvider');
}
