import { expect, type Locator } from '@playwright/test';

/** Holds `target` until its menu opens, and returns the menu. */
export async function openLongPressMenu(target: Locator): Promise<Locator> {
  const page = target.page();
  const menu = page.getByRole('dialog');
  await expect(menu).toBeHidden();
  await target.hover();
  await page.mouse.down();
  await expect(menu).toBeVisible();
  await page.mouse.up();
  return menu;
}
