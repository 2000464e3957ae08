import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 500;

// The first variant is the configured one. The tablet is last, because its height resets scrolling.
const VARIANTS = [
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844 },
  { name: 'light', colorScheme: 'light', width: 390, height: 844 },
  { name: 'small', colorScheme: 'dark', width: 320, height: 568 },
  { name: 'tablet', colorScheme: 'light', width: 820, height: 1180 },
] as const;

type Variant = (typeof VARIANTS)[number];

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

async function applyVariant(page: Page, { colorScheme, width, height }: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/**
 * Saves the current state as `screenshots/<variant>/<name>.png` for each theme and size, and
 * checks its labels and contrast in both themes. `setUpState` runs in each variant, for a state
 * that a change of size resets.
 */
export async function captureScreen(
  page: Page,
  name: string,
  setUpState?: () => Promise<void>,
): Promise<void> {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    if (setUpState) {
      await setUpState();
      await page.waitForTimeout(LAYOUT_DELAY_MS);
    }
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`) });
    if (variant.name === variant.colorScheme) {
      expect.soft(await findAccessibilityViolations(page), `${name}, ${variant.name}`).toEqual([]);
    }
  }
  await applyVariant(page, VARIANTS[0]);
}
