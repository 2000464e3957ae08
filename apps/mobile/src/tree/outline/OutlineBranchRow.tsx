import {
  Badge,
  formatCount,
  getBranchTone,
  IconButton,
  IconTile,
  spacing,
  Text,
  type IconName,
} from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Branch } from '../../api/schema';
import { findMessage } from '../../messages/treeTraversal';
import { getNodePreview } from '../describeMessage';
import type { TreeModel } from '../treeModel';

interface OutlineBranchRowProps {
  model: TreeModel;
  branch: Branch;
  messageCount: number;
  onShowMenu: () => void;
}

const ORIGIN_ICONS: Record<Branch['origin'], IconName> = {
  manual: 'source-branch',
  compare: 'view-column-outline',
  merge: 'call-merge',
};

export function OutlineBranchRow({
  model,
  branch,
  messageCount,
  onShowMenu,
}: OutlineBranchRowProps): ReactElement {
  const tone = getBranchTone(branch.colorIndex);
  const forkMessage = findMessage(model.tree, branch.forkMessageId);
  const origin = forkMessage ? `after “${getNodePreview(forkMessage)}”` : 'from the start';

  return (
    <View style={styles.row}>
      <IconTile icon={ORIGIN_ICONS[branch.origin]} tone={tone} />
      <View accessible role="heading" style={styles.texts}>
        <Text variant="rowStrong">{branch.name}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {`${formatCount(messageCount, 'message')} ${origin}`}
        </Text>
      </View>
      {branch.id === model.activeBranchId && <Badge label="Current" tone={tone} />}
      <IconButton
        icon="dots-horizontal"
        label={`Options for ${branch.name}`}
        onPress={onShowMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1, marginHorizontal: spacing.md },
});
