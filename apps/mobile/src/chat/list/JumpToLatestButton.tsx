import { createThemedStyles, Icon, radius, sizes, spacing, Touchable } from '@branchlight/design';
import type { ReactElement } from 'react';

interface JumpToLatestButtonProps {
  onPress: () => void;
}

export function JumpToLatestButton({ onPress }: JumpToLatestButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label="Jump to latest" onPress={onPress} style={styles.button}>
      <Icon name="arrow-down" size={20} color="textPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
  },
}));
