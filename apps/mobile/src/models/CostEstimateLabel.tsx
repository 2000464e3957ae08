import { Skeleton, Text } from '@branchlight/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CostEstimate } from '../api/schema';
import { formatCredits } from '../billing/formatCredits';
import type { CostEstimateState } from './useCostEstimate';

interface CostEstimateLabelProps {
  estimate: CostEstimateState;
}

export function CostEstimateLabel({ estimate }: CostEstimateLabelProps): ReactNode {
  switch (estimate.status) {
    case 'idle':
      return null;
    case 'loading':
      return <Skeleton width={104} height={18} />;
    case 'unavailable':
      return (
        <Text variant="caption" color="textTertiary" style={styles.label}>
          No cost estimate
        </Text>
      );
    case 'ready':
      return (
        <Text
          variant="caption"
          color={estimate.cost.isAffordable ? 'textSecondary' : 'warning'}
          style={styles.label}
        >
          {describeCost(estimate.cost)}
        </Text>
      );
  }
}

function describeCost({ items, estimatedCredits, isAffordable }: CostEstimate): string {
  if (items.every(({ isKeyPaid }) => isKeyPaid)) {
    return 'Paid with your key';
  }
  const creditText = `About ${formatCredits(estimatedCredits)}`;
  if (!isAffordable) {
    return `${creditText} · balance too low`;
  }
  return items.some(({ isKeyPaid }) => isKeyPaid) ? `${creditText} + your key` : creditText;
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
