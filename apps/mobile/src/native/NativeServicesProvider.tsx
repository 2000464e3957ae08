import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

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
  const services = useContext(NativeServicesContext);
  if (services === null) {
    throw new Error('useNativeServices requires a NativeServicesProvider ancestor');
  }
  return services;
}
