import { formatNumber, spacing, Text } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportJob, SkipGroup } from '../../api/schema';

interface SkipGroupListProps {
  job: ImportJob;
}

const REASON_TEXTS: Record<SkipGroup['reason'], string> = {
  duplicate: 'Already in your chats',
  empty: 'No messages',
  malformed: 'Couldn’t be read',
  too_large: 'Too large for one chat',
};

export function SkipGroupList({ job }: SkipGroupListProps): ReactElement {
  return (
    <View style={styles.list}>
      <Text variant="rowStrong">{formatNumber(job.skippedCount)} skipped</Text>
      {job.skipGroups.map((group) => (
        <View key={group.reason} accessible style={styles.row}>
          <View style={styles.texts}>
            <Text variant="row">{REASON_TEXTS[group.reason]}</Text>
            {group.reason !== 'duplicate' && group.titles.length > 0 && (
              <Text variant="caption" color="textSecondary">
                {formatTitles(group)}
              </Text>
            )}
          </View>
          <Text variant="row" color="textSecondary">
            {formatNumber(group.count)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function formatTitles({ titles, count }: SkipGroup): string {
  const list = titles.map((title) => `“${title}”`).join(', ');
  return count > titles.length ? `${list} and ${formatNumber(count - titles.length)} more` : list;
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
