import { EmptyState, ScreenScrollView, SkeletonRows } from '@branchlight/design';
import type { ReactElement } from 'react';

import { DeferredWhileCovered } from '../navigation/DeferredWhileCovered';
import { QueryFallback } from '../offline/QueryFallback';
import { ConversationDialogs } from './ConversationDialogs';
import { ConversationList } from './ConversationList';
import { useConversationActions } from './useConversationActions';
import { useConversationList } from './useConversationList';

interface RecentConversationsProps {
  onStartConversation: () => void;
}

export function RecentConversations({
  onStartConversation,
}: RecentConversationsProps): ReactElement {
  const listQuery = useConversationList();
  const actions = useConversationActions();
  const conversations = listQuery.data;

  if (listQuery.isLoading) {
    return <SkeletonRows label="Loading chats" rowCount={6} hasTile />;
  }
  if (!conversations) {
    return <QueryFallback query={listQuery} errorTitle="Couldn’t load your chats" />;
  }
  return (
    <DeferredWhileCovered>
      {conversations.length > 0 ? (
        <ConversationList
          conversations={conversations}
          listQuery={listQuery}
          onAction={actions.startAction}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="source-branch"
            title="No chats yet"
            message="Ask a question, try other directions, and keep the best answer."
            action={{ label: 'Start a chat', icon: 'plus', onPress: onStartConversation }}
          />
        </ScreenScrollView>
      )}
      <ConversationDialogs {...actions} />
    </DeferredWhileCovered>
  );
}
