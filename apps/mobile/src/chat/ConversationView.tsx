import { spacing } from '@branchlight/design';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MergeTrayPill } from '../merge/MergeTrayPill';
import type { ConversationTree } from '../messages/conversationTree';
import { useIsSending } from '../messages/sending/pendingMessages';
import {
  MessageCommandsContext,
  type MessageCommands,
  type MessageDialog,
} from './actions/messageCommands';
import { MessageDialogs } from './actions/MessageDialogs';
import { useSetComposerOptions } from './composer/composerStore';
import { PromptInput } from './composer/PromptInput';
import { usePromptPosition } from './composer/usePromptPosition';
import { MessageList } from './list/MessageList';
import { NewConversationIntro } from './NewConversationIntro';
import { useMessageFocus } from './useMessageFocus';

interface ConversationViewProps {
  conversationId: string;
  tree: ConversationTree;
  focusMessageId: string | undefined;
}

export const ConversationView = memo(function ConversationView({
  conversationId,
  tree,
  focusMessageId,
}: ConversationViewProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const bottomInset = useSafeAreaInsets().bottom;
  const setComposerOptions = useSetComposerOptions(conversationId);
  const position = usePromptPosition(conversationId, tree);
  const focus = useMessageFocus(conversationId, tree, position, focusMessageId);

  // Any request ends a branch or edit in progress, including one from Regenerate or Compare.
  const isSending = useIsSending(conversationId);
  useEffect(() => {
    if (isSending) {
      setComposerOptions({ target: null });
    }
  }, [isSending, setComposerOptions]);

  // `dialog` outlives `isDialogOpen`, because a sheet runs its action after it has closed.
  const [dialog, setDialog] = useState<MessageDialog>();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const dialogMessage = dialog && tree.messagesById.get(dialog.messageId);

  const commands = useMemo(
    (): MessageCommands => ({
      openDialog(nextDialog) {
        setDialog(nextDialog);
        setIsDialogOpen(true);
      },
      setComposerTarget(nextTarget) {
        setComposerOptions({ target: nextTarget });
        inputRef.current?.focus();
      },
    }),
    [setComposerOptions],
  );

  return (
    <MessageCommandsContext value={commands}>
      {/* The keyboard covers the home indicator, so the negative offset takes that inset back. */}
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-bottomInset}
        style={styles.container}
      >
        {position.lastMessage ? (
          <MessageList
            key={focus.requestCount}
            tree={tree}
            lastMessage={position.lastMessage}
            isForking={position.type !== 'continue'}
            focusedMessageId={focus.messageId}
          />
        ) : (
          <NewConversationIntro
            conversationId={conversationId}
            position={position}
            inputRef={inputRef}
          />
        )}
        <View style={[styles.composer, { paddingBottom: bottomInset + spacing.sm }]}>
          <View style={styles.trayPill}>
            <MergeTrayPill conversationId={conversationId} tree={tree} />
          </View>
          <PromptInput conversationId={conversationId} position={position} inputRef={inputRef} />
        </View>
      </KeyboardAvoidingView>
      {dialogMessage && (
        <MessageDialogs
          tree={tree}
          message={dialogMessage}
          type={dialog.type}
          isOpen={isDialogOpen}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </MessageCommandsContext>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Above the keyboard of a small phone, the input shrinks so that Send stays visible.
  composer: { flexShrink: 1 },
  trayPill: { alignItems: 'center' },
});
