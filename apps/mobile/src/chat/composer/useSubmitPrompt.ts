import { Keyboard } from 'react-native';

import { useDraftAttachments } from '../../attachments/useDraftAttachments';
import { usePromptDraft } from '../../messages/sending/usePromptDraft';
import { useSendPrompt } from '../../messages/sending/useSendPrompt';
import { useSetComposerOptions } from './composerStore';
import type { ComposerModel } from './useComposerModel';
import type { PromptPosition } from './usePromptPosition';

interface PromptSubmitter {
  isDraftReady: boolean;
  submitPrompt: (position: PromptPosition) => Promise<void>;
}

/** Empties the composer at once, and refills it if the prompt is refused or cannot be sent. */
export function useSubmitPrompt(
  conversationId: string,
  draftKey: string,
  { modelId, generatesImage }: ComposerModel,
): PromptSubmitter {
  const draft = usePromptDraft(draftKey);
  const draftAttachments = useDraftAttachments(draftKey);
  const setOptions = useSetComposerOptions(conversationId);
  const { mutateAsync: sendPrompt } = useSendPrompt(conversationId);

  async function submitPrompt({ type, parentId, lastMessage }: PromptPosition): Promise<void> {
    const attachments = draftAttachments.storedAttachments;
    Keyboard.dismiss();
    draftAttachments.clear();

    const isAccepted = await draft.submitText((text) =>
      sendPrompt({
        parentId,
        prompt: { content: text.trimEnd(), attachments },
        modelIds: [modelId],
        startsBranch: type !== 'continue',
        generatesImage,
      }),
    );
    if (isAccepted) {
      // An image costs far more than text, so each one is requested explicitly.
      setOptions({ generatesImage: false });
      return;
    }
    draftAttachments.restore(attachments);
    if (type !== 'continue' && lastMessage) {
      setOptions({ target: { type, messageId: lastMessage.id } });
    }
  }

  const hasContent = draft.text.trim() !== '' || draftAttachments.count > 0;
  return { isDraftReady: hasContent && draftAttachments.isReady, submitPrompt };
}
