import { getVisibleBounds, type Camera, type Scene } from './camera';
import { expandBounds, intersectBounds, type Bounds } from './geometry';

/** The part of the graph that is drawn. */
export interface RenderWindow extends Bounds {
  /** The zoom at which it is rasterised. */
  scale: number;
  /** A further horizontal scale, which is above 1 only in the overview of a deep tree. */
  stretch: number;
}

export type DetailLevel = 'labels' | 'cards' | 'lines';

/** In points on screen: the window's margin around the viewport, and the step in which it moves. */
const OVERSCAN = 128;
/** In points on screen: how far strokes and highlights reach past the tree's bounds. */
const BLEED = 12;

/** Rounds `zoom` to a power of √2, so that a pinch redraws the graph only a few times. */
function getRasterScale(zoom: number): number {
  'worklet';
  return 2 ** (Math.round(2 * Math.log2(zoom)) / 2);
}

/** Rounds the ratio of the two zooms to a power of ∜2, at which strokes still look even. */
function getRasterStretch({ zoom, horizontalZoom }: Camera): number {
  'worklet';
  return 2 ** (Math.round(4 * Math.log2(horizontalZoom / zoom)) / 4);
}

export function getRenderWindow(camera: Camera, scene: Scene): RenderWindow {
  'worklet';
  const scale = getRasterScale(camera.zoom);
  const stretch = getRasterStretch(camera);
  const step = OVERSCAN / scale;
  const visibleBounds = getVisibleBounds(camera, scene.viewport);
  const { left, top, right, bottom } = expandBounds(visibleBounds, { x: step, y: step });
  const snappedBounds = {
    left: Math.floor(left / step) * step,
    top: Math.floor(top / step) * step,
    right: Math.ceil(right / step) * step,
    bottom: Math.ceil(bottom / step) * step,
  };
  const drawnBounds = expandBounds(scene.bounds, { x: BLEED / scale / stretch, y: BLEED / scale });
  return { ...intersectBounds(snappedBounds, drawnBounds), scale, stretch };
}

export function isSameRenderWindow(first: RenderWindow, second: RenderWindow): boolean {
  'worklet';
  return (
    first.left === second.left &&
    first.top === second.top &&
    first.right === second.right &&
    first.bottom === second.bottom &&
    first.scale === second.scale &&
    first.stretch === second.stretch
  );
}

export function getDetailLevel(zoom: number): DetailLevel {
  const scale = getRasterScale(zoom);
  if (scale > 0.5) {
    return 'labels';
  }
  return scale > 0.1 ? 'cards' : 'lines';
}
