import { formatCount, showToast } from '@branchlight/design';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useApiClient } from '../../api/apiClient';
import { createMerge } from '../../api/mergesApi';
import type { MergeJob, MergeRequest } from '../../api/schema';
import { usePaymentPrompts } from '../../billing/usePaymentPrompts';
import { syncConversation } from '../../messages/conversationQuery';

/** Starts a merge. `onStarted` runs once the merge's branch is the active one. */
export function useCreateMerge(
  onStarted: (job: MergeJob) => void,
): UseMutationResult<MergeJob, Error, MergeRequest> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { showRequestError } = usePaymentPrompts();

  return useMutation({
    mutationFn: (request) => createMerge(apiClient, request),
    async onSuccess(job, request) {
      await syncConversation(queryClient, job.conversationId);
      onStarted(job);
      const droppedCount = request.excerpts.length - job.excerpts.length;
      if (droppedCount > 0) {
        showToast({ type: 'info', ...describeDroppedExcerpts(droppedCount) });
      }
    },
    onError(error, request) {
      showRequestError(error);
      // Another device may have deleted a source, which the tray then reports.
      void syncConversation(queryClient, request.conversationId);
    },
  });
}

export function describeDroppedExcerpts(droppedCount: number): { title: string; message: string } {
  return {
    title: `${formatCount(droppedCount, 'part')} left out`,
    message:
      droppedCount === 1
        ? 'The message it came from was deleted.'
        : 'They came from deleted messages.',
  };
}
