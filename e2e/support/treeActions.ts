import { expect, type Locator, type Page } from '@playwright/test';

import { openLongPressMenu } from './longPress';
import { pressButton, pressDialogButton } from './navigation';

interface Point {
  x: number;
  y: number;
}

export function getGraph(page: Page): Locator {
  return page.getByLabel('Message graph');
}

/** Returns the drawn nodes. A node's name is "<author>: <text>, <state>, Branch <name>". */
export function getNodes(page: Page, name?: string | RegExp): Locator {
  return getGraph(page).getByRole('button', { name });
}

export async function getNodeCenter(node: Locator): Promise<Point> {
  const { x = NaN, y = NaN, width = 0, height = 0 } = (await node.boundingBox()) ?? {};
  return { x: x + width / 2, y: y + height / 2 };
}

export async function openTree(page: Page): Promise<void> {
  await pressButton(page, 'Tree');
  await expect(getNodes(page, 'Current message')).toBeInViewport();
}

/** Holds `node` until its branch's menu opens, and chooses an action. */
export async function selectBranchAction(
  page: Page,
  node: Locator,
  actionName: string,
): Promise<void> {
  await openLongPressMenu(node);
  await pressDialogButton(page, actionName);
}

export async function dragGraph(page: Page, start: Point, end: Point): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 20 });
  await page.mouse.up();
}
