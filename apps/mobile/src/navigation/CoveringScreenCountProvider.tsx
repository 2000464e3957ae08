import { useNavigationState } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode } from 'react';

interface CoveringScreenCountProviderProps {
  routeKey: string;
  children: ReactNode;
}

/** How many screens of the stack are above the one that reads this context. */
export const CoveringScreenCountContext = createContext(0);

export function CoveringScreenCountProvider({
  routeKey,
  children,
}: CoveringScreenCountProviderProps): ReactElement {
  const coveringScreenCount = useNavigationState(
    ({ index, routes }) => index - routes.findIndex(({ key }) => key === routeKey),
  );
  return (
    <CoveringScreenCountContext value={coveringScreenCount}>{children}</CoveringScreenCountContext>
  );
}
