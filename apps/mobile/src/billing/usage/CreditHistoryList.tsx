import {
  Button,
  EmptyState,
  ScreenScrollView,
  SectionHeader,
  SkeletonRows,
  spacing,
  Text,
} from '@branchlight/design';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApiClient } from '../../api/apiClient';
import { listCreditHistory } from '../../api/creditsApi';
import { useStackNavigation } from '../../navigation/routes';
import { QueryFallback } from '../../offline/QueryFallback';
import { billingQueryKeys } from '../billingQueries';
import { CreditHistoryRow } from './CreditHistoryRow';
import { insertDayHeadings, type HistoryListItem } from './insertDayHeadings';

export function CreditHistoryList(): ReactNode {
  const history = useCreditHistory();
  const { bottom } = useSafeAreaInsets();

  function loadNextPage(): void {
    if (history.hasNextPage && !history.isFetching && !history.isFetchNextPageError) {
      void history.fetchNextPage();
    }
  }

  if (!history.data?.length) {
    return <HistoryPlaceholder history={history} />;
  }
  return (
    <FlashList
      data={history.data}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader title={item} style={styles.heading} />
        ) : (
          <CreditHistoryRow entry={item} />
        )
      }
      onEndReached={loadNextPage}
      ListFooterComponent={<HistoryFooter history={history} />}
      contentContainerStyle={{ paddingBottom: bottom }}
    />
  );
}

type HistoryQuery = UseInfiniteQueryResult<HistoryListItem[]>;

function useCreditHistory(): HistoryQuery {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: billingQueryKeys.history,
    queryFn: ({ pageParam }) => listCreditHistory(apiClient, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => insertDayHeadings(pages.flatMap((page) => page.items)),
    meta: { isPersisted: true },
  });
}

function HistoryPlaceholder({ history }: { history: HistoryQuery }): ReactNode {
  const navigation = useStackNavigation();

  if (history.isFetching) {
    return <SkeletonRows label="Loading history" rowCount={8} />;
  }
  if (!history.data) {
    return <QueryFallback query={history} errorTitle="Couldn’t load your history" />;
  }
  return (
    <ScreenScrollView>
      <EmptyState
        icon="receipt-text-outline"
        title="No activity yet"
        message="Purchases, and replies that you pay for with credits, appear here."
        action={{ label: 'Buy credits', onPress: () => navigation.goBack() }}
      />
    </ScreenScrollView>
  );
}

function HistoryFooter({ history }: { history: HistoryQuery }): ReactNode {
  if (history.isFetchingNextPage) {
    return <SkeletonRows label="Loading older history" rowCount={2} />;
  }
  if (history.hasNextPage) {
    return (
      <Button label="Load older" variant="text" onPress={() => void history.fetchNextPage()} />
    );
  }
  return (
    <Text variant="caption" color="textTertiary" align="center" style={styles.note}>
      Failed replies are refunded in full. They aren’t listed, and nor are replies paid with your
      own key.
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md, paddingHorizontal: spacing.lg },
  note: { padding: spacing.xl },
});
