import { Icon, spacing, Touchable } from '@branchlight/design';
import { Markdown } from '@branchlight/design/markdown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface SelectableRowProps {
  markdown: string;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function SelectableRow({
  markdown,
  isSelected,
  onChange,
}: SelectableRowProps): ReactElement {
  const toggleSelection = (): void => onChange(!isSelected);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={toggleSelection}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={22}
        color={isSelected ? 'accent' : 'textTertiary'}
      />
      <View style={styles.content}>
        <Markdown text={markdown} onScrollerPress={toggleSelection} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  content: { flex: 1, marginTop: -1 },
});
