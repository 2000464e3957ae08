import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';

interface LongPressAreaProps {
  onLongPress: () => void;
  children: ReactNode;
}

/** A `Pressable` here would stop the code blocks and tables inside it from scrolling on iOS. */
export function LongPressArea({ onLongPress, children }: LongPressAreaProps): ReactElement {
  const gesture = useLongPressGesture(
    useMemo(() => ({ disableReanimated: true, onActivate: onLongPress }), [onLongPress]),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="message-text" collapsable={false}>
        {children}
      </View>
    </GestureDetector>
  );
}
