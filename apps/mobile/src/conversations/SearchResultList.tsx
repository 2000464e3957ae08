import { Banner, Button, SectionHeader, SkeletonRows, spacing } from '@branchlight/design';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorText } from '../api/errorText';
import { MessageResultRow } from '../search/MessageResultRow';
import { formatResultTime } from './conversationDates';
import { ConversationRow } from './ConversationRow';
import { buildSearchListItems, type SearchListItem } from './searchListItems';
import type { ConversationActionHandler } from './useConversationActions';
import type { ConversationSearch } from './useConversationSearch';
import { useForegroundTime } from './useForegroundTime';

interface SearchFooterProps {
  search: ConversationSearch;
}

interface SearchResultListProps extends SearchFooterProps {
  onAction: ConversationActionHandler;
}

export function SearchResultList({ search, onAction }: SearchResultListProps): ReactElement {
  const now = useForegroundTime();
  const listRef = useRef<FlashListRef<SearchListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.terms]);

  function renderItem({ item }: ListRenderItemInfo<SearchListItem>): ReactElement {
    switch (item.type) {
      case 'section':
        return <SectionHeader title={item.title} style={styles.section} />;
      case 'conversation':
        return (
          <ConversationRow
            conversation={item.conversation}
            updateTime={formatResultTime(new Date(item.conversation.updatedAt), now)}
            searchTerms={search.terms}
            onAction={onAction}
          />
        );
      case 'moreConversations':
        return (
          <Button label="Show more titles" variant="text" onPress={search.showMoreConversations} />
        );
      case 'message':
        return (
          <MessageResultRow
            result={item.result}
            creationTime={formatResultTime(new Date(item.result.createdAt), now)}
          />
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={buildSearchListItems(search)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // Otherwise titles that arrive after the messages would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={search.loadMoreMessages}
      ListFooterComponent={<SearchFooter search={search} />}
    />
  );
}

function SearchFooter({ search }: SearchFooterProps): ReactNode {
  if (search.isLoadingMoreMessages || (search.isLoading && search.messages.length === 0)) {
    return <SkeletonRows label="Searching messages" rowCount={3} hasTile={false} />;
  }
  if (search.error) {
    return (
      <Banner
        tone="danger"
        title="Some results are missing"
        message={getErrorText(search.error)}
        action={{ label: 'Retry', onPress: search.retrySearch }}
        style={styles.error}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
  error: { margin: spacing.lg },
});
