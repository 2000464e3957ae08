import { createThemedStyles, radius, sizes, spacing, TextInput } from '@branchlight/design';
import { memo, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useWindowDimensions, View, type TextInput as NativeTextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { Message } from '../../api/schema';
import { DraftAttachmentList } from '../../attachments/DraftAttachmentList';
import { useRequireConsent } from '../../consent/useRequireConsent';
import { isReplyRunning } from '../../messages/replyStatus';
import { useIsSending } from '../../messages/sending/pendingMessages';
import { isPromptTooLong, PromptLengthError } from '../../messages/sending/PromptLengthError';
import { usePromptDraft } from '../../messages/sending/usePromptDraft';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { DictationButton } from '../../voice/DictationButton';
import { DictationStatus } from '../../voice/DictationStatus';
import { useDictation } from '../../voice/useDictation';
import { PositionBanner } from './PositionBanner';
import { PromptOptions } from './PromptOptions';
import { SendButton } from './SendButton';
import { useBlurOnKeyboardHide } from './useBlurOnKeyboardHide';
import { useComposerModel } from './useComposerModel';
import type { PromptPosition } from './usePromptPosition';
import { useSubmitPrompt } from './useSubmitPrompt';

interface PromptInputProps {
  conversationId: string;
  position: PromptPosition;
  inputRef: RefObject<NativeTextInput | null>;
}

interface PromptEditorProps extends Omit<PromptInputProps, 'position'> {
  draftKey: string;
  banner: ReactNode;
  runningReply: Message | undefined;
  getPosition: () => PromptPosition;
}

/** The input grows to this share of the window, which leaves room for the keyboard. */
const MAX_INPUT_HEIGHT_RATIO = 0.22;

export const PromptInput = memo(function PromptInput({
  conversationId,
  position,
  inputRef,
}: PromptInputProps): ReactElement {
  const { type, lastMessage, draftKey } = position;
  const getPosition = useLatestCallback(() => position);

  return (
    <PromptEditor
      conversationId={conversationId}
      inputRef={inputRef}
      draftKey={draftKey}
      banner={
        type !== 'continue' && lastMessage && <PositionBanner type={type} message={lastMessage} />
      }
      runningReply={lastMessage && isReplyRunning(lastMessage) ? lastMessage : undefined}
      getPosition={getPosition}
    />
  );
});

/** Reads the position only when it sends, so that a branch switch does not render it. */
const PromptEditor = memo(function PromptEditor({
  conversationId,
  inputRef,
  draftKey,
  banner,
  runningReply,
  getPosition,
}: PromptEditorProps): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_INPUT_HEIGHT_RATIO;
  const isOffline = useConnectionStatus() !== 'online';
  const isSending = useIsSending(conversationId);
  const { text, setText } = usePromptDraft(draftKey);
  const isTooLong = isPromptTooLong(text);
  const dictation = useDictation({ text, onChangeText: setText });
  const model = useComposerModel(conversationId);
  const { isDraftReady, submitPrompt } = useSubmitPrompt(conversationId, draftKey, model);
  const placeholder = model.generatesImage ? 'Describe the image' : 'Message';
  const requireConsent = useRequireConsent();
  useBlurOnKeyboardHide(inputRef);

  function handleSend(): void {
    const position = getPosition();
    dictation.cancel();
    requireConsent(() => void submitPrompt(position));
  }

  return (
    <View style={styles.frame}>
      {banner}
      <DraftAttachmentList draftKey={draftKey} />
      <DictationStatus dictation={dictation} />
      {isTooLong && <PromptLengthError />}
      <TextInput
        ref={inputRef}
        aria-label="Message"
        aria-disabled={isOffline}
        placeholder={isOffline ? 'Connect to send a message' : placeholder}
        multiline
        readOnly={isOffline}
        value={text}
        onChangeText={setText}
        style={[styles.input, { maxHeight }]}
      />
      <View style={styles.toolbar}>
        <PromptOptions conversationId={conversationId} draftKey={draftKey} disabled={isOffline} />
        <View style={styles.spacer} />
        <DictationButton dictation={dictation} isDisabled={isOffline} />
        <SendButton
          runningReply={runningReply}
          isDraftReady={isDraftReady && !isTooLong}
          disabled={isOffline || isSending}
          onSend={handleSend}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexShrink: 1,
    marginHorizontal: spacing.md,
    borderRadius: radius.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    marginTop: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  spacer: { flex: 1 },
}));
