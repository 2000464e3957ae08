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
import { useIsTablet } from '../layout/useIsTablet';
import { createThemedStyles } from '../theme/createThemedStyles';
import { timings } from '../theme/motion';
import { radius, sizes, spacing } from '../theme/tokens';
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
const HEADER_TEXT_LIMITS = { numberOfLines: 2, maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE };

/** Slides up from the bottom edge of a phone, and is a centred card on a tablet. */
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
  const isTablet = useIsTablet();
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
  const position = useAnimatedStyle(() => {
    const slideDistance = isTablet ? spacing.xxxl : panelHeight.get();
    return {
      opacity: isTablet ? progress.get() : 1,
      transform: [{ translateY: (1 - progress.get()) * slideDistance + dragDistance.get() }],
    };
  });
  const edgeStyle = isTablet
    ? [styles.centeredPanel, { marginBottom: insets.bottom + spacing.xl }]
    : { paddingBottom: insets.bottom + spacing.sm };

  return (
    <View
      style={[
        styles.frame,
        isTablet && styles.centeredFrame,
        { paddingTop: insets.top + spacing.xl },
      ]}
    >
      <Animated.View
        onAccessibilityEscape={onClose}
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        style={[styles.panel, edgeStyle, position]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text role="heading" variant="sectionTitle" {...HEADER_TEXT_LIMITS}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" color="textSecondary" {...HEADER_TEXT_LIMITS}>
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
        {footer ? (
          <View style={[styles.footer, isEdgeToEdge && styles.listFooter]}>{footer}</View>
        ) : null}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centeredFrame: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  centeredPanel: {
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.lg,
    borderRadius: radius.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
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
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1 },
  paddedBody: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  listFooter: {
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
}));
