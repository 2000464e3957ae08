import { Card, createThemedStyles, IconButton, radius, spacing } from '@branchlight/design';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ZoomControlsProps {
  onZoom: (factor: number) => void;
  onFit: () => void;
  onShowCurrent: () => void;
}

const ZOOM_FACTOR = Math.SQRT2;

export function ZoomControls({ onZoom, onFit, onShowCurrent }: ZoomControlsProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <Card style={[styles.controls, { bottom: bottom + spacing.lg }]}>
      <IconButton icon="minus" label="Zoom out" onPress={() => onZoom(1 / ZOOM_FACTOR)} />
      <IconButton icon="plus" label="Zoom in" onPress={() => onZoom(ZOOM_FACTOR)} />
      <IconButton icon="fit-to-screen-outline" label="Fit the whole tree" onPress={onFit} />
      <IconButton
        icon="crosshairs-gps"
        label="Show where I am"
        color="accent"
        onPress={onShowCurrent}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    padding: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
