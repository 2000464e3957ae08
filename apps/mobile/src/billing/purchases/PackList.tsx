import { Banner, radius, Skeleton, spacing } from '@branchlight/design';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useApiClient } from '../../api/apiClient';
import { listCreditPacks } from '../../api/creditsApi';
import { useNativeServices } from '../../native/NativeServicesProvider';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { PackCard } from './PackCard';
import { createPackOffers, type PackOffer } from './packOffers';
import { useBuyPack } from './usePurchases';

interface PackListProps {
  onCredited?: () => void;
}

const MIN_CARD_WIDTH = 88;

export function PackList({ onCredited }: PackListProps): ReactNode {
  const { data: offers = [], isFetching, refetch } = usePackOffers();
  const purchase = useBuyPack();
  const isOnline = useConnectionStatus() === 'online';
  const cardSize = { flexGrow: 1, flexBasis: MIN_CARD_WIDTH * useWindowDimensions().fontScale };

  function buyOffer(offer: PackOffer): void {
    purchase.mutate(offer.id, {
      onSuccess: ({ status }) => status === 'credited' && onCredited?.(),
    });
  }

  if (offers.length > 0) {
    return (
      <View style={styles.cards}>
        {offers.map((offer) => (
          <PackCard
            key={offer.id}
            offer={offer}
            isBuying={purchase.isPending && purchase.variables === offer.id}
            disabled={purchase.isPending || !isOnline}
            onPress={() => buyOffer(offer)}
            style={cardSize}
          />
        ))}
      </View>
    );
  }
  if (isFetching) {
    return (
      <View accessible role="progressbar" aria-label="Loading credit packs" style={styles.cards}>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} height={106} borderRadius={radius.card} style={cardSize} />
        ))}
      </View>
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="store-off-outline"
      title="Credit packs aren’t available"
      message="Check your connection and your store account."
      action={isOnline ? { label: 'Retry', onPress: () => void refetch() } : undefined}
    />
  );
}

function usePackOffers(): UseQueryResult<PackOffer[]> {
  const apiClient = useApiClient();
  const { billing } = useNativeServices();
  return useQuery({
    queryKey: ['packOffers'],
    queryFn: async () => {
      const packs = await listCreditPacks(apiClient);
      const storePacks = packs.length > 0 ? await billing.listPacks(packs.map(({ id }) => id)) : [];
      return createPackOffers(packs, storePacks);
    },
    meta: { isPersisted: true },
  });
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
});
