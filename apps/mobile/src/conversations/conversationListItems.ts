import type { Conversation } from '../api/schema';
import type { PendingEdit } from '../offline/editQueue';
import { formatUpdatePeriod, formatUpdateTime } from './conversationDates';

export type ConversationListItem =
  | { type: 'period'; key: string; title: string }
  | { type: 'conversation'; key: string; conversation: Conversation; updateTime: string };

export function applyConversationEdits(
  conversations: Conversation[],
  edits: PendingEdit[],
): Conversation[] {
  // The map also drops the duplicate of a conversation that moved between two pages.
  const conversationsById = new Map(conversations.map((item) => [item.id, item]));
  for (const edit of edits) {
    const conversation = 'conversationId' in edit && conversationsById.get(edit.conversationId);
    if (conversation && edit.type === 'renameConversation') {
      conversationsById.set(conversation.id, { ...conversation, title: edit.title });
    } else if (conversation && edit.type === 'deleteConversation') {
      conversationsById.delete(conversation.id);
    }
  }
  return [...conversationsById.values()];
}

/** Inserts a heading before each period. `conversations` is sorted by last update. */
export function groupConversationsByDay(
  conversations: Conversation[],
  now: Date,
): ConversationListItem[] {
  const items: ConversationListItem[] = [];
  let currentPeriod: string | null = null;
  for (const conversation of conversations) {
    const updatedAt = new Date(conversation.updatedAt);
    const period = formatUpdatePeriod(updatedAt, now);
    if (period !== currentPeriod) {
      items.push({ type: 'period', key: period, title: period });
      currentPeriod = period;
    }
    const updateTime = formatUpdateTime(updatedAt, now);
    items.push({ type: 'conversation', key: conversation.id, conversation, updateTime });
  }
  return items;
}
