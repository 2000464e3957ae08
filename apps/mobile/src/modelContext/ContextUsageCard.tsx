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
  // Only an image model has no context window.
  const isImageModel = preview.maxInputTokens === 0;

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="caption" color="textSecondary">
          Your next message goes to
        </Text>
        <Text variant="sectionTitle">{preview.modelLabel}</Text>
      </View>
      {isImageModel ? (
        <Text variant="caption" color="textSecondary">
          An image is made from your description alone, without the rest of this chat.
        </Text>
      ) : (
        <TokenUsage preview={preview} />
      )}
    </Card>
  );
}

function TokenUsage({ preview }: ContextUsageCardProps): ReactElement {
  const { tokenCount, maxInputTokens, trimmedMessageCount } = preview;
  const isTrimmed = trimmedMessageCount > 0;

  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
