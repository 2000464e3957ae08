import { EmptyState, ErrorState, ScreenScrollView, SkeletonRows } from '@branchlight/design';
import type { ReactElement } from 'react';

import { getErrorText } from '../api/errorText';
import { ConversationDialogs } from './ConversationDialogs';
import { ConversationList } from './ConversationList';
import { useConversationActions } from './useConversationActions';
import { useConversationList, type ConversationListQuery } from './useConversationList';

interface RecentConversationsProps {
  onStartConversation: () => void;
}

interface EmptyListStateProps extends RecentConversationsProps {
  listQuery: ConversationListQuery;
}

export function RecentConversations({
  onStartConversation,
}: RecentConversationsProps): ReactElement {
  const listQuery = useConversationList();
  const actions = useConversationActions();
  const conversations = listQuery.data ?? [];

  if (listQuery.isLoading) {
    return <SkeletonRows label="Loading chats" rowCount={6} hasTile />;
  }
  return (
    <>
      {conversations.length > 0 ? (
        <ConversationList
          conversations={conversations}
          listQuery={listQuery}
          onAction={actions.startAction}
        />
      ) : (
        <ScreenScrollView>
          <EmptyListState listQuery={listQuery} onStartConversation={onStartConversation} />
        </ScreenScrollView>
      )}
      <ConversationDialogs {...actions} />
    </>
  );
}

function EmptyListState({ listQuery, onStartConversation }: EmptyListStateProps): ReactElement {
  if (listQuery.data) {
    return (
      <EmptyState
        icon="source-branch"
        title="No chats yet"
        message="Ask a question, try other directions, and keep the best answer."
        action={{ label: 'Start a chat', icon: 'plus', onPress: onStartConversation }}
      />
    );
  }
  if (listQuery.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="Chats not downloaded"
        message="They will appear as soon as you’re connected."
      />
    );
  }
  return (
    <ErrorState
      title="Couldn’t load your chats"
      message={getErrorText(listQuery.error)}
      onRetry={() => void listQuery.refetch()}
    />
  );
}
