import type { ApiClient } from './apiClient';
import type {
  CreditHistoryPage,
  CreditPack,
  CreditPackPage,
  DailyUsage,
  DailyUsagePage,
  PurchaseRequest,
  PurchaseResult,
} from './schema';

export async function listCreditPacks(apiClient: ApiClient): Promise<CreditPack[]> {
  const response = await apiClient.get<CreditPackPage>('/credits/packs');
  return response.data.items;
}

export async function verifyPurchase(
  apiClient: ApiClient,
  request: PurchaseRequest,
): Promise<PurchaseResult> {
  const response = await apiClient.post<PurchaseResult>('/credits/verify', request);
  return response.data;
}

export async function listCreditHistory(
  apiClient: ApiClient,
  cursor: string | null,
): Promise<CreditHistoryPage> {
  const response = await apiClient.get<CreditHistoryPage>('/credits/history', {
    params: { cursor },
  });
  return response.data;
}

/** Days are those of the device's time zone, oldest first, ending today. */
export async function listDailyUsage(apiClient: ApiClient): Promise<DailyUsage[]> {
  const params = { utcOffsetMinutes: -new Date().getTimezoneOffset() };
  const response = await apiClient.get<DailyUsagePage>('/credits/usage', { params });
  return response.data.items;
}
