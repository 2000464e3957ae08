import { hierarchy, tree, type HierarchyNode, type HierarchyPointNode } from 'd3-hierarchy';

import type { Message } from '../../api/schema';
import type { MessageIndex } from '../../messages/messageIndex';
import { getChildren } from '../../messages/treeTraversal';
import {
  COLUMN_WIDTH,
  containsPoint,
  getNodeBounds,
  hasOverlap,
  mergeBounds,
  ROW_HEIGHT,
  type Bounds,
  type Point,
} from './geometry';

export type GraphNode = Point & {
  message: Message;
  /** The x of the parent, which is one row above. Null for a first message. */
  parentX: number | null;
};

export interface TreeLayout {
  /** Indexed by depth. */
  rows: GraphNode[][];
  nodesByMessageId: ReadonlyMap<string | null, GraphNode>;
  bounds: Bounds;
}

/** A slot without a message is the root above the first messages, or a spacer. */
interface Slot {
  message?: Message;
  rowIndex: number;
}

const positionSlots = tree<Slot>()
  .nodeSize([COLUMN_WIDTH, ROW_HEIGHT])
  .separation(() => 1);

/** Lays out `index`, which has at least one message, in linear time and without recursion. */
export function layOutTree(index: MessageIndex): TreeLayout {
  const rows: GraphNode[][] = [];
  const nodesByMessageId = new Map<string, GraphNode>();
  positionSlots(buildHierarchy(index)).eachBefore(
    ({ data, x, parent }: HierarchyPointNode<Slot>) => {
      const { message, rowIndex } = data;
      if (message) {
        const parentX = parent?.data.message ? parent.x : null;
        const node = { message, x, y: rowIndex * ROW_HEIGHT, parentX };
        (rows[rowIndex] ??= []).push(node);
        nodesByMessageId.set(message.id, node);
      }
    },
  );
  return { rows, nodesByMessageId, bounds: rows.flat().map(getNodeBounds).reduce(mergeBounds) };
}

/** Links single nodes, because `hierarchy()` on a whole tree takes time quadratic in its depth. */
function buildHierarchy(index: MessageIndex): HierarchyNode<Slot> {
  const root = hierarchy<Slot>({ rowIndex: -1 });
  const stack = [root];
  for (let parent = stack.pop(); parent; parent = stack.pop()) {
    for (const message of arrangeChildren(index, parent.data.message)) {
      const child = hierarchy<Slot>({ message, rowIndex: parent.data.rowIndex + 1 });
      child.parent = parent;
      (parent.children ??= []).push(child);
      if (message) {
        stack.push(child);
      }
    }
  }
  return root;
}

/**
 * d3 centres a parent over its children. To keep a branch vertical, the child that continues it
 * goes in the middle, and a spacer (`undefined`) balances an odd number of forks.
 */
function arrangeChildren(index: MessageIndex, parent?: Message): readonly (Message | undefined)[] {
  const children = getChildren(index, parent?.id ?? null);
  const successor = children.find((child) => child.branchId === parent?.branchId);
  if (!successor || children.length === 1) {
    return children;
  }
  const forks = children.filter((child) => child !== successor);
  const sides = forks.length % 2 === 0 ? forks : [undefined, ...forks];
  const middleIndex = sides.length / 2;
  return [...sides.slice(0, middleIndex), successor, ...sides.slice(middleIndex)];
}

/** Returns the nodes whose card, or edge from the parent, can overlap `bounds`. */
export function getNodesInBounds(layout: TreeLayout, bounds: Bounds): GraphNode[] {
  const startIndex = Math.max(Math.floor(bounds.top / ROW_HEIGHT), 0);
  const endIndex = Math.max(Math.ceil(bounds.bottom / ROW_HEIGHT) + 1, 0);
  return layout.rows
    .slice(startIndex, endIndex)
    .flat()
    .filter((node) => {
      const parent = node.parentX === null ? node : { x: node.parentX, y: node.y - ROW_HEIGHT };
      return hasOverlap(bounds, mergeBounds(getNodeBounds(node), getNodeBounds(parent)));
    });
}

export function findNearestNode(layout: TreeLayout, point: Point): GraphNode {
  const getDistance = (node: Point): number => Math.hypot(node.x - point.x, node.y - point.y);
  return layout.rows
    .flat()
    .reduce((nearest, node) => (getDistance(node) < getDistance(nearest) ? node : nearest));
}

export function findNodeAt(layout: TreeLayout, point: Point): GraphNode | undefined {
  const row = layout.rows[Math.round(point.y / ROW_HEIGHT)];
  return row?.find((node) => containsPoint(getNodeBounds(node), point));
}
