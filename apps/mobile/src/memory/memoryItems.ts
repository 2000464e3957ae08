import type { MemoryItem } from '../api/schema';
import type { PendingEdit } from '../offline/editQueue';

export const MAX_MEMORY_TEXT_LENGTH = 500;

/** The server sends this many of the newest items with a request. */
export const MAX_USED_MEMORY_COUNT = 20;

export const NO_SOURCE = { sourceConversationId: null, sourceConversationTitle: null };

/** Returns `items`, newest first, as they will be once the server has accepted `edit`. */
export function applyMemoryEdit(items: MemoryItem[], edit: PendingEdit): MemoryItem[] {
  switch (edit.type) {
    case 'createMemory': {
      const { type, memoryId: id, updatedAt: createdAt, ...fields } = edit;
      return items.some((item) => item.id === id)
        ? items
        : [{ id, createdAt, ...fields }, ...items];
    }
    case 'updateMemory':
      return items.map((item) => (item.id === edit.memoryId ? { ...item, text: edit.text } : item));
    case 'deleteMemories': {
      const deletedIds = new Set(edit.memoryIds);
      return items.filter((item) => !deletedIds.has(item.id));
    }
    case 'renameConversation':
      return updateSource(items, edit.conversationId, { sourceConversationTitle: edit.title });
    case 'deleteConversation':
      return updateSource(items, edit.conversationId, NO_SOURCE);
    default:
      return items;
  }
}

function updateSource(
  items: MemoryItem[],
  conversationId: string,
  changes: Partial<MemoryItem>,
): MemoryItem[] {
  return items.map((item) =>
    item.sourceConversationId === conversationId ? { ...item, ...changes } : item,
  );
}
