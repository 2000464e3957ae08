import { createThemedStyles, radius, spacing, timings } from '@branchlight/design';
import { useEffect, useState, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const HIGHLIGHT_DURATION_MS = 2000;
const FADE_DELAY_MS = 1200;
const INITIAL_OPACITY = 0.6;

/** Returns `messageId` until its highlight has faded, so that a recycled row does not repeat it. */
export function useHighlightedMessageId(messageId: string | null): string | null {
  const [highlightedId, setHighlightedId] = useState(messageId);

  useEffect(() => {
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return highlightedId;
}

/** Briefly tints the row that a search result, a tree node or a citation opened. */
export function FocusHighlight(): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(INITIAL_OPACITY);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withDelay(FADE_DELAY_MS, withTiming(0, timings.slow))), [opacity]);

  return <Animated.View style={[styles.highlight, fadeStyle]} />;
}

const useStyles = createThemedStyles(({ tints }) => ({
  highlight: {
    position: 'absolute',
    inset: spacing.xs,
    bottom: -spacing.sm,
    borderRadius: radius.card,
    backgroundColor: tints.accent,
  },
}));
