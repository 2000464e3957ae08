import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import type { SheetAction } from './ActionSheet';

interface ActionTilesProps {
  actions: SheetAction[];
  onSelect: (action: SheetAction) => void;
}

/** Four tiles fit the narrowest phone. The row wraps when the system text is larger. */
const MIN_TILE_WIDTH = 66;

export function ActionTiles({ actions, onSelect }: ActionTilesProps): ReactElement {
  const { tints } = useTheme();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {actions.map((action) => {
        const { label, icon, tone = 'neutral', disabled } = action;
        return (
          <Touchable
            key={label}
            disabled={disabled}
            onPress={() => onSelect(action)}
            style={[styles.tile, { flexBasis, backgroundColor: tints[tone] }]}
          >
            <Icon name={icon} size={22} color={tone} />
            <Text variant="label" align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
