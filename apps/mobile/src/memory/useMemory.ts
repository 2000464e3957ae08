import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../api/apiClient';
import { listMemoryItems } from '../api/memoriesApi';
import { queryKeys } from '../api/queryKeys';
import type { MemoryItem } from '../api/schema';
import { useCurrentUser } from '../auth/useCurrentUser';
import { usePendingEdits } from '../offline/editQueue';
import { applyMemoryEdit } from './memoryItems';

export function useMemoryItems(): UseQueryResult<MemoryItem[]> {
  const apiClient = useApiClient();
  const pendingEdits = usePendingEdits();
  return useQuery({
    queryKey: queryKeys.memories,
    queryFn: () => listMemoryItems(apiClient),
    select: (items) => pendingEdits.reduce(applyMemoryEdit, items),
    meta: { isPersisted: true },
  });
}

/** The global switch. Each conversation has its own as well. */
export function useIsMemoryEnabled(): boolean {
  const { data: user } = useCurrentUser();
  const pendingEdit = usePendingEdits().findLast((edit) => edit.type === 'setMemoryEnabled');
  return pendingEdit?.memoryEnabled ?? user?.memoryEnabled ?? true;
}
