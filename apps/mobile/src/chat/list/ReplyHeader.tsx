import { getBranchTone, sizes, spacing, Text } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Branch, Message } from '../../api/schema';
import { ComparisonLink } from '../../compare/ComparisonLink';
import { formatReplyCost } from '../../messages/reply/formatReplyCost';
import { ReplyLabel } from '../../messages/reply/ReplyLabel';

interface ReplyHeaderProps {
  reply: Message;
  branch: Branch | undefined;
  /** Hides the cost, which would identify the model. */
  isBlind: boolean;
}

export function ReplyHeader({ reply, branch, isBlind }: ReplyHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <ReplyLabel reply={reply} tone={branch ? getBranchTone(branch.colorIndex) : 'neutral'} />
      <ComparisonLink reply={reply} />
      <Text variant="caption" color="textTertiary" style={styles.cost}>
        {isBlind ? null : formatReplyCost(reply)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  cost: { marginLeft: 'auto' },
});
