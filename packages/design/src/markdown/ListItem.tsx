import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { spacing } from '../theme/tokens';
import type { ListItemNode } from './parsing/nodes';
import { isRightToLeft } from './textDirection';

interface ListMarkerProps {
  item: ListItemNode;
  listDepth: number;
}

function ListMarker({ item: { ordinal, isChecked }, listDepth }: ListMarkerProps): ReactNode {
  if (isChecked !== null) {
    return (
      <View accessible role="img" aria-label={isChecked ? 'Done' : 'To do'} style={styles.checkbox}>
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'accent' : 'textTertiary'}
        />
      </View>
    );
  }

  const bullet = listDepth % 2 === 0 ? '•' : '◦';
  return (
    <Text aria-hidden={ordinal === null} color="textSecondary" align="center" style={styles.marker}>
      {ordinal === null ? bullet : `${ordinal}.`}
    </Text>
  );
}

export function ListItem({
  item,
  listDepth,
  style,
  children,
}: ListMarkerProps & Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const [firstBlock] = item.children;
  const isReversed = firstBlock?.type === 'paragraph' && isRightToLeft(firstBlock.spans);

  return (
    <View style={[styles.item, isReversed && styles.reversed, style]}>
      <ListMarker item={item} listDepth={listDepth} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  reversed: { flexDirection: 'row-reverse' },
  marker: { minWidth: spacing.lg, fontVariant: ['tabular-nums'] },
  checkbox: { paddingTop: 2 },
  content: { flex: 1 },
});
