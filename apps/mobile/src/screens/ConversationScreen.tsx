import { Screen, StackHeader, type SheetAction } from '@branchlight/design';
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import type { Conversation } from '../api/schema';
import { ConversationSkeleton } from '../chat/ConversationSkeleton';
import { ConversationView } from '../chat/ConversationView';
import { ConversationHeader } from '../chat/header/ConversationHeader';
import { ConversationDialogs } from '../conversations/ConversationDialogs';
import { useConversationActions } from '../conversations/useConversationActions';
import { useConversationList } from '../conversations/useConversationList';
import { ConversationUnavailable } from '../messages/ConversationUnavailable';
import { useConversationTree } from '../messages/useConversationTree';
import { DeferredWhileCovered } from '../navigation/DeferredWhileCovered';
import { useStackNavigation, type StackScreenProps } from '../navigation/routes';

export function ConversationScreen({
  navigation,
  route,
}: StackScreenProps<'Conversation'>): ReactElement {
  const { conversationId, focusMessageId } = route.params;
  const { tree, status, error, refetch } = useConversationTree(conversationId);
  const actions = useConversationActions();
  const { startAction } = actions;
  const [overflowActions, setOverflowActions] = useState<SheetAction[]>([]);
  const openMenu = useCallback(
    (conversation: Conversation, headerActions: SheetAction[]) => {
      setOverflowActions(headerActions);
      startAction('showMenu', conversation);
    },
    [startAction],
  );

  const isDeletedFromMenu = status === 'deleted' && actions.conversation !== null;
  useEffect(() => {
    if (isDeletedFromMenu) {
      navigation.goBack();
    }
  }, [isDeletedFromMenu, navigation]);

  if (status !== 'ready') {
    return (
      <Screen header={<ListedTitleHeader conversationId={conversationId} />}>
        {status === 'loading' ? (
          <ConversationSkeleton />
        ) : (
          <ConversationUnavailable status={status} error={error} onRetry={refetch} />
        )}
      </Screen>
    );
  }
  return (
    <DeferredWhileCovered>
      <Screen
        header={
          <ConversationHeader conversationId={conversationId} tree={tree} onOpenMenu={openMenu} />
        }
      >
        <ConversationView
          key={conversationId}
          conversationId={conversationId}
          tree={tree}
          focusMessageId={focusMessageId}
        />
        <ConversationDialogs {...actions} overflowActions={overflowActions} />
      </Screen>
    </DeferredWhileCovered>
  );
}

/** Shows the title from the cached Chats list while the conversation itself is unavailable. */
function ListedTitleHeader({ conversationId }: { conversationId: string }): ReactElement {
  const navigation = useStackNavigation();
  const { data: conversations } = useConversationList('', false);
  const title = conversations?.find(({ id }) => id === conversationId)?.title ?? 'Chat';
  return <StackHeader title={title} onBack={() => navigation.goBack()} />;
}
