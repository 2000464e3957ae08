import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WindowFocusContext } from '../forms/WindowFocusContext';
import { createThemedStyles } from '../theme/createThemedStyles';
import { timings } from '../theme/motion';
import { useIsFirstInOverlayQueue } from './overlayQueue';
import { ToastHost } from './ToastHost';

export interface OverlayModalProps {
  isOpen: boolean;
  /** The accessible name. */
  label: string;
  /** Animated by the overlay between 0 (hidden) and 1 (shown), for the caller's transition. */
  progress: SharedValue<number>;
  onClose: () => void;
  children: ReactElement;
}

/** The native modal, with its scrim. It keeps `children` above the keyboard. */
export function OverlayModal({
  isOpen,
  label,
  progress,
  onClose,
  children,
}: OverlayModalProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const isPresented = useIsFirstInOverlayQueue();
  const [hasWindowFocus, setHasWindowFocus] = useState(false);
  const scrimOpacity = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    progress.set(
      isOpen && isPresented ? withTiming(1, timings.normal) : withTiming(0, timings.fast),
    );
  }, [isOpen, isPresented, progress]);

  // Android focuses the window shortly after `onShow`, and `Modal` has no event for that.
  function handleShow(): void {
    setTimeout(() => setHasWindowFocus(true), timings.normal.duration);
  }

  // A press that is meant to hide the keyboard must not discard the typed text.
  function handleScrimPress(): void {
    if (KeyboardController.isVisible()) {
      Keyboard.dismiss();
    } else {
      onClose();
    }
  }

  return (
    <Modal
      aria-label={label}
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onShow={handleShow}
      onRequestClose={() => onClose()}
    >
      {/* An Android modal is a separate native root, which needs its own gesture root. */}
      <GestureHandlerRootView style={[styles.fill, !isOpen && styles.inert]}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.fill}
        >
          <Animated.View style={[styles.scrim, scrimOpacity]}>
            <Pressable
              testID="scrim"
              accessible={false}
              tabIndex={-1}
              onPress={handleScrimPress}
              style={styles.scrimTarget}
            />
          </Animated.View>
          <WindowFocusContext value={isOpen && hasWindowFocus}>{children}</WindowFocusContext>
        </KeyboardAvoidingView>
        {isOpen && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  scrimTarget: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
}));
