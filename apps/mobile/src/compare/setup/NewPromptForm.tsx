import { Card, radius, spacing, TextInput } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AttachButton } from '../../attachments/AttachButton';
import { DraftAttachmentList } from '../../attachments/DraftAttachmentList';
import { useDraftAttachments } from '../../attachments/useDraftAttachments';
import { isPromptTooLong, PromptLengthError } from '../../messages/sending/PromptLengthError';
import { usePromptDraft } from '../../messages/sending/usePromptDraft';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { DictationButton } from '../../voice/DictationButton';
import { DictationStatus } from '../../voice/DictationStatus';
import { useDictation } from '../../voice/useDictation';
import { ComparisonForm } from './ComparisonForm';

interface NewPromptFormProps {
  conversationId: string;
  parentId: string | null;
  startsBranch?: boolean;
}

/** Edits the same draft as Chat's composer, so text and files carry over in both directions. */
export function NewPromptForm({
  conversationId,
  parentId,
  startsBranch,
}: NewPromptFormProps): ReactElement {
  const isOffline = useConnectionStatus() !== 'online';
  const { text, getText, setText } = usePromptDraft(conversationId);
  const attachments = useDraftAttachments(conversationId);
  const dictation = useDictation({ text, onChangeText: setText });
  const prompt = { content: text.trimEnd(), attachments: attachments.storedAttachments };
  const isEmpty = prompt.content === '' && attachments.count === 0;
  const isTooLong = isPromptTooLong(text);

  function clearDraft(): void {
    dictation.cancel();
    // Text that was typed while the request was in flight has not been sent.
    if (getText() === text) {
      setText('');
    }
    attachments.clear();
  }

  return (
    <ComparisonForm
      conversationId={conversationId}
      submission={{ parentId, startsBranch, prompt }}
      isPromptReady={!isEmpty && !isTooLong && attachments.isReady}
      onStarted={clearDraft}
    >
      <Card style={styles.frame}>
        {isTooLong && <PromptLengthError />}
        <DraftAttachmentList draftKey={conversationId} />
        <DictationStatus dictation={dictation} />
        <TextInput
          aria-label="Prompt"
          placeholder="What do you want a second opinion on?"
          multiline
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <View style={styles.toolbar}>
          <AttachButton draftKey={conversationId} isDisabled={isOffline} />
          <DictationButton dictation={dictation} isDisabled={isOffline} />
        </View>
      </Card>
    </ComparisonForm>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, borderRadius: radius.sheet },
  input: { minHeight: 88, maxHeight: 200, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.xs },
});
