import { v4 as createUuid } from 'uuid';

import type { Attachment, Message, SendRequest } from '../../api/schema';
import { getMessageDefaults } from './pendingMessages';

export interface PromptSubmission extends Pick<
  SendRequest,
  'parentId' | 'startsBranch' | 'generatesImage' | 'isBlind'
> {
  /** Without `prompt`, the models answer the prompt `parentId` again. */
  prompt?: { content: string; attachments?: Attachment[] };
  /** `null` is Auto. Two or more models start a comparison. */
  modelIds: (string | null)[];
}

export function createSendRequest(
  conversationId: string,
  { prompt, modelIds, ...options }: PromptSubmission,
): SendRequest {
  return {
    ...options,
    conversationId,
    prompt: prompt && {
      id: createUuid(),
      content: prompt.content,
      attachmentIds: prompt.attachments?.map((attachment) => attachment.id),
    },
    replies: modelIds.map((modelId) => ({ id: createUuid(), modelId })),
  };
}

/**
 * Returns the messages that `request` will add to the active path, in path order. A comparison's
 * answers are left out, because the path ends at its prompt until one is kept.
 */
export function createPendingMessages(request: SendRequest, attachments: Attachment[]): Message[] {
  const { conversationId, parentId = null, prompt, replies } = request;
  const defaults = getMessageDefaults(conversationId);
  const messages: Message[] = [];
  if (prompt) {
    messages.push({ ...defaults, id: prompt.id, parentId, content: prompt.content, attachments });
  }
  const [reply] = replies;
  if (reply && replies.length === 1) {
    messages.push({
      ...defaults,
      id: reply.id,
      parentId: prompt?.id ?? parentId,
      role: 'assistant',
      status: 'pending',
    });
  }
  return messages;
}
