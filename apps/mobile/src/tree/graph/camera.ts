// A worklet captures its dependencies when it is defined, so each one is above its callers.
import { clamp, withTiming, type WithTimingConfig } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Bounds, Point, Size } from './geometry';

/** Maps the graph to the viewport: `viewportPoint = graphPoint * (horizontalZoom, zoom) + (x, y)`. */
export type Camera = Record<'x' | 'y' | 'zoom' | 'horizontalZoom', number>;

export interface Scene {
  viewport: Size;
  bounds: Bounds;
}

const MAX_ZOOM = 2;
/** A small tree can be zoomed out this far. A large one can be zoomed out until it fits. */
const MIN_ZOOM = 0.4;
/** Columns stop converging at this zoom, so that the branches of a deep tree stay apart. */
const MIN_HORIZONTAL_ZOOM = 0.1;
/** A small tree is enlarged this far to fill the viewport. */
const MAX_FIT_ZOOM = 1.4;

/** The bottom margin keeps the last row clear of the zoom controls. */
const FRAME_MARGINS = { side: 12, top: 20, bottom: 112 };

export function convertToGraphPoint(camera: Camera, viewportPoint: Point): Point {
  'worklet';
  return {
    x: (viewportPoint.x - camera.x) / camera.horizontalZoom,
    y: (viewportPoint.y - camera.y) / camera.zoom,
  };
}

export function getVisibleBounds(camera: Camera, viewport: Size): Bounds {
  'worklet';
  const start = convertToGraphPoint(camera, { x: 0, y: 0 });
  const end = convertToGraphPoint(camera, { x: viewport.width, y: viewport.height });
  return { left: start.x, top: start.y, right: end.x, bottom: end.y };
}

function getWidthFitZoom({ viewport, bounds }: Scene): number {
  'worklet';
  return (viewport.width - 2 * FRAME_MARGINS.side) / (bounds.right - bounds.left);
}

function getHorizontalZoom(zoom: number, scene: Scene): number {
  'worklet';
  return Math.max(zoom, Math.min(getWidthFitZoom(scene), MIN_HORIZONTAL_ZOOM));
}

/** Returns the zoom at which the whole tree fills the viewport. */
export function getFitZoom(scene: Scene): number {
  'worklet';
  const { viewport, bounds } = scene;
  const { top, bottom } = FRAME_MARGINS;
  const frameHeight = Math.max(viewport.height - top - bottom, viewport.height / 2);
  return Math.min(getWidthFitZoom(scene), frameHeight / (bounds.bottom - bounds.top), MAX_FIT_ZOOM);
}

/** Returns a zoom of at least `minZoom` that shows every branch, or else `defaultZoom`. */
export function getReadableZoom(defaultZoom: number, minZoom: number, scene: Scene): number {
  const zoom = clamp(defaultZoom, getFitZoom(scene), getWidthFitZoom(scene));
  return zoom >= minZoom ? zoom : defaultZoom;
}

/** Moves `camera` by `offset`, as far as the tree still reaches a margin inside the viewport. */
export function panCamera(camera: Camera, offset: Point, { viewport, bounds }: Scene): Camera {
  'worklet';
  const { zoom, horizontalZoom } = camera;
  const visibleWidth = Math.min((bounds.right - bounds.left) * horizontalZoom, viewport.width / 3);
  const visibleHeight = Math.min((bounds.bottom - bounds.top) * zoom, viewport.height / 3);
  return {
    x: clamp(
      camera.x + offset.x,
      visibleWidth - bounds.right * horizontalZoom,
      viewport.width - visibleWidth - bounds.left * horizontalZoom,
    ),
    y: clamp(
      camera.y + offset.y,
      visibleHeight - bounds.bottom * zoom,
      viewport.height - visibleHeight - bounds.top * zoom,
    ),
    zoom,
    horizontalZoom,
  };
}

/** Scales `camera` by `factor`, keeping the graph point under `focalPoint` where it is. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalPoint: Point,
  scene: Scene,
): Camera {
  'worklet';
  const zoom = clamp(camera.zoom * factor, Math.min(getFitZoom(scene), MIN_ZOOM), MAX_ZOOM);
  const horizontalZoom = getHorizontalZoom(zoom, scene);
  const anchor = convertToGraphPoint(camera, focalPoint);
  const origin = { x: -anchor.x * horizontalZoom, y: -anchor.y * zoom };
  return panCamera({ ...origin, zoom, horizontalZoom }, focalPoint, scene);
}

/** Returns a camera that centres `target` as far as it can without showing space past the tree. */
export function framePoint(target: Point, requestedZoom: number, scene: Scene): Camera {
  const { viewport, bounds } = scene;
  const zoom = Math.min(requestedZoom, MAX_ZOOM);
  const horizontalZoom = getHorizontalZoom(zoom, scene);
  const { side, top, bottom } = FRAME_MARGINS;
  const leftAlignedX = side - bounds.left * horizontalZoom;
  const rightAlignedX = viewport.width - side - bounds.right * horizontalZoom;
  const topAlignedY = top - bounds.top * zoom;
  const bottomAlignedY = viewport.height - bottom - bounds.bottom * zoom;
  return {
    x:
      leftAlignedX <= rightAlignedX
        ? (leftAlignedX + rightAlignedX) / 2
        : clamp(viewport.width / 2 - target.x * horizontalZoom, rightAlignedX, leftAlignedX),
    y:
      topAlignedY <= bottomAlignedY
        ? topAlignedY
        : clamp(viewport.height / 2 - target.y * zoom, bottomAlignedY, topAlignedY),
    zoom,
    horizontalZoom,
  };
}

/** Returns an animation to `target` that calls `onSettle` unless it is interrupted. */
export function createCameraAnimation(
  target: Camera,
  timing: WithTimingConfig,
  onSettle: () => void,
): Camera {
  'worklet';
  return withTiming(target, timing, (isFinished) => {
    if (isFinished) {
      scheduleOnRN(onSettle);
    }
  });
}
