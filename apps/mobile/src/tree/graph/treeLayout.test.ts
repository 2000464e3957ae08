import { createMessageChain, createPrompt, createTree } from '../../../test/conversationFixtures';
import { COLUMN_WIDTH, NODE_SIZE, ROW_HEIGHT } from './geometry';
import { findNearestNode, findNodeAt, getNodesInBounds, layOutTree } from './treeLayout';

function createFork(id, parentId) {
  return createPrompt(id, parentId, { branchId: id });
}

function layOutMessages(...messages) {
  return layOutTree(createTree(messages));
}

test('a branch stays vertical where another forks from it', () => {
  const layout = layOutMessages(...createMessageChain(4), createFork('fork', 'message-2'));

  const columns = layout.rows.map((row) => row.map((node) => node.x / COLUMN_WIDTH));

  expect(columns).toEqual([[0], [0], [0, 1], [0]]);
});

test('an edited first prompt is a second root without an edge', () => {
  const layout = layOutMessages(...createMessageChain(2), createFork('edit', null));

  expect(layout.rows[0].map((node) => node.parentX)).toEqual([null, null]);
});

test('nodes never overlap', () => {
  const forks = Array.from({ length: 40 }, (_, index) => [
    createFork(`fork-${index}`, `message-${((index * index) % 9) + 1}`),
    createPrompt(`next-${index}`, `fork-${index}`, { branchId: `fork-${index}` }),
  ]);
  const layout = layOutMessages(...createMessageChain(10), ...forks.flat());

  const distances = layout.rows.flatMap((row) =>
    row.slice(1).map((node, index) => node.x - row[index].x),
  );

  expect(Math.min(...distances)).toBeGreaterThan(NODE_SIZE.width);
});

test('a chain of 20,000 messages does not overflow the stack', () => {
  expect(layOutTree(createTree(createMessageChain(20_000))).rows).toHaveLength(20_000);
});

test('a node outside the bounds is included when its edge crosses them', () => {
  const forks = Array.from({ length: 21 }, (_, index) => createFork(`fork-${index}`, 'message-1'));
  const layout = layOutMessages(...createMessageChain(1), ...forks);

  const nodes = getNodesInBounds(layout, { left: 200, top: 0, right: 300, bottom: ROW_HEIGHT });

  expect(nodes).toContain(layout.nodesByMessageId.get('fork-20'));
  expect(nodes).not.toContain(layout.nodesByMessageId.get('fork-0'));
});

test('a point hits a node only inside its card', () => {
  const layout = layOutMessages(...createMessageChain(3));

  expect(findNodeAt(layout, { x: 20, y: ROW_HEIGHT + 10 }).message.id).toBe('message-2');
  expect(findNodeAt(layout, { x: 0, y: ROW_HEIGHT / 2 })).toBeUndefined();
});

test('the nearest node is found from far outside the tree', () => {
  const layout = layOutMessages(...createMessageChain(3));

  expect(findNearestNode(layout, { x: 500, y: 5000 }).message.id).toBe('message-3');
});
