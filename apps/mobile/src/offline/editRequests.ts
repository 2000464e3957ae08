import type { InvalidateQueryFilters } from '@tanstack/react-query';

import { editCurrentUser } from '../api/accountApi';
import type { ApiClient } from '../api/apiClient';
import { ignoreNotFound } from '../api/apiError';
import { deleteBranch, editBranch } from '../api/branchApi';
import { deleteConversation, editConversation } from '../api/conversationApi';
import { createMemoryItem, deleteMemoryItems, updateMemoryItem } from '../api/memoriesApi';
import { queryKeys } from '../api/queryKeys';
import type { PendingEdit } from './editQueue';

/** Sends one edit. Deleting a record that is already gone counts as success. */
export function sendEdit(apiClient: ApiClient, edit: PendingEdit): Promise<unknown> {
  const { updatedAt } = edit;
  switch (edit.type) {
    case 'renameConversation':
      return editConversation(apiClient, edit.conversationId, { title: edit.title, updatedAt });
    case 'deleteConversation':
      return deleteConversation(apiClient, edit.conversationId).catch(ignoreNotFound);
    case 'renameBranch':
      return editBranch(apiClient, edit.branchId, { name: edit.name, updatedAt });
    case 'deleteBranch':
      return deleteBranch(apiClient, edit.branchId).catch(ignoreNotFound);
    case 'createMemory': {
      const { memoryId, text, sourceConversationId } = edit;
      return createMemoryItem(apiClient, { id: memoryId, text, sourceConversationId, updatedAt });
    }
    case 'updateMemory':
      return updateMemoryItem(apiClient, edit.memoryId, { text: edit.text, updatedAt });
    case 'deleteMemories':
      return deleteMemoryItems(apiClient, edit.memoryIds);
    case 'setMemoryEnabled':
      return editCurrentUser(apiClient, { memoryEnabled: edit.memoryEnabled, updatedAt });
  }
}

export function getAffectedQueries(edit: PendingEdit): InvalidateQueryFilters[] {
  if (!('conversationId' in edit)) {
    return [
      { queryKey: edit.type === 'setMemoryEnabled' ? queryKeys.currentUser : queryKeys.memories },
    ];
  }
  return [
    { queryKey: queryKeys.conversationList },
    // Memory items show the title of their source conversation.
    { queryKey: queryKeys.memories },
    edit.type === 'deleteConversation'
      ? { queryKey: queryKeys.conversationCleanup }
      : { queryKey: queryKeys.conversation(edit.conversationId), refetchType: 'all' },
  ];
}
