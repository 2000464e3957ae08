import { expect, type Page } from '@playwright/test';

async function readDeviceStorage(page: Page): Promise<string> {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const stores = origins
    .flatMap((origin) => origin.indexedDB ?? [])
    .flatMap((database) => database.stores);
  return stores.flatMap((store) => store.records.map((record) => record.value)).join('\n');
}

/** Waits until the app's persistent storage contains `text`, or no longer does. */
export async function waitUntilStored(
  page: Page,
  text: string | RegExp,
  { isStored = true } = {},
): Promise<void> {
  const storedText = expect.poll(() => readDeviceStorage(page));
  await (isStored ? storedText : storedText.not).toMatch(text);
}

/** Restarts the app with its session but without its persistent storage. */
export async function restartWithEmptyStorage(page: Page): Promise<void> {
  await page.addInitScript(() => indexedDB.deleteDatabase('keyval-store'));
  await page.reload();
}
