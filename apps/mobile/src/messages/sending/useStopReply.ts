import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useApiClient } from '../../api/apiClient';
import { cancelReply } from '../../api/replyApi';
import type { Message } from '../../api/schema';
import { cacheMessage } from '../conversationQuery';

export function useStopReply(): UseMutationResult<Message, Error, Message> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (reply) => cancelReply(apiClient, reply.id),
    onSuccess: (reply) => cacheMessage(queryClient, reply),
  });
}
