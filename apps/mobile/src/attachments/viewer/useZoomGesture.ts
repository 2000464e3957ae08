import { timings } from '@branchlight/design';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';

import {
  constrainTransform,
  scaleTransform,
  type ImageLayout,
  type ImageTransform,
} from './imageTransform';

const DOUBLE_TAP_SCALE = 2.5;
const TAP_SLOP = 24;

/** Updates `transform` on the UI thread for a pinch, a pan or a double tap. */
export function useZoomGesture(
  transform: SharedValue<ImageTransform>,
  layout: ImageLayout,
): ComposedGesture {
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const scale = transform.get().scale * scaleChange;
      transform.set(scaleTransform(transform.get(), scale, { x: focalX, y: focalY }, layout));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(constrainTransform({ x: x + changeX, y: y + changeY, scale }, layout));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_SLOP,
    onActivate: ({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const target = scaleTransform(transform.get(), scale, { x, y }, layout);
      transform.set(withTiming(target, timings.slow));
    },
  });

  return useSimultaneousGestures(pinch, pan, doubleTap);
}
