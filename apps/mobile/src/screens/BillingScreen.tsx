import {
  LargeTitleHeader,
  Screen,
  ScreenScrollView,
  SectionHeader,
  useTheme,
} from '@branchlight/design';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { invalidateBillingQueries } from '../billing/billingQueries';
import { ProviderList } from '../billing/keys/ProviderList';
import { BuyCreditsSection } from '../billing/purchases/BuyCreditsSection';
import { BalanceCard } from '../billing/usage/BalanceCard';
import type { TabScreenProps } from '../navigation/routes';

export function BillingScreen({ navigation }: TabScreenProps<'Billing'>): ReactNode {
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const refresh = useMutation({ mutationFn: () => invalidateBillingQueries(queryClient) });
  useFocusEffect(useCallback(() => void invalidateBillingQueries(queryClient), [queryClient]));

  return (
    <Screen header={<LargeTitleHeader title="Billing & keys" />}>
      <ScreenScrollView
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={refresh.mutate}
            tintColor={colors.textSecondary}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surfaceRaised}
          />
        }
      >
        <BalanceCard onOpenHistory={() => navigation.navigate('CreditHistory')} />
        <BuyCreditsSection />
        <SectionHeader title="Providers" />
        <ProviderList />
      </ScreenScrollView>
    </Screen>
  );
}
