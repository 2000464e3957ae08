import { radius } from '@branchlight/design';

import { getNodeBounds, NODE_SIZE, ROW_HEIGHT, type Point } from './geometry';
import type { GraphNode } from './treeLayout';

/** Returns the SVG path of a node's rounded rectangle. */
export function buildCardPath(node: Point): string {
  const { left, top, right, bottom } = getNodeBounds(node);
  const inset = radius.control;
  const arc = `A${inset} ${inset} 0 0 1`;
  return (
    `M${left + inset} ${top}H${right - inset}${arc} ${right} ${top + inset}` +
    `V${bottom - inset}${arc} ${right - inset} ${bottom}` +
    `H${left + inset}${arc} ${left} ${bottom - inset}` +
    `V${top + inset}${arc} ${left + inset} ${top}Z`
  );
}

/** Returns the SVG path from the parent's centre to `node`'s. It curves between the two rows. */
export function buildEdgePath({ x, y, parentX }: GraphNode): string {
  if (parentX === null) {
    return '';
  }
  const parentY = y - ROW_HEIGHT;
  if (parentX === x) {
    return `M${x} ${parentY}V${y}`;
  }
  const startY = parentY + NODE_SIZE.height / 2;
  const endY = y - NODE_SIZE.height / 2;
  return `M${parentX} ${parentY}V${startY}C${parentX} ${endY} ${x} ${startY} ${x} ${endY}V${y}`;
}
