import { createThemedStyles, getBranchTone, Icon, spacing, Text } from '@branchlight/design';
import { memo, type ReactElement } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import type { SearchResult } from '../api/schema';
import { useStackNavigation } from '../navigation/routes';
import { HighlightedSegments } from './HighlightedSegments';

interface MessageResultRowProps {
  result: SearchResult;
  creationTime: string;
}

export const MessageResultRow = memo(function MessageResultRow({
  result,
  creationTime,
}: MessageResultRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const author = result.role === 'user' ? 'You' : (result.modelLabel ?? 'Assistant');

  function openMessage(): void {
    Keyboard.dismiss();
    navigation.navigate('Conversation', {
      conversationId: result.conversationId,
      focusMessageId: result.messageId,
    });
  }

  return (
    <Pressable
      role="button"
      accessibilityHint="Opens the branch at this message"
      onPress={openMessage}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      <View style={styles.titleLine}>
        <Text variant="rowStrong" numberOfLines={1} style={styles.fill}>
          {result.conversationTitle}
        </Text>
        <Text variant="caption" color="textTertiary">
          {creationTime}
        </Text>
      </View>
      <Text variant="row" color="textSecondary" numberOfLines={2}>
        <HighlightedSegments segments={result.snippet} />
      </Text>
      <View style={styles.branchLine}>
        <Icon name="source-branch" size={14} color={getBranchTone(result.branchColorIndex)} />
        <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.fill}>
          <Text variant="captionStrong" color="textSecondary">
            {result.branchName}
          </Text>
          {author !== result.branchName && ` · ${author}`}
        </Text>
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressedRow: { backgroundColor: colors.surfaceRaised },
  branchLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
}));
