import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useApiClient } from '../api/apiClient';
import { ignoreNotFound } from '../api/apiError';
import { updateProviderKey } from '../api/providerKeysApi';
import { invalidateBillingQueries } from './billingQueries';

/** Takes a provider id. The key stays stored, so that the user can switch back. */
export function useSwitchToCredits(): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    // A provider whose key has been deleted is already paid with credits.
    mutationFn: (providerId) =>
      updateProviderKey(apiClient, providerId, { useKey: false }).catch(ignoreNotFound),
    onSuccess: () => void invalidateBillingQueries(queryClient),
  });
}
