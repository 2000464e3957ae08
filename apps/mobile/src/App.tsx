import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { AccountProvider } from './auth/AccountProvider';
import { SessionProvider } from './auth/SessionProvider';
import { useSession } from './auth/useSession';
import type { AppConfig } from './common/appConfig';
import type { NativeServices } from './native/nativeServices';
import { RootProviders } from './RootProviders';
import { AuthScreen } from './screens/AuthScreen';
import { RecoveryScreen } from './screens/RecoveryScreen';
import { SignedInApp } from './SignedInApp';

interface AppProps {
  services: NativeServices;
  config: AppConfig;
}

export function App({ services, config }: AppProps): ReactElement {
  return (
    <RootProviders services={services} config={config}>
      <ErrorBoundary FallbackComponent={RecoveryScreen}>
        <SessionProvider>
          <SessionContent />
        </SessionProvider>
      </ErrorBoundary>
    </RootProviders>
  );
}

function SessionContent(): ReactNode {
  const session = useSession();

  switch (session.status) {
    case 'restoring':
      return null;
    case 'signedOut':
    case 'expired':
      return <AuthScreen />;
    case 'signedIn':
      return (
        <AccountProvider key={session.account.userId} account={session.account}>
          <SignedInApp account={session.account} />
        </AccountProvider>
      );
  }
}
