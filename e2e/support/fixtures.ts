import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';

import { API_PORT } from './ports';

interface Account {
  userName: string;
  /** A client signed in to this account, for arranging data and acting as a second device. */
  apiClient: AxiosInstance;
}

interface Fixtures {
  apiPort: number;
  /** Whether the account starts with one purchased pack. */
  hasCredits: boolean;
  /** Whether the account has already agreed to share prompts with the providers. */
  hasConsent: boolean;
  /** A new account for each test. */
  account: Account;
  /** Returns the preview's URL for this account. `query` selects fake device outcomes. */
  getAppUrl: (query?: Record<string, string>) => string;
  /** Opens the preview, signs in and waits for Chats. */
  openApp: (query?: Record<string, string>) => Promise<void>;
  consoleErrors: string[];
}

// Chromium itself logs this for each refused or failed request, which many tests cause on purpose.
const NETWORK_LOG_PREFIX = 'Failed to load resource';

async function purchaseFirstPack(apiClient: AxiosInstance): Promise<void> {
  const { data: packs } = await apiClient.get<{ items: { id: string }[] }>('/credits/packs');
  const packId = packs.items[0]?.id;
  await apiClient.post('/credits/verify', { store: 'apple', packId, receipt: randomUUID() });
}

export const test = baseTest.extend<Fixtures>({
  apiPort: [API_PORT, { option: true }],
  hasCredits: [true, { option: true }],
  hasConsent: [true, { option: true }],

  page: async ({ page }, use) => {
    await use(page);
    // A background refetch can be inside a route handler when the test ends.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  account: async ({ apiPort, hasCredits, hasConsent }, use) => {
    const userName = `tester-${randomUUID().slice(0, 8)}`;
    const apiClient = axios.create({
      baseURL: `http://127.0.0.1:${apiPort}`,
      // A reused connection can be closed by the server's idle timeout just as a request starts.
      headers: { Connection: 'close' },
      proxy: false,
    });
    const { data } = await apiClient.post<{ sessionToken: string }>('/auth/signin', {
      provider: 'apple',
      idToken: `user:${userName}`,
    });
    apiClient.defaults.headers.common.Authorization = `Bearer ${data.sessionToken}`;
    if (hasCredits) {
      await purchaseFirstPack(apiClient);
    }
    if (hasConsent) {
      await apiClient.post('/me/consent');
    }
    await use({ userName, apiClient });
  },

  getAppUrl: async ({ apiPort, account }, use) => {
    const accountQuery = { apiPort: String(apiPort), user: account.userName };
    await use((query) => `/?${new URLSearchParams({ ...accountQuery, ...query })}`);
  },

  openApp: async ({ page, getAppUrl }, use) => {
    await use(async (query) => {
      await page.goto(getAppUrl(query));
      await page.getByRole('button', { name: 'Continue with Apple' }).click();
      await expect(page.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();
    });
  },

  consoleErrors: [
    async ({ context }, use) => {
      const consoleErrors: string[] = [];
      context.on('weberror', (webError) => consoleErrors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !message.text().startsWith(NETWORK_LOG_PREFIX)) {
          consoleErrors.push(message.text());
        }
      });
      await use(consoleErrors);
      expect(consoleErrors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
