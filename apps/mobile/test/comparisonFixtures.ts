import type { CompareGroup, Message } from '../src/api/schema';
import { createPrompt, createReply } from './conversationFixtures';
import { createConversationApp } from './renderConversation';

export const COMPARE_GROUP: CompareGroup = {
  id: 'group-1',
  promptMessageId: 'prompt',
  modelIds: ['alpha', 'beta', 'gamma'],
  keptMessageId: null,
  isBlind: false,
};

/** Creates an answer of `COMPARE_GROUP`. Its id, model id and branch id are `modelLabel` in lowercase. */
export function createAnswer(modelLabel: string, overrides: Partial<Message> = {}): Message {
  const id = modelLabel.toLowerCase();
  return createReply(id, 'prompt', {
    modelId: id,
    modelLabel,
    branchId: id,
    compareGroupId: COMPARE_GROUP.id,
    durationMs: 3100,
    ...overrides,
  });
}

/** Creates an app whose conversation is one prompt and its compared `answers`. */
export async function createComparisonApp(
  answers: Message[],
  options: Parameters<typeof createConversationApp>[1] = {},
) {
  const app = await createConversationApp([createPrompt('prompt', null), ...answers], {
    ...options,
    page: { compareGroups: [COMPARE_GROUP], ...options.page },
  });
  app.apiMock.onPost(/estimate$/).reply(200, {
    estimatedCredits: 3,
    minimumCredits: 1,
    isAffordable: true,
    items: [{ modelId: 'alpha', isKeyPaid: false, estimatedCredits: 3 }],
  });
  return app;
}
