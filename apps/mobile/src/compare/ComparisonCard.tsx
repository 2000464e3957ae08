import { Card, Divider, Icon, IconTile, spacing, Text, Touchable } from '@branchlight/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompareGroup } from '../api/schema';
import type { ConversationTree } from '../messages/conversationTree';
import { useStackNavigation } from '../navigation/routes';
import { AnswerName } from './AnswerName';
import { getAnswerStatus } from './answerStatus';
import { findComparison, summarizeComparison } from './comparisonSelectors';

interface ComparisonCardProps {
  group: CompareGroup;
  tree: ConversationTree;
}

/** Stands in Chat for a comparison in which no answer has been kept, and reopens it. */
export function ComparisonCard({ group, tree }: ComparisonCardProps): ReactNode {
  const navigation = useStackNavigation();
  const comparison = findComparison(tree, group.id);
  if (!comparison) {
    return null;
  }

  const { conversationId } = comparison.prompt;
  return (
    <Touchable
      onPress={() => navigation.navigate('Compare', { conversationId, compareGroupId: group.id })}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <IconTile icon="view-column-outline" tone="blue" />
          <View style={styles.titles}>
            <Text variant="rowStrong">Choose an answer to keep</Text>
            <Text variant="caption" color="textSecondary">
              {summarizeComparison(comparison)}
            </Text>
          </View>
          <Icon name="chevron-right" color="textTertiary" />
        </View>
        <Divider />
        {comparison.answers.map((answer) => {
          const { label, color } = getAnswerStatus(answer.reply);
          return (
            <View key={answer.reply.id} style={styles.row}>
              <AnswerName answer={answer} />
              <Text variant="caption" color={color}>
                {label}
              </Text>
            </View>
          );
        })}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  titles: { flex: 1 },
});
