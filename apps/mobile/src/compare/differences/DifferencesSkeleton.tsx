import { Card, SectionHeader, Skeleton, spacing } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const QUOTE_WIDTHS = [
  ['85%', '70%', '92%'],
  ['78%', '88%'],
] as const;

export function DifferencesSkeleton({ isAnalyzing }: { isAnalyzing: boolean }): ReactElement {
  return (
    <>
      <SectionHeader title={isAnalyzing ? 'Reading the answers…' : 'Loading…'} />
      {QUOTE_WIDTHS.map((widths, cardIndex) => (
        <Card key={cardIndex} style={styles.card}>
          <Skeleton width="60%" height={16} />
          {widths.map((width) => (
            <View key={width} style={styles.quote}>
              <Skeleton width="30%" />
              <Skeleton width={width} />
            </View>
          ))}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  quote: { gap: spacing.sm },
});
