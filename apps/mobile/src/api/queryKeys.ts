/** Keys of the queries that more than one feature invalidates. */
export const queryKeys = {
  currentUser: ['currentUser'],
  /** The prefix of `allConversations` and `conversationSearch`. */
  conversationList: ['conversationList'],
  allConversations: ['conversationList', 'all'],
  conversationSearch: ['conversationList', 'search'],
  conversation: (conversationId: string) => ['conversation', conversationId] as const,
  conversationCleanup: ['conversationCleanup'],
  differenceReport: (compareGroupId: string) => ['differenceReport', compareGroupId] as const,
  memories: ['memories'],
  personas: ['personas'],
} as const;
