import { Sheet } from '@branchlight/design';
import type { ReactNode } from 'react';

import { useAccountStore } from '../offline/accountStores';
import { KeyEntrySheet } from './keys/KeyEntrySheet';
import { ProviderList } from './keys/ProviderList';
import { PurchasePrompt } from './purchases/PurchasePrompt';
import { usePurchaseResubmission } from './purchases/usePurchases';
import { paymentPromptStore, usePaymentPrompts } from './usePaymentPrompts';

/** Mounted once for the signed-in account. Shows the payment sheets and resubmits purchases. */
export function BillingHost(): ReactNode {
  const prompt = useAccountStore(paymentPromptStore, (state) => state.prompt);
  const { closePrompt, showProviders } = usePaymentPrompts();
  usePurchaseResubmission();

  return (
    <>
      <Sheet isOpen={prompt?.kind === 'purchase'} title="Not enough credits" onClose={closePrompt}>
        <PurchasePrompt onCredited={closePrompt} onAddKey={showProviders} />
      </Sheet>
      <Sheet
        isOpen={prompt?.kind === 'providers'}
        title="Provider keys"
        subtitle="Choose how you pay for each provider’s models"
        onClose={closePrompt}
      >
        <ProviderList />
      </Sheet>
      <KeyEntrySheet
        providerId={prompt?.kind === 'keyEntry' ? prompt.providerId : null}
        onClose={closePrompt}
      />
    </>
  );
}
