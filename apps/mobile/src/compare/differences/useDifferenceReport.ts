import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import { useApiClient } from '../../api/apiClient';
import { getDifferenceReport, requestDifferenceReport } from '../../api/comparisonsApi';
import { queryKeys } from '../../api/queryKeys';
import type { DifferenceReport } from '../../api/schema';
import { invalidateBillingQueries } from '../../billing/billingQueries';
import { usePaymentPrompts } from '../../billing/usePaymentPrompts';

const POLL_INTERVAL_MS = 1000;

export function isReportRunning(report: DifferenceReport | null | undefined): boolean {
  return report?.state === 'queued' || report?.state === 'running';
}

/** The data is `null` if no report was ever requested. A running report is polled. */
export function useDifferenceReport(groupId: string): UseQueryResult<DifferenceReport | null> {
  const apiClient = useApiClient();

  return useQuery({
    queryKey: queryKeys.differenceReport(groupId),
    async queryFn({ client, queryKey }) {
      const wasRunning = isReportRunning(client.getQueryData(queryKey));
      const report = await getDifferenceReport(apiClient, groupId);
      if (wasRunning && !isReportRunning(report)) {
        void invalidateBillingQueries(client);
      }
      return report;
    },
    refetchInterval: ({ state }) => isReportRunning(state.data) && POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

/** The mutation's variable is a model id, or `null` for Auto. */
export function useRequestDifferenceReport(
  groupId: string,
): UseMutationResult<DifferenceReport, Error, string | null> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { showRequestError } = usePaymentPrompts();
  const queryKey = queryKeys.differenceReport(groupId);

  return useMutation({
    mutationFn: (modelId) =>
      requestDifferenceReport(apiClient, groupId, { id: createUuid(), modelId }),
    async onSuccess(report) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, report);
    },
    onError(error) {
      showRequestError(error);
      // The server may have started a report whose response was lost.
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}
