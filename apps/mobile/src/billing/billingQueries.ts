import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '../api/queryKeys';

const BILLING_KEY = 'billing';

/** Keys of the queries whose data depends on the balance, the ledger or the user's keys. */
export const billingQueryKeys = {
  dailyUsage: [BILLING_KEY, 'dailyUsage'],
  history: [BILLING_KEY, 'history'],
  providers: [BILLING_KEY, 'providers'],
  models: [BILLING_KEY, 'models'],
  estimates: [BILLING_KEY, 'estimates'],
} as const;

/** Call after a purchase, a change to a key, a settled reply or Keep. */
export async function invalidateBillingQueries(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.currentUser }),
    queryClient.invalidateQueries({ queryKey: [BILLING_KEY] }),
  ]);
}
