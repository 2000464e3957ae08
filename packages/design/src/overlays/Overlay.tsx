import { useContext, useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createThemedStyles } from '../theme/createThemedStyles';
import { timings } from '../theme/motion';
import { createOverlayQueue, PresenterContext, useIsFirstInOverlayQueue } from './overlayQueue';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  isOpen: boolean;
  /** The accessible name. */
  label: string;
  /** Animated by the overlay between 0 (hidden) and 1 (shown), for the caller's transition. */
  progress: SharedValue<number>;
  onClose: () => void;
  /** Called once the native modal is gone, when iOS can present a picker or a share sheet. */
  onClosed?: () => void;
  children: ReactElement;
}

/** The modal layer under sheets and dialogs. It stays mounted until its exit transition ends. */
export function Overlay({ onClosed, children, ...modalProps }: OverlayProps): ReactElement | null {
  const isOpen = useContext(PresenterContext).isOpen && modalProps.isOpen;
  const [queue] = useState(createOverlayQueue);
  const presenter = useMemo(() => ({ queue, isOpen }), [queue, isOpen]);

  // Callers clear their selection on close, so the exit transition shows the last open content.
  const [mountedContent, setMountedContent] = useState<ReactElement | null>(null);
  if (isOpen && mountedContent !== children) {
    setMountedContent(children);
  }

  // On iOS, dismissing a modal that presents another dismisses only the inner one.
  const hasNestedOverlay = useStore(queue, ({ overlayIds }) => overlayIds.length > 0);
  const isClosing = mountedContent !== null && !isOpen && !hasNestedOverlay;
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => setMountedContent(null), timings.fast.duration);
    return () => {
      clearTimeout(timer);
      // The commit that unmounts the modal reaches the UI thread before the next frame.
      requestAnimationFrame(() => notifyClosed());
    };
  }, [isClosing]);

  if (mountedContent === null) {
    return null;
  }
  return (
    <OverlayModal {...modalProps} isOpen={isOpen}>
      <PresenterContext value={presenter}>{mountedContent}</PresenterContext>
    </OverlayModal>
  );
}

function OverlayModal({ isOpen, label, progress, onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const isPresented = useIsFirstInOverlayQueue();
  const scrimOpacity = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    progress.set(
      isOpen && isPresented ? withTiming(1, timings.normal) : withTiming(0, timings.fast),
    );
  }, [isOpen, isPresented, progress]);

  return (
    <Modal
      aria-label={label}
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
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
              accessible={false}
              tabIndex={-1}
              onPress={() => onClose()}
              style={styles.scrimTarget}
            />
          </Animated.View>
          {children}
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
