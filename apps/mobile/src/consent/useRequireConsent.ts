import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryKeys } from '../api/queryKeys';
import type { User } from '../api/schema';
import { defineAccountStore, useAccountStoreApi } from '../offline/accountStores';

export const consentRequestStore = defineAccountStore<{ deferredAction: (() => void) | null }>({
  initialState: { deferredAction: null },
});

/**
 * Returns a function that runs `action` once the user has agreed to share prompts with the model
 * providers: at once if they already have, otherwise when they accept `ConsentSheet`.
 */
export function useRequireConsent(): (action: () => void) => void {
  const queryClient = useQueryClient();
  const store = useAccountStoreApi(consentRequestStore);

  return useCallback(
    (action) => {
      if (queryClient.getQueryData<User>(queryKeys.currentUser)?.consentedAt) {
        action();
      } else {
        store.setState({ deferredAction: action });
      }
    },
    [queryClient, store],
  );
}
