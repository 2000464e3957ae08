import { createThemedStyles, radius, sizes, spacing, Text, useTheme } from '@branchlight/design';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { describeMessage } from '../describeMessage';
import { getNodeAccessibilityProps } from '../getNodeAccessibilityProps';
import { MessageMarker } from '../MessageMarker';
import type { TreeActions, TreeModel } from '../treeModel';
import { getNodeBounds, NODE_SIZE } from './geometry';
import type { GraphNode } from './treeLayout';

interface NodeLabelProps {
  model: TreeModel;
  node: GraphNode;
  isPressed: boolean;
  actions: TreeActions;
}

const MARKER_SIZE = 22;

/** The text over a node's card. It is native text, because SVG text neither wraps nor truncates. */
export const NodeLabel = memo(function NodeLabel({
  model,
  node,
  isPressed,
  actions,
}: NodeLabelProps): ReactElement {
  const styles = useStyles();
  const { tints } = useTheme();
  const description = describeMessage(model, node.message);
  const { title, preview, tone, marker, isOnActivePath, accessibleName } = description;
  const { left, top } = getNodeBounds(node);

  return (
    <View
      {...getNodeAccessibilityProps(node.message, accessibleName, actions)}
      style={[styles.label, { left, top }, isPressed && { backgroundColor: tints[tone] }]}
    >
      <Text
        variant="labelStrong"
        color={tone}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.title}
      >
        {title}
      </Text>
      <Text
        variant="caption"
        color={marker?.tone ?? (isOnActivePath ? 'textPrimary' : 'textSecondary')}
        numberOfLines={2}
        allowFontScaling={false}
        style={styles.preview}
      >
        {preview}
      </Text>
      {marker && (
        <View style={[styles.marker, { backgroundColor: tints[marker.tone ?? tone] }]}>
          <MessageMarker description={description} />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    position: 'absolute',
    ...NODE_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  title: { fontSize: 11, lineHeight: 15, letterSpacing: -0.1 },
  preview: { fontSize: 11.5, lineHeight: 15 },
  marker: {
    position: 'absolute',
    top: -MARKER_SIZE / 2 - 2,
    right: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    borderWidth: sizes.border,
    borderColor: colors.background,
  },
}));
