import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useApiClient } from '../../api/apiClient';
import { keepAnswer } from '../../api/comparisonsApi';
import type { CompareGroup, Message } from '../../api/schema';
import { invalidateBillingQueries } from '../../billing/billingQueries';
import { syncConversation } from '../../messages/conversationQuery';
import { updateConversationList } from '../../messages/updateConversationList';
import { useNativeServices } from '../../native/NativeServicesProvider';
import { useStackNavigation } from '../../navigation/routes';

/** Keeps `reply` and returns to Chat. A blind comparison stays open, to show the revealed names. */
export function useKeepAnswer(
  reply: Message,
): UseMutationResult<CompareGroup, Error, { wasBlind: boolean }> {
  const { conversationId } = reply;
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const navigation = useStackNavigation();
  const { haptics } = useNativeServices();

  return useMutation({
    mutationFn: () => keepAnswer(apiClient, reply.id),
    async onSuccess(_group, { wasBlind }) {
      void invalidateBillingQueries(queryClient);
      await syncConversation(queryClient, conversationId);
      updateConversationList(queryClient, conversationId);
      haptics.playEffect('success');
      if (!wasBlind && navigation.isFocused()) {
        navigation.popTo('Conversation', { conversationId, focusMessageId: reply.id });
      }
    },
  });
}
