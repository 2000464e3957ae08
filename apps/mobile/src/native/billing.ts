export interface StorePack {
  id: string;
  /** Localised by the store, with its currency. */
  displayPrice: string;
  /** In the storefront's currency; only for comparing packs with each other. */
  price: number;
}

/** A paid purchase. The store keeps returning it from `restore` until it is finished. */
export interface StorePurchase {
  id: string;
  packId: string;
  receipt: string;
}

type BuyResult =
  | { status: 'purchased'; purchase: StorePurchase }
  /** Waits for a parent's approval or a cash payment. */
  | { status: 'pending' }
  | { status: 'cancelled' };

export interface Billing {
  store: 'apple' | 'google';
  /** Omits any of `packIds` that the store does not sell. */
  listPacks(packIds: string[]): Promise<StorePack[]>;
  /** Binds the purchase to `accountId`, a UUID. Rejects when the store refuses the payment. */
  buy(packId: string, accountId: string): Promise<BuyResult>;
  /** Resolves to the paid purchases that are not finished. */
  restore(): Promise<StorePurchase[]>;
  /** Call only after the server has credited `purchase`: the store then forgets it. */
  finish(purchase: StorePurchase): Promise<void>;
  /** Calls `listener` when a purchase is paid outside `buy`. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
