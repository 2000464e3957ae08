import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { GestureDetector, useNativeGesture } from 'react-native-gesture-handler';

const GESTURE_CONFIG = {
  disallowInterruption: true,
  shouldCancelWhenOutside: false,
  disableReanimated: true,
};

/**
 * A scroll view whose gesture an enclosing one cannot interrupt. Gesture Handler's `ScrollView` has
 * the same configuration, but sends it to its native handler again on every render.
 */
export function GestureScrollView(props: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  const gesture = useNativeGesture(GESTURE_CONFIG);
  return (
    <GestureDetector gesture={gesture} touchAction="auto">
      <ScrollView {...props} />
    </GestureDetector>
  );
}
