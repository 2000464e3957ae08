import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../../api/apiClient';
import { listProviders } from '../../api/providerKeysApi';
import type { ProviderInfo } from '../../api/schema';
import { billingQueryKeys, invalidateBillingQueries } from '../billingQueries';

export function useProviders({ enabled = true } = {}): UseQueryResult<ProviderInfo[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: billingQueryKeys.providers,
    queryFn: () => listProviders(apiClient),
    enabled,
    meta: { isPersisted: true },
  });
}

/** A mutation that changes a key. It stays pending until the queries show the change. */
export function useKeyMutation<Result, Variables = void>(
  options: Pick<UseMutationOptions<Result, Error, Variables>, 'mutationFn' | 'onError'>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess: () => invalidateBillingQueries(queryClient),
    // The variables can hold a key, which must not outlive its form.
    gcTime: 0,
  });
}
