export interface Point {
  x: number;
  y: number;
}
export interface Size {
  width: number;
  height: number;
}
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Three columns fit a phone of 390 points. */
export const NODE_SIZE: Size = { width: 114, height: 62 };
export const COLUMN_WIDTH = NODE_SIZE.width + 12;
export const ROW_HEIGHT = NODE_SIZE.height + 32;

/** A node's position is its centre. */
export function getNodeBounds({ x, y }: Point): Bounds {
  const { width, height } = NODE_SIZE;
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function expandBounds({ left, top, right, bottom }: Bounds, { x, y }: Point): Bounds {
  'worklet';
  return { left: left - x, top: top - y, right: right + x, bottom: bottom + y };
}

export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

export function intersectBounds(first: Bounds, second: Bounds): Bounds {
  'worklet';
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

export function hasOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function containsPoint(bounds: Bounds, { x, y }: Point): boolean {
  return hasOverlap(bounds, { left: x, top: y, right: x, bottom: y });
}

export function getCenter({ width, height }: Size): Point {
  return { x: width / 2, y: height / 2 };
}
