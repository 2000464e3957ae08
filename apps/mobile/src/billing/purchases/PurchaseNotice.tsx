import { Banner } from '@branchlight/design';
import type { ComponentProps, ReactNode } from 'react';

import { getErrorCodeText } from '../../api/errorText';
import { useAccountStore, useAccountStoreApi } from '../../offline/accountStores';
import type { UncreditedStatus } from './purchaseFlow';
import { purchaseNoticeStore } from './usePurchases';

const NOTICES: Record<UncreditedStatus, ComponentProps<typeof Banner>> = {
  pending: {
    tone: 'warning',
    icon: 'clock-outline',
    title: 'Payment pending',
    message: 'Your credits arrive once the payment is approved.',
  },
  declined: {
    tone: 'danger',
    icon: 'credit-card-off-outline',
    title: 'The payment didn’t go through',
    message: 'Check the payment method in your store account, then try again.',
  },
  unconfirmed: {
    tone: 'warning',
    icon: 'cloud-sync-outline',
    title: 'Your credits are on their way',
    message: 'We couldn’t confirm your payment yet. We’ll try again, or tap Restore.',
  },
  refused: {
    tone: 'danger',
    icon: 'alert-circle-outline',
    title: getErrorCodeText('purchase_refused'),
    message: 'If you were charged, send us feedback from Settings.',
  },
  revoked: {
    tone: 'neutral',
    icon: 'cash-refund',
    title: getErrorCodeText('purchase_revoked'),
    message: 'No credits were added.',
  },
  otherAccount: {
    tone: 'warning',
    icon: 'account-switch-outline',
    title: getErrorCodeText('purchase_account_mismatch'),
    message: 'Sign in with the account that bought it to get the credits.',
  },
};

export function PurchaseNotice(): ReactNode {
  const store = useAccountStoreApi(purchaseNoticeStore);
  const status = useAccountStore(purchaseNoticeStore, (state) => state.status);
  if (status === null) {
    return null;
  }
  return (
    <Banner
      {...NOTICES[status]}
      action={{ label: 'Dismiss', onPress: () => store.setState({ status: null }) }}
    />
  );
}
