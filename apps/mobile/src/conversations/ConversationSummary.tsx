import { formatCount, Icon, spacing, Text, useIsLargeText } from '@branchlight/design';
import { convertFormulasToText } from '@branchlight/design/markdown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../api/schema';
import { HighlightedSegments } from '../search/HighlightedSegments';
import { splitAtMatches } from '../search/titleMatching';
import { BranchGlyph } from './BranchGlyph';

interface ConversationSummaryProps {
  conversation: Conversation;
  updateTime: string;
  /** Highlighted in the title, which then wraps so that no match is truncated. */
  searchTerms?: string[];
}

export function ConversationSummary({
  conversation,
  updateTime,
  searchTerms,
}: ConversationSummaryProps): ReactElement {
  const { title, preview, branchCount, personaName } = conversation;
  const details = [formatCount(branchCount, 'branch', 'branches'), personaName].filter(Boolean);
  const isLargeText = useIsLargeText();
  const titleLineCount = isLargeText ? 2 : 1;

  return (
    <View style={styles.summary}>
      <BranchGlyph branchCount={branchCount} />
      <View style={styles.texts}>
        <View style={!isLargeText && styles.titleLine}>
          <Text
            variant="rowStrong"
            numberOfLines={searchTerms ? undefined : titleLineCount}
            style={!isLargeText && styles.fill}
          >
            {searchTerms ? (
              <HighlightedSegments segments={splitAtMatches(title, searchTerms)} />
            ) : (
              title
            )}
          </Text>
          <Text variant="caption" color="textTertiary">
            {updateTime}
          </Text>
        </View>
        {preview ? (
          <Text variant="row" color="textSecondary" numberOfLines={1}>
            {convertFormulasToText(preview)}
          </Text>
        ) : null}
        <View style={styles.detailLine}>
          <Icon name="source-branch" size={14} color="textTertiary" />
          <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.fill}>
            {details.join(' · ')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  detailLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});
