import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getRenderWindow, isSameRenderWindow, type RenderWindow } from './renderWindow';
import type { CameraController } from './useCamera';

/** Follows the camera on the UI thread, and re-renders the caller only when the window changes. */
export function useRenderWindow({ camera, initialCamera, scene }: CameraController): RenderWindow {
  const [initialWindow] = useState(() => getRenderWindow(initialCamera, scene));
  const [renderWindow, setRenderWindow] = useState(initialWindow);

  useAnimatedReaction(
    () => getRenderWindow(camera.get(), scene),
    (current, previous) => {
      if (!isSameRenderWindow(current, previous ?? initialWindow)) {
        scheduleOnRN(setRenderWindow, current);
      }
    },
  );

  return renderWindow;
}
