import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { createThemedStyles } from '../theme/createThemedStyles';
import { timings } from '../theme/motion';
import { radius, spacing } from '../theme/tokens';
import { MAX_TITLE_FONT_SCALE } from '../theme/typography';

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Removes the body's padding and gaps, for `ListRow`s, which have their own. */
  isEdgeToEdge?: boolean;
  /** Stays visible below the scrolling body. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

type SheetPanelProps = SheetContentProps & {
  progress: SharedValue<number>;
};

const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

export function SheetPanel({
  title,
  subtitle,
  isEdgeToEdge = false,
  footer,
  onClose,
  progress,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const dragDistance = useSharedValue(0);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => {
      dragDistance.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
      // `onClose` may keep the sheet open, for example to confirm discarding text.
      dragDistance.set(withTiming(0, timings.slow));
    },
  });
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragDistance.get() }],
  }));

  return (
    <View style={[styles.frame, { paddingTop: insets.top + spacing.xl }]}>
      <Animated.View
        onAccessibilityEscape={onClose}
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }, position]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text role="heading" variant="sectionTitle" numberOfLines={2}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text
                    variant="caption"
                    color="textSecondary"
                    numberOfLines={2}
                    maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                  >
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton
                icon="close"
                label="Close"
                variant="raised"
                iconSize={18}
                onPress={() => onClose()}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={!isEdgeToEdge && styles.paddedBody}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
  paddedBody: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
