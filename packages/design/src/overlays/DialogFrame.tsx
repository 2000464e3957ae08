import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import { mountOnFirstOpen } from './mountOnFirstOpen';
import { Overlay } from './Overlay';

export interface DialogFrameProps {
  isOpen: boolean;
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The caller closes the dialog, at once or when its request ends. */
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
}

export const DialogFrame = mountOnFirstOpen(function DialogFrame({
  isOpen,
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  onConfirm,
  onClose,
  children,
}: DialogFrameProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const transition = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.95, 1]) }],
  }));

  return (
    <Overlay isOpen={isOpen} label={title} progress={progress} onClose={onClose}>
      <View style={[styles.frame, { marginTop: top, marginBottom: bottom }]}>
        <Animated.View onAccessibilityEscape={onClose} style={[styles.dialog, transition]}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="sectionTitle">
              {title}
            </Text>
            {children}
            <View style={styles.buttons}>
              <Button
                label={cancelLabel}
                variant="secondary"
                onPress={() => onClose()}
                style={styles.button}
              />
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                isLoading={isLoading}
                onPress={() => onConfirm()}
                style={styles.button}
              />
            </View>
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 350,
    borderRadius: radius.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.lg },
}));
