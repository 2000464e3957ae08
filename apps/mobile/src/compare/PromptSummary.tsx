import { formatCount, Icon, Sheet, spacing, Text, Touchable } from '@branchlight/design';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Message } from '../api/schema';
import { MessageAttachments } from '../attachments/MessageAttachments';

/** Below this window height, divided by the text scale, the prompt takes one line. */
const MIN_TWO_LINE_HEIGHT = 640;

/** The start of the compared prompt. Pressing it shows the whole prompt and its attachments. */
export function PromptSummary({ prompt }: { prompt: Message }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  const { content, attachments } = prompt;

  return (
    <>
      <Touchable
        accessibilityHint="Shows the whole prompt"
        onPress={() => setIsSheetOpen(true)}
        style={styles.summary}
      >
        {attachments.length > 0 && <Icon name="paperclip" size={18} />}
        <Text
          variant="row"
          color="textSecondary"
          numberOfLines={height / fontScale < MIN_TWO_LINE_HEIGHT ? 1 : 2}
          style={styles.text}
        >
          {content || formatCount(attachments.length, 'attachment')}
        </Text>
      </Touchable>
      <Sheet isOpen={isSheetOpen} title="Prompt" onClose={() => setIsSheetOpen(false)}>
        <MessageAttachments attachments={attachments} align="start" />
        <Text selectable>{content}</Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
