// A worklet captures its dependencies when it is defined, so each one is above its callers.
import { clamp } from 'react-native-reanimated';

import type { Size } from '../imageFrame';

/** `x` and `y` are the offset of the image's centre from the viewport's centre. */
export type ImageTransform = Record<'x' | 'y' | 'scale', number>;

export interface ImageLayout {
  viewport: Size;
  /** The image's size at scale 1. */
  image: Size;
}

const MAX_SCALE = 6;

/** Limits the offset so that the image leaves no gap at an edge that it can cover. */
export function constrainTransform(
  { x, y, scale }: ImageTransform,
  { viewport, image }: ImageLayout,
): ImageTransform {
  'worklet';
  const maxX = Math.max(image.width * scale - viewport.width, 0) / 2;
  const maxY = Math.max(image.height * scale - viewport.height, 0) / 2;
  return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
}

/** Changes the scale, keeping the image point under `focalPoint` (in viewport coordinates) fixed. */
export function scaleTransform(
  transform: ImageTransform,
  requestedScale: number,
  focalPoint: { x: number; y: number },
  layout: ImageLayout,
): ImageTransform {
  'worklet';
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const factor = scale / transform.scale;
  const focalX = focalPoint.x - layout.viewport.width / 2;
  const focalY = focalPoint.y - layout.viewport.height / 2;
  const x = focalX - (focalX - transform.x) * factor;
  const y = focalY - (focalY - transform.y) * factor;
  return constrainTransform({ x, y, scale }, layout);
}
