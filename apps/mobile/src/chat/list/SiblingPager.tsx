import { IconButton, MAX_TITLE_FONT_SCALE, spacing, Text } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface SiblingPagerProps {
  siblingIndex: number;
  siblingCount: number;
  previousSiblingId: string | undefined;
  nextSiblingId: string | undefined;
  onSelect: (messageId: string) => void;
}

/** Marks a fork, and steps through the messages that share a parent. */
export function SiblingPager({
  siblingIndex,
  siblingCount,
  previousSiblingId,
  nextSiblingId,
  onSelect,
}: SiblingPagerProps): ReactElement {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        iconSize={20}
        label="Previous branch"
        disabled={previousSiblingId === undefined}
        onPress={() => previousSiblingId && onSelect(previousSiblingId)}
      />
      <Text
        variant="captionStrong"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.position}
      >
        {siblingIndex + 1} / {siblingCount}
      </Text>
      <IconButton
        icon="chevron-right"
        iconSize={20}
        label="Next branch"
        disabled={nextSiblingId === undefined}
        onPress={() => nextSiblingId && onSelect(nextSiblingId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    marginRight: -spacing.lg,
  },
  // The text overlaps the empty edges of both targets.
  position: { marginHorizontal: -spacing.md, pointerEvents: 'none' },
});
