import { v4 as createUuid } from 'uuid';

import type { Billing, StorePurchase } from '../src/native/billing';

const SMALLEST_PACK_DOLLARS = 5;

/**
 * A store that approves every purchase at once, unless `outcome` is `cancelled`, `pending`,
 * `refused` or `unavailable`.
 */
export function createFakeBilling({ outcome }: { outcome?: string | null } = {}): Billing {
  const unfinishedPurchases = new Map<string, StorePurchase>();
  return {
    store: 'apple',

    listPacks(packIds) {
      if (outcome === 'unavailable') {
        return Promise.reject(new Error('The fake store is unavailable.'));
      }
      return Promise.resolve(
        packIds.map((id, index) => {
          const price = SMALLEST_PACK_DOLLARS * 2 ** index - 0.01;
          return { id, price, displayPrice: `$${price.toFixed(2)}` };
        }),
      );
    },

    buy(packId) {
      if (outcome === 'refused') {
        return Promise.reject(new Error('The fake store refused the payment.'));
      }
      if (outcome === 'cancelled' || outcome === 'pending') {
        return Promise.resolve({ status: outcome });
      }
      const id = createUuid();
      const purchase = { id, packId, receipt: `dev-receipt-${id}` };
      unfinishedPurchases.set(id, purchase);
      return Promise.resolve({ status: 'purchased', purchase });
    },

    restore: () => Promise.resolve([...unfinishedPurchases.values()]),

    finish(purchase) {
      unfinishedPurchases.delete(purchase.id);
      return Promise.resolve();
    },

    subscribe: () => () => undefined,
  };
}
