import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useApiClient } from '../api/apiClient';
import { hasErrorCode } from '../api/apiError';
import { updateProviderKey } from '../api/providerKeysApi';
import { invalidateBillingQueries } from './billingQueries';

/** Takes a provider id. The key stays stored, so that the user can switch back. */
export function useSwitchToCredits(): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (providerId) => {
      try {
        await updateProviderKey(apiClient, providerId, { useKey: false });
      } catch (error) {
        // A provider whose key has been deleted is already paid with credits.
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }
    },
    onSuccess: () => void invalidateBillingQueries(queryClient),
  });
}
