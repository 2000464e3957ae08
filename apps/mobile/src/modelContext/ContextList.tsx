import { CardSegment, SectionHeader, spacing } from '@branchlight/design';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ContextPreview } from '../api/schema';
import { buildContextEntries } from './contextEntries';
import { ContextPartRow } from './ContextPartRow';
import { ContextUsageCard } from './ContextUsageCard';

interface ContextListProps {
  preview: ContextPreview;
}

export function ContextList({ preview }: ContextListProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const entries = useMemo(() => buildContextEntries(preview), [preview]);

  return (
    <FlashList
      data={entries}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={<ContextUsageCard preview={preview} />}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom: bottom + spacing.lg }}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <SectionHeader title={item.title} style={styles.heading} />
        ) : (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <ContextPartRow part={item.part} />
          </CardSegment>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
