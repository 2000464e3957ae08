import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useApiClient } from '../../api/apiClient';
import { hasErrorCode } from '../../api/apiError';
import { sendPrompt } from '../../api/replyApi';
import { usePaymentPrompts } from '../../billing/usePaymentPrompts';
import { useAccountStoreApi } from '../../offline/accountStores';
import { syncConversation } from '../conversationQuery';
import { useNewConversation } from '../newConversationStore';
import { useReplyStreamManager } from '../streaming/ReplyStreamProvider';
import { pendingMessageStore } from './pendingMessages';
import {
  createPendingMessages,
  createSendRequest,
  type PromptSubmission,
} from './promptSubmission';

/** The prompt shows in the tree at once. The mutation succeeds when the server accepts it. */
export function useSendPrompt(
  conversationId: string,
): UseMutationResult<{ replyIds: string[] }, Error, PromptSubmission> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const manager = useReplyStreamManager();
  const { showRequestError } = usePaymentPrompts();
  const pendingMessages = useAccountStoreApi(pendingMessageStore);
  const newConversation = useNewConversation(conversationId);

  async function submitPrompt(submission: PromptSubmission): Promise<{ replyIds: string[] }> {
    const request = { ...createSendRequest(conversationId, submission), newConversation };
    const replyIds = request.replies.map((reply) => reply.id);
    const startReplies = (): Promise<void> =>
      manager.startReplies({
        conversationId,
        replyIds,
        openStream: (options) => sendPrompt(apiClient, request, options),
      });

    const attachments = submission.prompt?.attachments ?? [];
    pendingMessages.setState({ [conversationId]: createPendingMessages(request, attachments) });
    try {
      await repeatAfterNetworkError(startReplies);
    } finally {
      pendingMessages.setState({ [conversationId]: undefined });
    }
    return { replyIds };
  }

  return useMutation({
    mutationFn: submitPrompt,
    onError(error) {
      showRequestError(error);
      if (hasErrorCode(error, 'not_found')) {
        void syncConversation(queryClient, conversationId);
      }
    },
  });
}

/** The server may have accepted a request whose response was lost. Its ids make a repeat safe. */
async function repeatAfterNetworkError(sendRequest: () => Promise<void>): Promise<void> {
  try {
    await sendRequest();
  } catch (error) {
    if (!hasErrorCode(error, 'network_error')) {
      throw error;
    }
    await sendRequest();
  }
}
