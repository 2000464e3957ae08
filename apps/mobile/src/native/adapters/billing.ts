import { Platform } from 'react-native';

import type { Billing, StorePurchase } from '../billing';
import { NativeStoreBilling, type StoreTransaction } from '../specs/NativeStoreBilling';

export const storeBilling: Billing = {
  store: Platform.OS === 'ios' ? 'apple' : 'google',

  listPacks: (packIds) => NativeStoreBilling.listProducts(packIds),

  async buy(packId, accountId) {
    const { status, transaction } = await NativeStoreBilling.purchaseProduct(packId, accountId);
    if (transaction) {
      return { status: 'purchased', purchase: toStorePurchase(transaction) };
    }
    return { status: status === 'pending' ? 'pending' : 'cancelled' };
  },

  async restore() {
    const transactions = await NativeStoreBilling.listUnfinishedTransactions();
    return transactions.map(toStorePurchase);
  },

  finish: (purchase) => NativeStoreBilling.finishTransaction(purchase.id),

  subscribe(listener) {
    const subscription = NativeStoreBilling.onTransactionUpdate(listener);
    NativeStoreBilling.observeTransactions();
    return () => subscription.remove();
  },
};

function toStorePurchase({ id, productId, receipt }: StoreTransaction): StorePurchase {
  return { id, packId: productId, receipt };
}
