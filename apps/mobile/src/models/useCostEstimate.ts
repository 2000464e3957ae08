import { hashKey, keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useApiClient, type ApiClient } from '../api/apiClient';
import {
  estimateDifferencesCost,
  estimateMergeCost,
  estimateReplyCost,
  type DifferencesEstimateParams,
} from '../api/estimatesApi';
import type { CostEstimate, MergeEstimateRequest, EstimateRequest } from '../api/schema';
import { billingQueryKeys } from '../billing/billingQueries';

const DEBOUNCE_MS = 300;

export type CostEstimateState =
  { status: 'idle' | 'loading' | 'unavailable' } | { status: 'ready'; cost: CostEstimate };

/** For a reply or a comparison. In all three hooks, `null` means that there is nothing to price. */
export function useReplyEstimate(request: EstimateRequest | null): CostEstimateState {
  return useCostEstimate('reply', estimateReplyCost, request);
}

export function useMergeEstimate(request: MergeEstimateRequest | null): CostEstimateState {
  return useCostEstimate('merge', estimateMergeCost, request);
}

export function useDifferencesEstimate(
  request: DifferencesEstimateParams | null,
): CostEstimateState {
  return useCostEstimate('differences', estimateDifferencesCost, request);
}

/** Keeps the previous estimate while the user edits `request`, so that the label does not flicker. */
function useCostEstimate<Request>(
  kind: string,
  estimateCost: (apiClient: ApiClient, request: Request) => Promise<CostEstimate>,
  request: Request | null,
): CostEstimateState {
  const apiClient = useApiClient();
  const [debouncedRequest] = useDebounce(request, DEBOUNCE_MS, { equalityFn: isSameRequest });
  const {
    data: cost,
    isError,
    isPaused,
  } = useQuery({
    queryKey: [...billingQueryKeys.estimates, kind, debouncedRequest],
    queryFn:
      debouncedRequest === null ? skipToken : () => estimateCost(apiClient, debouncedRequest),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  if (request === null) {
    return { status: 'idle' };
  }
  if (isError || isPaused) {
    return { status: 'unavailable' };
  }
  return cost ? { status: 'ready', cost } : { status: 'loading' };
}

function isSameRequest(left: unknown, right: unknown): boolean {
  return hashKey([left]) === hashKey([right]);
}
