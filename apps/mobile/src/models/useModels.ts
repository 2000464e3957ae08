import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../api/apiClient';
import { listModels } from '../api/modelsApi';
import type { ModelInfo } from '../api/schema';
import { billingQueryKeys } from '../billing/billingQueries';

/** Every reply row observes this query, so mounting one must not refetch it. */
const MODELS_STALE_TIME_MS = 5 * 60_000;

export function useModels(): UseQueryResult<ModelInfo[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: billingQueryKeys.models,
    queryFn: () => listModels(apiClient),
    staleTime: MODELS_STALE_TIME_MS,
    meta: { isPersisted: true },
  });
}

export function useModel(modelId: string | null): ModelInfo | undefined {
  return useModels().data?.find(({ id }) => id === modelId);
}

/** `null` is Auto. A model outside the catalogue, such as an imported one, is labelled by its id. */
export function useModelLabel(modelId: string | null): string {
  return useModel(modelId)?.label ?? modelId ?? 'Auto';
}
