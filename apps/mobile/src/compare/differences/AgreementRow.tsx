import { Icon, spacing, Text, Touchable } from '@branchlight/design';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MergeTray } from '../../merge/useMergeTray';
import { AnswerName } from '../AnswerName';
import type { AttributedPoint } from './attributePoints';
import { QuoteList } from './QuoteList';

interface AgreementRowProps {
  point: AttributedPoint;
  tray: MergeTray;
}

/** Names the models that agree on a point, and expands to their quotes. */
export function AgreementRow({ point, tray }: AgreementRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const answers = [...new Set(point.quotes.map((quote) => quote.answer))];

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <View style={styles.texts}>
          <Text variant="rowStrong">{point.title}</Text>
          {!isExpanded && (
            <View style={styles.names}>
              {answers.map((answer) => (
                <AnswerName key={answer.reply.id} answer={answer} color="textSecondary" />
              ))}
            </View>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textTertiary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.quotes}>
          <QuoteList quotes={point.quotes} tray={tray} />
        </View>
      )}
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
  texts: { flex: 1, gap: spacing.xs },
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
  quotes: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
