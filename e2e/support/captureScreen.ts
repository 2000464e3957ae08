import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 500;

// The last variant restores the configured theme and viewport.
const VARIANTS = [
  { name: 'light', colorScheme: 'light', width: 390, height: 844 },
  { name: 'tablet', colorScheme: 'light', width: 820, height: 1180 },
  { name: 'small', colorScheme: 'dark', width: 320, height: 568 },
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844 },
] as const;

// The rules that also apply on a phone: contrast, and a name for each control.
const ACCESSIBILITY_RULES = [
  'color-contrast',
  'button-name',
  'link-name',
  'label',
  'image-alt',
  'role-img-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
];

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/**
 * Saves the current state as `screenshots/<variant>/<name>.png` for each theme and size, and
 * checks its labels and contrast in both themes.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const { name: variantName, colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
    if (variantName === colorScheme) {
      expect.soft(await findAccessibilityViolations(page), `${name}, ${variantName}`).toEqual([]);
    }
  }
}
