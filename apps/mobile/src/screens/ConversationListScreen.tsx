import { IconButton, LargeTitleHeader, Screen, SearchInput, spacing } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_SEARCH_QUERY_LENGTH } from '../api/searchApi';
import { RecentConversations } from '../conversations/RecentConversations';
import { SearchResults } from '../conversations/SearchResults';
import { useStartConversation } from '../messages/newConversationStore';
import type { TabScreenProps } from '../navigation/routes';
import { useSearchQuery } from '../search/useSearchQuery';

export function ConversationListScreen({ navigation }: TabScreenProps<'Chats'>): ReactElement {
  const startConversation = useStartConversation();
  const [query, setQuery] = useSearchQuery();
  const trimmedQuery = query.trim();

  function openNewConversation(): void {
    navigation.navigate('Conversation', { conversationId: startConversation() });
  }

  const newButton = (
    <IconButton icon="plus" label="New chat" variant="primary" onPress={openNewConversation} />
  );
  return (
    <Screen header={<LargeTitleHeader title="Chats" actions={newButton} />}>
      <SearchInput
        placeholder="Search chats"
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        style={styles.searchInput}
      />
      {trimmedQuery === '' ? (
        <RecentConversations onStartConversation={openNewConversation} />
      ) : (
        <SearchResults query={trimmedQuery} onClear={() => setQuery('')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchInput: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
});
