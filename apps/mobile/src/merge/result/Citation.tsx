import { IconTile, spacing, Touchable } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CitedExcerpt } from './citedExcerpts';

interface CitationProps {
  excerpt: CitedExcerpt;
  onPress: () => void;
}

const INLINE_WIDTH = 24;
const INLINE_HEIGHT = 16;

/** Only vertical, because a horizontal slop would cover the neighbouring citation. */
const HIT_SLOP = { top: spacing.md, bottom: spacing.lg };

export function Citation({
  excerpt: { excerptNumber, source },
  onPress,
}: CitationProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      aria-label={`Citation ${excerptNumber}, ${source.author}`}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={{ minWidth: INLINE_WIDTH * fontScale, minHeight: INLINE_HEIGHT * fontScale }}
    >
      <View style={[styles.tile, { transform: [{ scale: fontScale }] }]}>
        <IconTile size="small" text={String(excerptNumber)} tone={source.tone} />
      </View>
    </Touchable>
  );
}

// A view inside text stands on the baseline. The tile overhangs it, to be centred on the line.
const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, left: 2, transformOrigin: 'left top' },
});
