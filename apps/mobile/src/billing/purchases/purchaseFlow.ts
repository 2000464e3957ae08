import { getCurrentUser } from '../../api/accountApi';
import type { ApiClient } from '../../api/apiClient';
import { ApiError, type ApiErrorCode } from '../../api/apiError';
import { verifyPurchase } from '../../api/creditsApi';
import type { Billing, StorePurchase } from '../../native/billing';

export type UncreditedStatus =
  | 'pending'
  /** The store did not take the payment. */
  | 'declined'
  /** Paid, but the server has given no verdict yet. */
  | 'unconfirmed'
  /** The server did not accept the receipt. */
  | 'refused'
  | 'revoked'
  | 'otherAccount';

export type PurchaseOutcome =
  | { status: 'credited'; creditsAdded: number }
  | { status: 'cancelled' }
  | { status: UncreditedStatus };

const STATUS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, UncreditedStatus>> = {
  purchase_pending: 'pending',
  purchase_refused: 'refused',
  purchase_revoked: 'revoked',
  purchase_account_mismatch: 'otherAccount',
};

export async function buyPack(
  apiClient: ApiClient,
  billing: Billing,
  packId: string,
): Promise<PurchaseOutcome> {
  // Not read from the cache, so that no payment starts while the server is unreachable.
  const user = await getCurrentUser(apiClient);
  const result = await billing.buy(packId, user.id).catch(() => ({ status: 'declined' as const }));
  return result.status === 'purchased'
    ? submitPurchase(apiClient, billing, result.purchase)
    : result;
}

export async function submitUnfinishedPurchases(
  apiClient: ApiClient,
  billing: Billing,
): Promise<PurchaseOutcome[]> {
  const purchases = await billing.restore();
  return Promise.all(purchases.map((purchase) => submitPurchase(apiClient, billing, purchase)));
}

/** Leaves `purchase` unfinished for as long as the user is owed credits for it. */
async function submitPurchase(
  apiClient: ApiClient,
  billing: Billing,
  purchase: StorePurchase,
): Promise<PurchaseOutcome> {
  const request = { store: billing.store, packId: purchase.packId, receipt: purchase.receipt };
  const outcome = await verifyPurchase(apiClient, request).then(
    ({ creditsAdded }): PurchaseOutcome => ({ status: 'credited', creditsAdded }),
    getFailureOutcome,
  );
  if (outcome.status === 'credited' || outcome.status === 'revoked') {
    // After a failure here the purchase is submitted again, which adds no credits twice.
    await billing.finish(purchase).catch(() => undefined);
  }
  return outcome;
}

function getFailureOutcome(error: unknown): PurchaseOutcome {
  const status = error instanceof ApiError ? STATUS_BY_ERROR_CODE[error.code] : undefined;
  return { status: status ?? 'unconfirmed' };
}
