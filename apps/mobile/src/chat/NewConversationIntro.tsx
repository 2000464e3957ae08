import { IconTile, ListRow, Logo, RowGroup, spacing, Text } from '@branchlight/design';
import { useState, type ReactElement, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import { AttachmentSourceSheet } from '../attachments/AttachmentSourceSheet';
import { usePromptDraftActions } from '../messages/sending/usePromptDraft';
import { ContextChips } from '../modelContext/ContextChips';
import { useConnectionStatus } from '../offline/useConnectionStatus';
import type { PromptPosition } from './composer/usePromptPosition';
import { ConversationContextSheet } from './ConversationContextSheet';
import { useOpenCompareSetup } from './useOpenCompareSetup';

interface NewConversationIntroProps {
  conversationId: string;
  position: PromptPosition;
  inputRef: RefObject<TextInput | null>;
}

const TRADE_OFF_PROMPT = 'Lay out the trade-offs and recommend one: ';

export function NewConversationIntro({
  conversationId,
  position,
  inputRef,
}: NewConversationIntroProps): ReactElement {
  const openCompareSetup = useOpenCompareSetup(conversationId, position);
  const draft = usePromptDraftActions(conversationId);
  const disabled = useConnectionStatus() !== 'online';
  const [openSheet, setOpenSheet] = useState<'attach' | 'context' | null>(null);

  function startTradeOffPrompt(): void {
    draft.setText(TRADE_OFF_PROMPT + draft.getText().replace(TRADE_OFF_PROMPT, ''));
    inputRef.current?.focus();
  }

  return (
    <ScrollView
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      <View style={styles.greeting}>
        <Logo size={64} />
        <Text role="heading" variant="headline" align="center">
          What are you deciding?
        </Text>
        <ContextChips conversationId={conversationId} onPress={() => setOpenSheet('context')} />
      </View>
      <RowGroup>
        <ListRow
          title="Weigh two options"
          subtitle="Lay out the trade-offs"
          leading={<IconTile icon="scale-balance" tone="accent" />}
          disabled={disabled}
          onPress={startTradeOffPrompt}
        />
        <ListRow
          title="Get a second opinion"
          subtitle="One question, several models"
          leading={<IconTile icon="view-column-outline" tone="blue" />}
          disabled={disabled}
          onPress={openCompareSetup}
        />
        <ListRow
          title="Question a document"
          subtitle="Attach a PDF or a photo"
          leading={<IconTile icon="file-document-outline" tone="warning" />}
          disabled={disabled}
          onPress={() => setOpenSheet('attach')}
        />
      </RowGroup>
      <AttachmentSourceSheet
        draftKey={conversationId}
        isOpen={openSheet === 'attach'}
        onClose={() => setOpenSheet(null)}
      />
      <ConversationContextSheet
        conversationId={conversationId}
        position={position}
        isOpen={openSheet === 'context'}
        onClose={() => setOpenSheet(null)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A flex basis of zero keeps tall content from shrinking the composer.
  viewport: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
  greeting: { alignItems: 'center', gap: spacing.sm },
});
