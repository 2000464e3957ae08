import {
  Banner,
  EmptyState,
  ErrorState,
  ScreenScrollView,
  SkeletonRows,
  spacing,
} from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorText } from '../api/errorText';
import { ConversationDialogs } from './ConversationDialogs';
import { SearchResultList } from './SearchResultList';
import { useConversationActions } from './useConversationActions';
import { useConversationSearch, type ConversationSearch } from './useConversationSearch';

interface SearchResultsProps {
  query: string;
  onClear: () => void;
}

interface NoResultsProps {
  search: ConversationSearch;
  onClear: () => void;
}

export function SearchResults({ query, onClear }: SearchResultsProps): ReactElement {
  const search = useConversationSearch(query);
  const actions = useConversationActions();
  const hasResults = search.conversations.length > 0 || search.messages.length > 0;

  return (
    <>
      {!search.isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message="Searching saved chat titles only. Messages need a connection."
          style={styles.offlineNotice}
        />
      )}
      {hasResults ? (
        <SearchResultList search={search} onAction={actions.startAction} />
      ) : (
        <NoResults search={search} onClear={onClear} />
      )}
      <ConversationDialogs {...actions} />
    </>
  );
}

function NoResults({ search, onClear }: NoResultsProps): ReactElement {
  if (search.isLoading) {
    return <SkeletonRows label="Searching" rowCount={5} hasTile={false} />;
  }
  return (
    <ScreenScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.aboveKeyboard}>
      {search.error ? (
        <ErrorState
          title="Couldn’t search your chats"
          message={getErrorText(search.error)}
          onRetry={search.retrySearch}
        />
      ) : (
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={search.isOnline ? 'No results' : 'No matching titles'}
          message="Check the spelling, or try fewer words."
          action={{ label: 'Show all chats', onPress: onClear }}
        />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  offlineNotice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  // The keyboard is usually open, and would cover content that is centred on the screen.
  aboveKeyboard: { flexGrow: 0 },
});
