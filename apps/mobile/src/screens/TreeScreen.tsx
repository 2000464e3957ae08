import {
  EmptyState,
  formatCount,
  IconButton,
  Screen,
  ScreenScrollView,
  StackHeader,
} from '@branchlight/design';
import { useCallback, useState, type ReactElement } from 'react';

import type { Message } from '../api/schema';
import type { ConversationTree } from '../messages/conversationTree';
import { ConversationUnavailable } from '../messages/ConversationUnavailable';
import { useConversationTree } from '../messages/useConversationTree';
import { useSwitchBranch } from '../messages/useSwitchBranch';
import type { StackScreenProps } from '../navigation/routes';
import { useConnectionStatus } from '../offline/useConnectionStatus';
import { TreeExplorer } from '../tree/TreeExplorer';
import { TreeSkeleton } from '../tree/TreeSkeleton';

export function TreeScreen({ navigation, route }: StackScreenProps<'Tree'>): ReactElement {
  const { conversationId } = route.params;
  const { tree, status, error, refetch } = useConversationTree(conversationId);
  const switchBranch = useSwitchBranch(conversationId);
  const isOnline = useConnectionStatus() === 'online';
  const [isOutline, setIsOutline] = useState(false);

  const openMessage = useCallback(
    (message: Message) => {
      switchBranch(message.id);
      navigation.popTo('Conversation', { conversationId, focusMessageId: message.id });
    },
    [conversationId, navigation, switchBranch],
  );

  function renderContent(): ReactElement {
    if (status === 'loading' || (tree?.isComplete === false && isOnline && !error)) {
      return <TreeSkeleton />;
    }
    if (status !== 'ready') {
      return <ConversationUnavailable status={status} error={error} onRetry={refetch} />;
    }
    if (!tree.isComplete) {
      const unavailableStatus = isOnline ? 'failed' : 'notDownloaded';
      return <ConversationUnavailable status={unavailableStatus} error={error} onRetry={refetch} />;
    }
    if (tree.messages.length === 0) {
      return (
        <ScreenScrollView>
          <EmptyState
            icon="source-branch"
            title="No messages yet"
            message="Every message and branch of this chat will appear here."
            action={{ label: 'Write a message', onPress: () => navigation.goBack() }}
          />
        </ScreenScrollView>
      );
    }
    return <TreeExplorer tree={tree} isOutline={isOutline} onOpenMessage={openMessage} />;
  }

  return (
    <Screen
      isFullWidth={!isOutline}
      header={
        <StackHeader
          title="Tree"
          subtitle={tree?.isComplete ? formatTreeSize(tree) : undefined}
          onBack={() => navigation.goBack()}
          actions={
            tree?.isComplete &&
            tree.messages.length > 0 && (
              <IconButton
                icon={isOutline ? 'sitemap-outline' : 'format-list-bulleted'}
                label={isOutline ? 'Show as graph' : 'Show as outline'}
                onPress={() => setIsOutline(!isOutline)}
              />
            )
          }
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

function formatTreeSize({ branches, messages }: ConversationTree): string {
  return `${formatCount(branches.length, 'branch', 'branches')} · ${formatCount(messages.length, 'message')}`;
}
