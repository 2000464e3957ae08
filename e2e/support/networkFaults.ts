import { setTimeout } from 'node:timers/promises';

import type { Page } from '@playwright/test';

/** Answers each request that matches `url` with a server error. */
export async function failRequests(page: Page, url: string | RegExp): Promise<void> {
  const json = { code: 'internal_error', message: 'Simulated failure' };
  await page.route(url, (route) => route.fulfill({ status: 500, json }));
}

/** Holds each request that matches `url` until the returned function is called. */
export async function holdRequests(page: Page, url: string | RegExp): Promise<() => void> {
  let releaseRequests: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(url, async (route) => {
    await release;
    await route.fallback();
  });
  return () => releaseRequests();
}

export async function delayRequests(
  page: Page,
  url: string | RegExp,
  delayMs: number,
): Promise<void> {
  await page.route(url, async (route) => {
    await setTimeout(delayMs);
    await route.fallback();
  });
}

/** Leaves each request that matches `url` pending. */
export async function stallRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, () => undefined);
}
