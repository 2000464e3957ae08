import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

interface StoreProduct {
  id: string;
  displayPrice: string;
  price: number;
}

export interface StoreTransaction {
  /** StoreKit's transaction id, or Google Play's purchase token. */
  id: string;
  productId: string;
  /** StoreKit's signed transaction (JWS), or Google Play's purchase token. */
  receipt: string;
}

interface PurchaseResult {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present when `status` is `purchased`. */
  transaction?: StoreTransaction;
}

/** Consumable purchases through StoreKit 2 and Google Play Billing. Codegen requires this name. */
interface Spec extends TurboModule {
  listProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchaseProduct(productId: string, accountId: string): Promise<PurchaseResult>;
  listUnfinishedTransactions(): Promise<StoreTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Starts `onTransactionUpdate`. Later calls have no effect. */
  observeTransactions(): void;
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<void>;
}

export const NativeStoreBilling = TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
