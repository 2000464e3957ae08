import type { Message } from '../../api/schema';
import { defineAccountStore, useAccountStore } from '../../offline/accountStores';

/** The messages of a request that the server has not yet accepted, keyed by conversation id. */
export const pendingMessageStore = defineAccountStore<Record<string, Message[] | undefined>>({
  initialState: {},
});

export function useIsSending(conversationId: string): boolean {
  return useAccountStore(pendingMessageStore, (state) => state[conversationId] !== undefined);
}

export function getMessageDefaults(conversationId: string): Omit<Message, 'id' | 'parentId'> {
  return {
    conversationId,
    // The server assigns the branch.
    branchId: '',
    revision: 0,
    role: 'user',
    content: '',
    status: 'complete',
    createdAt: new Date().toISOString(),
    attachments: [],
    modelId: null,
    modelLabel: null,
    provider: null,
    routedAuto: false,
    routingReason: null,
    finishReason: null,
    errorCode: null,
    trimmedMessageCount: 0,
    trimmedAttachmentNames: [],
    tokensIn: 0,
    tokensOut: 0,
    creditsCharged: 0,
    isKeyPaid: false,
    durationMs: null,
    compareGroupId: null,
    kept: false,
  };
}
