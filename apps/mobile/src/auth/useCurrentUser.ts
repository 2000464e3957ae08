import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getCurrentUser } from '../api/accountApi';
import { useApiClient } from '../api/apiClient';
import { queryKeys } from '../api/queryKeys';
import type { User } from '../api/schema';

export function useCurrentUser(): UseQueryResult<User> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: queryKeys.currentUser,
    queryFn: () => getCurrentUser(apiClient),
    meta: { isPersisted: true },
  });
}
