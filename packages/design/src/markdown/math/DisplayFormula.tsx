import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../content/Text';
import { spacing } from '../../theme/tokens';
import { HorizontalScroller } from '../HorizontalScroller';
import { FormulaImage, usePointsPerEx } from './FormulaImage';
import { useTypesetter } from './useTypesetter';

/** A formula on its own line. Invalid TeX is shown as it was written. */
export function DisplayFormula({ tex }: { tex: string }): ReactNode {
  const formula = useTypesetter()?.(tex, true);
  const pointsPerEx = usePointsPerEx();

  return (
    <HorizontalScroller contentStyle={styles.content}>
      {formula ? (
        <FormulaImage formula={formula} tex={tex} pointsPerEx={pointsPerEx} />
      ) : (
        <Text variant="code" color="textSecondary">
          {tex}
        </Text>
      )}
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: spacing.sm },
});
