import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

interface LongPressAreaProps {
  onLongPress: () => void;
  children: ReactNode;
}

/** A `Pressable` here would stop the code blocks and tables inside it from scrolling on iOS. */
export function LongPressArea({ onLongPress, children }: LongPressAreaProps): ReactElement {
  // A new configuration is sent to the native handler, which a recycled row need not repeat.
  const onActivate = useLatestCallback(onLongPress);
  const gesture = useLongPressGesture(
    useMemo(() => ({ disableReanimated: true, onActivate }), [onActivate]),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="message-text" collapsable={false}>
        {children}
      </View>
    </GestureDetector>
  );
}
