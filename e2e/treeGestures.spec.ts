import { openChat } from './support/chatActions';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { seedAccount } from './support/seed';
import { dragGraph, getGraph, getNodeCenter, getNodes, openTree } from './support/treeActions';

test.use({ hasTouch: true });

async function getWidth(node) {
  return (await node.boundingBox()).width;
}

/** Spreads two fingers about `center`, from 80 to 200 points apart. */
async function spreadFingers(page, { x, y }) {
  const cdpSession = await page.context().newCDPSession(page);
  for (let offset = 40; offset <= 100; offset += 2) {
    await cdpSession.send('Input.dispatchTouchEvent', {
      type: offset === 40 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x, y: y - offset },
        { id: 1, x, y: y + offset },
      ],
    });
  }
}

test.beforeEach(async ({ page, account, openApp }) => {
  await seedAccount(account.apiClient, { chats: 1, messages: 200, branches: 1 });
  await openApp();
  await openChat(page, 'Generated chat');
  await openTree(page);
});

test('a pinch zooms about the fingers', async ({ page }) => {
  const node = getNodes(page).nth(-4);
  const [center, width] = [await getNodeCenter(node), await getWidth(node)];
  const element = await node.elementHandle();

  await spreadFingers(page, center);

  await expect.poll(() => getWidth(element)).toBeGreaterThan(1.5 * width);
  const { x, y } = await getNodeCenter(element);
  expect(Math.hypot(x - center.x, y - center.y)).toBeLessThan(10);
});

test('a double tap on a node zooms in without opening it', async ({ page }) => {
  const node = getNodes(page, 'Current message');
  const width = await getWidth(node);

  await node.dblclick();

  await expect.poll(() => getWidth(node)).toBeCloseTo(2 * width, 0);
});

test('the tree cannot be dragged off screen', async ({ page }) => {
  for (let index = 0; index < 3; index += 1) {
    await dragGraph(page, { x: 370, y: 750 }, { x: 20, y: 150 });
  }

  await expect(getNodes(page, 'Current message')).toBeInViewport();
});

test('"Show where I am" returns to the current message after a pan', async ({ page }) => {
  await dragGraph(page, { x: 195, y: 200 }, { x: 195, y: 700 });
  await expect(getNodes(page, 'Current message')).not.toBeInViewport();

  await pressButton(page, 'Show where I am');

  await expect(getNodes(page, 'Current message')).toBeInViewport();
});

test('a fitted large tree has no labels until a tap zooms in', async ({ page }) => {
  await pressButton(page, 'Fit the whole tree');
  await expect(getNodes(page)).toHaveCount(0);

  await getGraph(page).tap();

  await expect(getNodes(page)).not.toHaveCount(0);
});
