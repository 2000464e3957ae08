import {
  formatCount,
  Icon,
  IconButton,
  Sheet,
  spacing,
  Text,
  Touchable,
} from '@branchlight/design';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Message } from '../api/schema';
import { MessageAttachments } from '../attachments/MessageAttachments';

interface PromptSummaryProps {
  prompt: Message;
  /** With 0, the summary is only an icon, for a header. */
  lineCount?: number;
}

/** The start of the compared prompt. Pressing it shows the whole prompt and its attachments. */
export function PromptSummary({ prompt, lineCount = 2 }: PromptSummaryProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { content, attachments } = prompt;
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <>
      {lineCount === 0 ? (
        <IconButton icon="message-text-outline" label="Show the prompt" onPress={openSheet} />
      ) : (
        <Touchable
          accessibilityHint="Shows the whole prompt"
          onPress={openSheet}
          style={styles.summary}
        >
          {attachments.length > 0 && <Icon name="paperclip" size={18} />}
          <Text variant="row" color="textSecondary" numberOfLines={lineCount} style={styles.text}>
            {content || formatCount(attachments.length, 'attachment')}
          </Text>
        </Touchable>
      )}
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
