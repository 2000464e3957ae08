import {
  Badge,
  CardSegment,
  Icon,
  IconButton,
  spacing,
  Text,
  Touchable,
} from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MemoryItem } from '../api/schema';
import { useStackNavigation } from '../navigation/routes';

interface MemoryRowProps {
  item: MemoryItem;
  isInUse: boolean;
  isFirst: boolean;
  isLast: boolean;
  onEdit: () => void;
  onDelete: () => void;
}

export function MemoryRow({
  item,
  isInUse,
  isFirst,
  isLast,
  onEdit,
  onDelete,
}: MemoryRowProps): ReactElement {
  const navigation = useStackNavigation();
  const { text, sourceConversationId: conversationId, sourceConversationTitle } = item;

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={styles.mainLine}>
        <Touchable accessibilityHint="Edits this item" onPress={onEdit} style={styles.text}>
          <Text variant="row" color={isInUse ? 'textPrimary' : 'textSecondary'}>
            {text}
          </Text>
          {!isInUse && <Badge label="Not in use" />}
        </Touchable>
        <IconButton
          icon="trash-can-outline"
          label={`Delete “${text}”`}
          iconSize={18}
          color="textTertiary"
          onPress={onDelete}
          style={styles.deleteButton}
        />
      </View>
      {conversationId && (
        <Touchable
          role="link"
          aria-label={`From the chat ${sourceConversationTitle}`}
          onPress={() => navigation.navigate('Conversation', { conversationId })}
          style={styles.source}
        >
          <Icon name="chat-outline" size={15} />
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.sourceTitle}
          >
            {sourceConversationTitle}
          </Text>
          <Icon name="chevron-right" size={15} color="textTertiary" />
        </Touchable>
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  mainLine: { flexDirection: 'row', alignItems: 'flex-start' },
  text: {
    flex: 1,
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingRight: 0,
  },
  deleteButton: { margin: spacing.xs },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '80%',
    marginTop: -spacing.lg - spacing.xs,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
  },
  sourceTitle: { flexShrink: 1 },
});
