import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getRenderWindow, isSameRenderWindow, type RenderWindow } from './renderWindow';
import type { CameraController } from './useCamera';

/** Follows the camera on the UI thread, and re-renders the caller only when the window changes. */
export function useRenderWindow({ camera, initialCamera, scene }: CameraController): RenderWindow {
  const [renderWindow, setRenderWindow] = useState(() => getRenderWindow(initialCamera, scene));

  useAnimatedReaction(
    () => getRenderWindow(camera.get(), scene),
    (current, previous) => {
      if (previous === null || !isSameRenderWindow(current, previous)) {
        scheduleOnRN(setRenderWindow, current);
      }
    },
  );

  return renderWindow;
}
