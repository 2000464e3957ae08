/** Keys of the queries that more than one feature invalidates. */
export const queryKeys = {
  currentUser: ['currentUser'],
  conversationList: ['conversationList'],
  conversation: (conversationId: string) => ['conversation', conversationId] as const,
  memories: ['memories'],
  personas: ['personas'],
} as const;
