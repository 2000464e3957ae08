import { showToast } from '@branchlight/design';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useApiClient } from '../../api/apiClient';
import { useNativeServices } from '../../native/NativeServicesProvider';
import { defineAccountStore, useAccountStoreApi } from '../../offline/accountStores';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { invalidateBillingQueries } from '../billingQueries';
import { formatCredits } from '../formatCredits';
import {
  buyPack,
  submitUnfinishedPurchases,
  type PurchaseOutcome,
  type UncreditedStatus,
} from './purchaseFlow';

/** Why the latest purchase added no credits, for `PurchaseNotice`. */
export const purchaseNoticeStore = defineAccountStore<{ status: UncreditedStatus | null }>({
  initialState: { status: null },
});

// Runs purchases and restores in turn. Closing the store's payment screen brings the app to the
// foreground, which would otherwise submit the same receipt twice at once.
const PURCHASE_SCOPE = { id: 'purchases' };

/** Takes a pack id. */
export function useBuyPack(): UseMutationResult<PurchaseOutcome, Error, string> {
  const apiClient = useApiClient();
  const { billing } = useNativeServices();
  return useMutation({
    scope: PURCHASE_SCOPE,
    mutationFn: (packId) => buyPack(apiClient, billing, packId),
    onSuccess: useReportOutcome(),
  });
}

export function useRestorePurchases(): UseMutationResult<PurchaseOutcome[], Error, void> {
  const apiClient = useApiClient();
  const { billing } = useNativeServices();
  const reportOutcome = useReportOutcome();
  return useMutation({
    scope: PURCHASE_SCOPE,
    mutationFn: () => submitUnfinishedPurchases(apiClient, billing),
    onSuccess: (outcomes) => outcomes.forEach(reportOutcome),
    // No default toast: this also runs unprompted, on phones that have no store account.
    onError: () => undefined,
  });
}

/** Submits unfinished purchases at launch, on reconnecting, in the foreground and when paid. */
export function usePurchaseResubmission(): void {
  const { billing } = useNativeServices();
  const { mutate: restorePurchases } = useRestorePurchases();
  const isOnline = useConnectionStatus() === 'online';

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    restorePurchases();
    const unsubscribeFromStore = billing.subscribe(() => restorePurchases());
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        restorePurchases();
      }
    });
    return () => {
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [billing, isOnline, restorePurchases]);
}

function useReportOutcome(): (outcome: PurchaseOutcome) => void {
  const { haptics } = useNativeServices();
  const queryClient = useQueryClient();
  const noticeStore = useAccountStoreApi(purchaseNoticeStore);

  return (outcome) => {
    if (outcome.status === 'cancelled') {
      showToast({ type: 'info', title: 'Purchase cancelled', message: 'You were not charged.' });
      return;
    }
    if (outcome.status !== 'credited') {
      noticeStore.setState({ status: outcome.status });
      return;
    }
    noticeStore.setState({ status: null });
    void invalidateBillingQueries(queryClient);
    if (outcome.creditsAdded > 0) {
      haptics.playEffect('success');
      showToast({ type: 'success', title: `${formatCredits(outcome.creditsAdded)} added` });
    }
  };
}
