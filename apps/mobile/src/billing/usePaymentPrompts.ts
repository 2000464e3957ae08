import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { hasErrorCode } from '../api/apiError';
import { showErrorToast } from '../api/showErrorToast';
import { defineAccountStore, useAccountStoreApi } from '../offline/accountStores';
import { invalidateBillingQueries } from './billingQueries';

type PaymentPrompt =
  { kind: 'purchase' } | { kind: 'providers' } | { kind: 'keyEntry'; providerId: string };

interface PaymentPrompts {
  showPurchasePrompt: () => void;
  showProviders: () => void;
  showKeyEntry: (providerId: string) => void;
  /** The `onError` of a paid request: opens the sheet that resolves `error`, or shows a toast. */
  showRequestError: (error: unknown) => void;
  closePrompt: () => void;
}

export const paymentPromptStore = defineAccountStore<{ prompt: PaymentPrompt | null }>({
  initialState: { prompt: null },
});

/** Opens the sheets of `BillingHost` over the current screen, which keeps its draft. */
export function usePaymentPrompts(): PaymentPrompts {
  const store = useAccountStoreApi(paymentPromptStore);
  const queryClient = useQueryClient();

  return useMemo(() => {
    const prompts: PaymentPrompts = {
      showPurchasePrompt: () => {
        // Another device may have spent the balance that the prompt is about to show.
        void invalidateBillingQueries(queryClient);
        store.setState({ prompt: { kind: 'purchase' } });
      },
      showProviders: () => store.setState({ prompt: { kind: 'providers' } }),
      showKeyEntry: (providerId) => store.setState({ prompt: { kind: 'keyEntry', providerId } }),
      closePrompt: () => store.setState({ prompt: null }),
      showRequestError: (error) => {
        if (hasErrorCode(error, 'insufficient_credits')) {
          prompts.showPurchasePrompt();
        } else if (hasErrorCode(error, 'invalid_key') || hasErrorCode(error, 'key_required')) {
          prompts.showProviders();
        } else {
          showErrorToast(error);
        }
      },
    };
    return prompts;
  }, [store, queryClient]);
}
