import type { Branch, Conversation, Message, MessagePage } from '../src/api/schema';
import { mergeMessagePage } from '../src/messages/conversationSnapshot';
import { buildConversationTree } from '../src/messages/conversationTree';
import { getMessageDefaults } from '../src/messages/sending/pendingMessages';

export const CONVERSATION_ID = 'conversation-1';

const START_TIME_MS = Date.UTC(2027, 0, 1);
let recordCount = 0;

/** Each call returns a later time, so records are ordered as they are created. */
function createTimestamp() {
  recordCount += 1;
  return new Date(START_TIME_MS + recordCount * 1000).toISOString();
}

export function createConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: CONVERSATION_ID,
    userId: 'test-user',
    title: 'Database for orders',
    preview: '',
    personaId: null,
    personaName: null,
    memoryEnabled: true,
    activeLeafId: null,
    branchCount: 1,
    revision: 1,
    createdAt: createTimestamp(),
    updatedAt: createTimestamp(),
    ...overrides,
  };
}

/** Creates a prompt on the root branch, `main`. Its content defaults to `Text of <id>`. */
export function createPrompt(
  id: string,
  parentId: string | null,
  overrides: Partial<Message> = {},
): Message {
  return {
    ...getMessageDefaults(CONVERSATION_ID),
    id,
    parentId,
    branchId: 'main',
    revision: 1,
    content: `Text of ${id}`,
    createdAt: createTimestamp(),
    ...overrides,
  };
}

export function createReply(
  id: string,
  parentId: string | null,
  overrides: Partial<Message> = {},
): Message {
  return createPrompt(id, parentId, {
    role: 'assistant',
    modelId: 'claude-sonnet',
    modelLabel: 'Claude Sonnet',
    provider: 'anthropic',
    creditsCharged: 4,
    ...overrides,
  });
}

/** Creates alternating prompts and replies, `message-1` to `message-<messageCount>`. */
export function createMessageChain(messageCount: number): Message[] {
  return Array.from({ length: messageCount }, (_, index) => {
    const createMessage = index % 2 === 0 ? createPrompt : createReply;
    return createMessage(`message-${index + 1}`, index === 0 ? null : `message-${index}`);
  });
}

function deriveBranches(messages: Message[]): Branch[] {
  const branchIds = [...new Set(messages.map((message) => message.branchId))];
  return branchIds.map((id, colorIndex) => ({
    id,
    conversationId: CONVERSATION_ID,
    name: `Branch ${id}`,
    forkMessageId: messages.find((message) => message.branchId === id)?.parentId ?? null,
    origin: 'manual',
    isRoot: id === 'main',
    colorIndex,
    createdAt: new Date(START_TIME_MS + colorIndex).toISOString(),
  }));
}

/** Creates the only page of a conversation. Its last message is the active leaf. */
export function createMessagePage(
  messages: Message[],
  overrides: Partial<MessagePage> = {},
): MessagePage {
  const activeLeafId = overrides.activeLeafId ?? messages.at(-1)?.id ?? null;
  return {
    items: messages,
    nextCursor: null,
    conversation: createConversation({ activeLeafId }),
    branches: deriveBranches(messages),
    compareGroups: [],
    mergeJobs: [],
    activeLeafId,
    revision: Math.max(1, ...messages.map((message) => message.revision)),
    ...overrides,
  };
}

export function createTree(messages: Message[], overrides: Partial<MessagePage> = {}) {
  return buildConversationTree(mergeMessagePage(undefined, createMessagePage(messages, overrides)));
}
