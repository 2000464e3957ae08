import type { SearchResult } from '../api/schema';
import type { PendingEdit } from '../offline/editQueue';

function applyEdit(results: SearchResult[], edit: PendingEdit): SearchResult[] {
  switch (edit.type) {
    case 'deleteConversation':
      return results.filter((result) => result.conversationId !== edit.conversationId);
    case 'deleteBranch':
      return results.filter((result) => result.branchId !== edit.branchId);
    case 'renameConversation':
      return results.map((result) =>
        result.conversationId === edit.conversationId
          ? { ...result, conversationTitle: edit.title }
          : result,
      );
    case 'renameBranch':
      return results.map((result) =>
        result.branchId === edit.branchId ? { ...result, branchName: edit.name } : result,
      );
    default:
      return results;
  }
}

export function applyResultEdits(results: SearchResult[], edits: PendingEdit[]): SearchResult[] {
  return edits.reduce(applyEdit, results);
}
