import { timings } from '@branchlight/design';
import {
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, Easing, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { convertToGraphPoint, createCameraAnimation, panCamera, zoomCamera } from './camera';
import type { Point } from './geometry';
import type { CameraController } from './useCamera';

/** Each point is in graph coordinates. */
interface PressHandlers {
  onPressIn: (point: Point) => void;
  onPressOut: () => void;
  onPress: (point: Point) => void;
  onLongPress: (point: Point) => void;
}

const MOMENTUM_TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };
/** A cubic ease-out starts at three times its mean speed, so this continues the release velocity. */
const MOMENTUM_SECONDS = MOMENTUM_TIMING.duration / 1000 / 3;

const TAP_SLOP = 12;
const DOUBLE_TAP_DELAY_MS = 220;
/** A double tap doubles the zoom below this value, and returns to 1 above it. */
const DOUBLE_TAP_ZOOM_LIMIT = 1.5;

/** Recognises every gesture of the graph. Camera movement stays on the UI thread. */
export function useGraphGesture(
  controller: CameraController,
  handlers: PressHandlers,
): ComposedGesture {
  const { camera, scene, ensureNodeVisible } = controller;
  const { onPressIn, onPressOut, onPress, onLongPress } = handlers;

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    onActivate: ({ x, y }) => {
      const { zoom } = camera.get();
      const factor = zoom < DOUBLE_TAP_ZOOM_LIMIT ? 2 : 1 / zoom;
      camera.set(
        createCameraAnimation(
          zoomCamera(camera.get(), factor, { x, y }, scene),
          timings.slow,
          ensureNodeVisible,
        ),
      );
    },
  });
  const tap = useTapGesture({
    maxDistance: TAP_SLOP,
    onActivate: (event) => scheduleOnRN(onPress, convertToGraphPoint(camera.get(), event)),
  });
  const longPress = useLongPressGesture({
    onBegin: (event) => scheduleOnRN(onPressIn, convertToGraphPoint(camera.get(), event)),
    onActivate: (event) => scheduleOnRN(onLongPress, convertToGraphPoint(camera.get(), event)),
    onFinalize: () => scheduleOnRN(onPressOut),
  });

  return useCompetingGestures(
    usePanAndPinch(controller),
    longPress,
    useExclusiveGestures(doubleTap, tap),
  );
}

function usePanAndPinch({ camera, scene, ensureNodeVisible }: CameraController): ComposedGesture {
  const momentumSeconds = useReducedMotion() ? 0 : MOMENTUM_SECONDS;

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => cancelAnimation(camera),
    onUpdate: ({ changeX, changeY }) => {
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, scene));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      const offset = { x: velocityX * momentumSeconds, y: velocityY * momentumSeconds };
      camera.set(
        createCameraAnimation(
          panCamera(camera.get(), offset, scene),
          MOMENTUM_TIMING,
          ensureNodeVisible,
        ),
      );
    },
    onFinalize: ({ canceled }) => {
      if (canceled) {
        scheduleOnRN(ensureNodeVisible);
      }
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      camera.set(zoomCamera(camera.get(), scaleChange, { x: focalX, y: focalY }, scene));
    },
  });

  return useSimultaneousGestures(pan, pinch);
}
