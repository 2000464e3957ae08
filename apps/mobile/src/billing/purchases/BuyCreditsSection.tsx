import { Button, SectionHeader, showToast, spacing } from '@branchlight/design';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorCodeText } from '../../api/errorText';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { invalidateBillingQueries } from '../billingQueries';
import { PackList } from './PackList';
import type { PurchaseOutcome } from './purchaseFlow';
import { PurchaseNotice } from './PurchaseNotice';
import { useRestorePurchases } from './usePurchases';

interface BuyCreditsSectionProps {
  onCredited?: () => void;
}

export function BuyCreditsSection({ onCredited }: BuyCreditsSectionProps): ReactNode {
  return (
    <>
      <View style={styles.section}>
        <SectionHeader title="Buy credits" action={<RestoreButton />} />
        <PackList onCredited={onCredited} />
      </View>
      <PurchaseNotice />
    </>
  );
}

function RestoreButton(): ReactNode {
  const queryClient = useQueryClient();
  const restoration = useRestorePurchases();
  const isOnline = useConnectionStatus() === 'online';

  function reportEmptyResult(outcomes: PurchaseOutcome[]): void {
    if (outcomes.length === 0) {
      void invalidateBillingQueries(queryClient);
      showToast({
        type: 'info',
        title: 'Nothing to restore',
        message: 'Every completed purchase is in your balance.',
      });
    }
  }

  return (
    <Button
      label="Restore"
      aria-label="Restore purchases"
      variant="text"
      isLoading={restoration.isPending}
      disabled={!isOnline}
      onPress={() =>
        restoration.mutate(undefined, {
          onSuccess: reportEmptyResult,
          onError: () => showToast({ type: 'error', title: getErrorCodeText('store_unavailable') }),
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
