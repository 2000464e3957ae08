import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '../api/apiClient';
import { editConversation } from '../api/conversationApi';
import { queryKeys } from '../api/queryKeys';
import { useAccountStoreApi } from '../offline/accountStores';
import { conversationQueryOptions, updateSnapshot } from './conversationQuery';
import {
  DEFAULT_SETTINGS,
  newConversationStore,
  useNewConversation,
  type ConversationSettings,
} from './newConversationStore';

interface ConversationSettingsResult extends ConversationSettings {
  isNew: boolean;
  updateSettings: (changes: Partial<ConversationSettings>) => void;
}

/** Reads and changes a conversation's persona and memory switch, before or after its first prompt. */
export function useConversationSettings(conversationId: string): ConversationSettingsResult {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const newConversations = useAccountStoreApi(newConversationStore);
  const newConversation = useNewConversation(conversationId);
  const { data: savedSettings = DEFAULT_SETTINGS } = useQuery({
    ...conversationQueryOptions(apiClient, conversationId),
    enabled: !newConversation,
    refetchOnMount: false,
    select: ({ conversation: { personaId, memoryEnabled } }) => ({ personaId, memoryEnabled }),
  });

  const mutation = useMutation({
    scope: { id: `conversationSettings/${conversationId}` },
    mutationFn: (changes: Partial<ConversationSettings>) =>
      editConversation(apiClient, conversationId, changes),
    onSuccess({ personaId, personaName, memoryEnabled }) {
      updateSnapshot(queryClient, conversationId, ({ conversation }) => ({
        conversation: { ...conversation, personaId, personaName, memoryEnabled },
      }));
      void queryClient.invalidateQueries({ queryKey: queryKeys.conversationList });
    },
  });

  if (newConversation) {
    return {
      ...newConversation,
      isNew: true,
      updateSettings: (changes) =>
        newConversations.setState({ settings: { ...newConversation, ...changes } }),
    };
  }
  const unsavedChanges = mutation.isPending ? mutation.variables : undefined;
  return {
    ...savedSettings,
    ...unsavedChanges,
    isNew: false,
    updateSettings: mutation.mutate,
  };
}
