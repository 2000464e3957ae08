import { Card, Divider, Icon, IconTile, spacing, Text, Touchable } from '@branchlight/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompareGroup } from '../api/schema';
import type { ConversationTree } from '../messages/conversationTree';
import { useStackNavigation } from '../navigation/routes';
import { AnswerName } from './AnswerName';
import { getAnswerStatus } from './answerStatus';
import { findComparison, summarizeComparison, type Answer } from './comparisonSelectors';

interface ComparisonCardProps {
  group: CompareGroup;
  tree: ConversationTree;
}

function AnswerRow({ answer }: { answer: Answer }): ReactNode {
  const { label, color } = getAnswerStatus(answer.reply);
  return (
    <View style={styles.row}>
      <AnswerName answer={answer} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}

/** Stands in Chat for a comparison in which no answer has been kept, and reopens it. */
export function ComparisonCard({ group, tree }: ComparisonCardProps): ReactNode {
  const navigation = useStackNavigation();
  const comparison = findComparison(tree, group.id);
  if (!comparison) {
    return null;
  }

  const { conversationId } = comparison.prompt;
  const isEndOfPath = tree.activeLeafId === group.promptMessageId;
  return (
    <Touchable
      onPress={() => navigation.navigate('Compare', { conversationId, compareGroupId: group.id })}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <IconTile icon="view-column-outline" tone="blue" />
          <View style={styles.titles}>
            <Text variant="rowStrong">
              {isEndOfPath ? 'Choose an answer to keep' : 'Compared answers'}
            </Text>
            <Text variant="caption" color="textSecondary">
              {summarizeComparison(comparison)}
            </Text>
          </View>
          <Icon name="chevron-right" color="textTertiary" />
        </View>
        {isEndOfPath && (
          <>
            <Divider />
            {comparison.answers.map((answer) => (
              <AnswerRow key={answer.reply.id} answer={answer} />
            ))}
          </>
        )}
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
