import { ColorDot, opacity, spacing, Text, Touchable, useTheme } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/schema';
import { describeMessage } from '../describeMessage';
import { getNodeAccessibilityProps } from '../getNodeAccessibilityProps';
import { MessageMarker } from '../MessageMarker';
import type { TreeActions, TreeModel } from '../treeModel';

interface OutlineMessageRowProps {
  model: TreeModel;
  message: Message;
  actions: TreeActions;
}

export function OutlineMessageRow({
  model,
  message,
  actions,
}: OutlineMessageRowProps): ReactElement {
  const { colors, tints } = useTheme();
  const description = describeMessage(model, message);
  const { title, preview, tone, marker, isOnActivePath, accessibleName } = description;
  const isLeaf = model.leavesByBranchId.get(message.branchId) === message;
  const lineStyle = {
    backgroundColor: colors[tone],
    opacity: isOnActivePath ? 1 : opacity.disabled,
  };

  return (
    <Touchable
      {...getNodeAccessibilityProps(message, accessibleName, actions)}
      onPress={() => actions.onOpenMessage(message)}
      onLongPress={() => actions.onShowBranchMenu(message.branchId)}
      style={[
        styles.row,
        message.id === model.tree.activeLeafId && { backgroundColor: tints[tone] },
      ]}
    >
      <View style={styles.gutter}>
        <View style={[styles.upperLine, lineStyle]} />
        <ColorDot tone={tone} size={10} />
        {!isLeaf && <View style={[styles.lowerLine, lineStyle]} />}
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="captionStrong" color={tone}>
            {title}
          </Text>
          <MessageMarker description={description} />
          {marker && (
            <Text variant="label" color={marker.tone ?? 'textSecondary'}>
              {marker.label}
            </Text>
          )}
        </View>
        <Text
          variant="row"
          color={isOnActivePath ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}
        >
          {preview}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  gutter: { alignItems: 'center', width: 36 },
  upperLine: { width: 2, height: spacing.md },
  lowerLine: { width: 2, flex: 1 },
  texts: { flex: 1, paddingVertical: spacing.sm },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
