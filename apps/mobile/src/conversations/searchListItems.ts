import type { Conversation, SearchResult } from '../api/schema';
import type { ConversationSearch } from './useConversationSearch';

export type SearchListItem =
  | { type: 'section'; key: string; title: string }
  | { type: 'conversation'; key: string; conversation: Conversation }
  | { type: 'moreConversations'; key: string }
  | { type: 'message'; key: string; result: SearchResult };

/** Lists the title matches before the message matches, each under its heading. */
export function buildSearchListItems(search: ConversationSearch): SearchListItem[] {
  const items: SearchListItem[] = [];
  if (search.conversations.length > 0) {
    items.push({ type: 'section', key: 'titles', title: 'Titles' });
    for (const conversation of search.conversations) {
      items.push({ type: 'conversation', key: conversation.id, conversation });
    }
    if (search.hasMoreConversations) {
      items.push({ type: 'moreConversations', key: 'moreConversations' });
    }
  }
  if (search.messages.length > 0) {
    items.push({ type: 'section', key: 'messages', title: 'Messages' });
    for (const result of search.messages) {
      items.push({ type: 'message', key: result.messageId, result });
    }
  }
  return items;
}
