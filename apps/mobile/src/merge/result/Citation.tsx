import { IconTile, spacing, Touchable } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CitedExcerpt } from './citedExcerpts';

interface CitationProps {
  excerpt: CitedExcerpt;
  onPress: () => void;
}

/** Only vertical, because a horizontal slop would cover the neighbouring citation. */
const HIT_SLOP = { top: spacing.md, bottom: spacing.lg };

export function Citation({
  excerpt: { excerptNumber, source },
  onPress,
}: CitationProps): ReactElement {
  return (
    <Touchable
      aria-label={`Citation ${excerptNumber}, ${source.author}`}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={styles.citation}
    >
      <View style={styles.tile}>
        <IconTile size="small" text={String(excerptNumber)} tone={source.tone} />
      </View>
    </Touchable>
  );
}

// A view inside text stands on the baseline. The tile overhangs it, to be centred on the line.
const styles = StyleSheet.create({
  citation: { minWidth: 24, minHeight: 16 },
  tile: { position: 'absolute', top: 0, left: 2 },
});
