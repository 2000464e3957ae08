import { SectionHeader, SkeletonRows, spacing, useTheme } from '@branchlight/design';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import type { Conversation } from '../api/schema';
import { showErrorToast } from '../api/showErrorToast';
import { groupConversationsByDay, type ConversationListItem } from './conversationListItems';
import { ConversationRow } from './ConversationRow';
import type { ConversationActionHandler } from './useConversationActions';
import type { ConversationListQuery } from './useConversationList';
import { useForegroundTime } from './useForegroundTime';

interface ConversationListProps {
  conversations: Conversation[];
  listQuery: ConversationListQuery;
  onAction: ConversationActionHandler;
}

export function ConversationList({
  conversations,
  listQuery,
  onAction,
}: ConversationListProps): ReactElement {
  const { colors } = useTheme();
  const now = useForegroundTime();
  const items = useMemo(() => groupConversationsByDay(conversations, now), [conversations, now]);
  const [isPulled, setIsPulled] = useState(false);

  function refreshList(): void {
    setIsPulled(true);
    listQuery
      .refetch({ throwOnError: true })
      .catch(showErrorToast)
      .finally(() => setIsPulled(false));
  }

  async function loadNextPage(): Promise<void> {
    // A query runs one fetch at a time. Cancelling a refetch would leave the loaded pages stale.
    if (listQuery.isRefetching) {
      await listQuery.refetch({ cancelRefetch: false });
    }
    if (listQuery.hasNextPage) {
      await listQuery.fetchNextPage({ cancelRefetch: false, throwOnError: true });
    }
  }

  function renderItem({ item }: ListRenderItemInfo<ConversationListItem>): ReactElement {
    if (item.type === 'period') {
      return <SectionHeader title={item.title} style={styles.period} />;
    }
    return (
      <ConversationRow
        conversation={item.conversation}
        updateTime={item.updateTime}
        onAction={onAction}
      />
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // Otherwise a conversation that moves to the top would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={() => void loadNextPage().catch(showErrorToast)}
      ListFooterComponent={
        listQuery.isFetchingNextPage ? (
          <SkeletonRows label="Loading more chats" rowCount={2} hasTile />
        ) : null
      }
      refreshControl={
        <RefreshControl
          refreshing={isPulled && listQuery.isFetching}
          onRefresh={refreshList}
          tintColor={colors.textSecondary}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  period: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});
