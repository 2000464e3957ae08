import {
  Button,
  createThemedStyles,
  opacity,
  radius,
  spacing,
  Text,
  useKeyedState,
} from '@branchlight/design';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Message } from '../../api/schema';
import { MessageAttachments } from '../../attachments/MessageAttachments';
import { useOpenMessageActions } from '../actions/useOpenMessageActions';

interface PromptBubbleProps {
  prompt: Message;
}

const COLLAPSED_LINE_COUNT = 8;
const MAX_UNCOLLAPSED_LINE_COUNT = 12;
const MAX_UNCOLLAPSED_LENGTH = 800;

export function PromptBubble({ prompt }: PromptBubbleProps): ReactElement {
  const styles = useStyles();
  const { openActions, handleLongPress } = useOpenMessageActions(prompt);
  const [isExpanded, setIsExpanded] = useKeyedState(prompt.id, () => false);
  const { content } = prompt;
  const isLong =
    content.length > MAX_UNCOLLAPSED_LENGTH ||
    content.split('\n').length > MAX_UNCOLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;

  return (
    <View role="article" aria-label="Your message" style={styles.prompt}>
      <MessageAttachments attachments={prompt.attachments} align="end" />
      {content !== '' && (
        <Pressable
          testID="message-text"
          accessibilityHint="Opens this message’s actions"
          onPress={openActions}
          onLongPress={handleLongPress}
          style={({ pressed }) => [styles.bubble, pressed && styles.pressed]}
        >
          <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
            {isCollapsed ? content.slice(0, MAX_UNCOLLAPSED_LENGTH) : content}
          </Text>
        </Pressable>
      )}
      {isLong && (
        <Button
          label={isExpanded ? 'Show less' : 'Show all'}
          variant="textNeutral"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  prompt: { gap: spacing.sm, paddingTop: spacing.md },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.bubble,
    borderBottomRightRadius: radius.small,
    backgroundColor: colors.surfaceRaised,
  },
  pressed: { opacity: opacity.pressed },
  expandButton: { alignSelf: 'flex-end', marginTop: -spacing.sm },
}));
