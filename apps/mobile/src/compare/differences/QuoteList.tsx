import { IconButton, spacing, Text } from '@branchlight/design';
import { convertToPlainText } from '@branchlight/design/markdown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showTrayCapacityToast } from '../../merge/showTrayCapacityToast';
import type { MergeTray } from '../../merge/useMergeTray';
import { useNativeServices } from '../../native/NativeServicesProvider';
import { AnswerName } from '../AnswerName';
import type { AttributedQuote } from './attributePoints';

interface QuoteListProps {
  quotes: AttributedQuote[];
  tray: MergeTray;
}

function Quote({ answer, text, tray }: AttributedQuote & { tray: MergeTray }): ReactElement {
  const { haptics } = useNativeServices();
  const content = { sourceMessageId: answer.reply.id, text };
  const trayExcerpt = tray.findExcerpt(content);

  function toggleExcerpt(): void {
    haptics.playEffect('selection');
    if (trayExcerpt) {
      tray.removeExcerpt(trayExcerpt.id);
    } else if (!tray.addExcerpts([content])) {
      showTrayCapacityToast();
    }
  }

  return (
    <View style={styles.quote}>
      <View style={styles.texts}>
        <AnswerName answer={answer} />
        <Text variant="row" color="textSecondary" style={styles.quotedText}>
          {`“${convertToPlainText(text)}”`}
        </Text>
      </View>
      <IconButton
        icon={trayExcerpt ? 'check' : 'tray-plus'}
        iconSize={20}
        label={`Add the quote from ${answer.name} to the merge tray`}
        isChecked={trayExcerpt !== undefined}
        onPress={toggleExcerpt}
        style={styles.trayButton}
      />
    </View>
  );
}

export function QuoteList({ quotes, tray }: QuoteListProps): ReactElement {
  return (
    <View style={styles.list}>
      {quotes.map((quote, index) => (
        <Quote key={index} {...quote} tray={tray} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  quote: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, gap: 2 },
  quotedText: { marginLeft: spacing.lg },
  trayButton: { marginTop: -spacing.sm, marginRight: -spacing.md },
});
