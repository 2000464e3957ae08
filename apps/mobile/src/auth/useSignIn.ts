import { useState } from 'react';

import { createApiClient } from '../api/apiClient';
import { signIn } from '../api/authenticationApi';
import { queryKeys } from '../api/queryKeys';
import type { IdentityProvider } from '../api/schema';
import { useAppConfig } from '../common/appConfig';
import { useNativeServices } from '../native/NativeServicesProvider';
import { useSessionManager } from './useSession';

interface SignInFlow {
  pendingProvider: IdentityProvider | null;
  hasFailed: boolean;
  requestSignIn: (provider: IdentityProvider) => void;
}

export function useSignIn(): SignInFlow {
  const { apiUrl } = useAppConfig();
  const { identity } = useNativeServices();
  const { startSession } = useSessionManager();
  const [pendingProvider, setPendingProvider] = useState<IdentityProvider | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function signInWithProvider(provider: IdentityProvider): Promise<void> {
    const credential = await identity.signIn(provider);
    const isCancelled = credential === null;
    if (isCancelled) {
      return;
    }
    const apiClient = createApiClient({ apiUrl });
    const { sessionToken, user } = await signIn(apiClient, { provider, ...credential });
    const account = await startSession({ sessionToken, userId: user.id });
    account.queryClient.setQueryData(queryKeys.currentUser, user);
  }

  function requestSignIn(provider: IdentityProvider): void {
    setPendingProvider(provider);
    setHasFailed(false);
    signInWithProvider(provider)
      .catch(() => setHasFailed(true))
      .finally(() => setPendingProvider(null));
  }

  return { pendingProvider, hasFailed, requestSignIn };
}
