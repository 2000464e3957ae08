import type { ModelInfo, ProviderInfo, ProviderKey } from '../src/api/schema';
import type { StorePurchase } from '../src/native/billing';
import { createTestApp } from './createTestApp';

export const STORE_PURCHASE: StorePurchase = { id: '1', packId: 'small', receipt: 'signed-1' };

export function createModelInfo(overrides: Partial<ModelInfo> = {}): ModelInfo {
  return {
    id: 'gpt',
    provider: 'openai',
    providerLabel: 'OpenAI',
    label: 'GPT',
    description: 'Balanced',
    capabilities: ['chat'],
    creditPer1kIn: 1,
    creditPer1kOut: 5,
    creditPerImage: 0,
    contextWindowTokens: 100_000,
    maxOutputTokens: 8000,
    paymentMode: 'credits',
    typicalCreditCost: 5,
    keptCount: 0,
    comparedCount: 0,
    ...overrides,
  };
}

/** Returns OpenAI, with a stored key if `keyOverrides` is given. */
export function createProviderInfo(keyOverrides?: Partial<ProviderKey>): ProviderInfo {
  const key = {
    id: 'key',
    provider: 'openai',
    last4: '7f3a',
    status: 'valid',
    useKey: true,
  } as const;
  return {
    id: 'openai',
    label: 'OpenAI',
    keyUrl: 'https://example.com/keys',
    acceptsCredits: true,
    key: keyOverrides ? { ...key, ...keyOverrides } : null,
  };
}

/** An app whose store sells one pack. Tests change `server` to change what the API returns. */
export async function createBillingApp() {
  const app = await createTestApp();
  const server = { creditBalance: 0, providers: [createProviderInfo()] };
  app.apiMock
    .onGet('/me')
    .reply(() => [200, { id: 'user-1', creditBalance: server.creditBalance }]);
  app.apiMock.onGet('/providers').reply(() => [200, { items: server.providers }]);
  app.apiMock.onGet('/credits/packs').reply(200, { items: [{ id: 'small', creditAmount: 2500 }] });
  app.apiMock.onGet('/credits/usage').reply(200, { items: [] });
  app.services.billing.listPacks.mockResolvedValue([
    { id: 'small', displayPrice: '€4,99', price: 4.99 },
  ]);
  app.services.billing.buy.mockResolvedValue({ status: 'purchased', purchase: STORE_PURCHASE });
  return { ...app, server };
}
