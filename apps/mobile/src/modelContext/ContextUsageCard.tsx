import {
  Banner,
  Card,
  formatCount,
  formatNumber,
  ProgressBar,
  spacing,
  Text,
} from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContextPreview } from '../api/schema';

interface ContextUsageCardProps {
  preview: ContextPreview;
}

/** Keeps the bar visible for a request that is a tiny part of the limit. */
const MIN_VISIBLE_FRACTION = 0.015;

export function ContextUsageCard({ preview }: ContextUsageCardProps): ReactElement {
  const { modelLabel, tokenCount, maxInputTokens, trimmedMessageCount } = preview;
  const isTrimmed = trimmedMessageCount > 0;

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="caption" color="textSecondary">
          Your next message goes to
        </Text>
        <Text variant="sectionTitle">{modelLabel}</Text>
      </View>
      <ProgressBar
        label="Share of the model’s limit"
        progress={Math.max(tokenCount / maxInputTokens, MIN_VISIBLE_FRACTION)}
        tone={isTrimmed ? 'warning' : 'accent'}
      />
      <Text variant="caption" color="textSecondary">
        {`About ${formatNumber(tokenCount)} of ${formatCount(maxInputTokens, 'token')}`}
        {!isTrimmed && ' · Everything fits'}
      </Text>
      {isTrimmed && (
        <Banner
          icon="content-cut"
          title={`${formatCount(trimmedMessageCount, 'older message')} will be left out`}
          message="Choose a model for long documents, or save what matters to memory."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
