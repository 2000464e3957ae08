import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../api/apiClient';
import { previewContext } from '../api/contextApi';
import type { ContextPreview } from '../api/schema';
import { useDraftAttachments } from '../attachments/useDraftAttachments';
import { useNewConversation } from '../messages/newConversationStore';
import { usePromptDraft } from '../messages/sending/usePromptDraft';
import { useConversationTree } from '../messages/useConversationTree';
import type { StackParamList } from '../navigation/routes';
import { usePendingEdits } from '../offline/editQueue';

/** The composer's position, draft and model. */
export type NextRequest = StackParamList['ContextPreview'];

export function useContextPreview({
  draftKey,
  ...fields
}: NextRequest): UseQueryResult<ContextPreview> {
  const apiClient = useApiClient();
  const content = usePromptDraft(draftKey).text;
  const attachmentIds = useDraftAttachments(draftKey).storedAttachments.map(({ id }) => id);
  const newConversation = useNewConversation(fields.conversationId);
  const request = { ...fields, prompt: { content, attachmentIds }, newConversation };

  // A change made just before the screen opened can reach the server after the first request.
  const conversation = useConversationTree(fields.conversationId).tree?.conversation;
  const syncState = [
    conversation?.personaId,
    conversation?.memoryEnabled,
    usePendingEdits().length,
  ];

  return useQuery({
    queryKey: ['contextPreview', request, syncState],
    queryFn: () => previewContext(apiClient, request),
    gcTime: 0,
  });
}
