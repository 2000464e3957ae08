import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import { useApiClient } from '../../api/apiClient';
import { retryReply } from '../../api/replyApi';
import type { Message } from '../../api/schema';
import { usePaymentPrompts } from '../../billing/usePaymentPrompts';
import { useReplyStreamManager } from '../streaming/ReplyStreamProvider';

interface ReplyRetry {
  reply: Message;
  /** Omitted: the same model. `null`: Auto. */
  modelId?: string | null;
}

/** Generates a failed reply again under the same message id. */
export function useRetryReply(): UseMutationResult<void, Error, ReplyRetry> {
  const apiClient = useApiClient();
  const manager = useReplyStreamManager();
  const { showRequestError } = usePaymentPrompts();

  return useMutation<void, Error, ReplyRetry>({
    mutationFn: ({ reply, modelId }) =>
      manager.startReplies({
        conversationId: reply.conversationId,
        replyIds: [reply.id],
        openStream: (options) =>
          retryReply(apiClient, reply.id, { attemptId: createUuid(), modelId }, options),
      }),
    onError: showRequestError,
  });
}
