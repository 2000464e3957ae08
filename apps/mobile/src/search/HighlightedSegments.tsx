import { createThemedStyles, fonts } from '@branchlight/design';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { TextSegment } from '../api/schema';

interface HighlightedSegmentsProps {
  segments: TextSegment[];
}

/** The content of a `Text`. Matches inherit its size. */
export function HighlightedSegments({ segments }: HighlightedSegmentsProps): ReactNode {
  const styles = useStyles();

  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  match: { fontFamily: fonts.semiBold, color: colors.accent, backgroundColor: tints.accent },
}));
