import type { ReactElement } from 'react';

import type { Message } from '../../api/schema';
import { useRequireConsent } from '../../consent/useRequireConsent';
import { useReplyOutput } from '../../messages/reply/useReplyOutput';
import { useSendPrompt } from '../../messages/sending/useSendPrompt';
import { ModelSelectionSheet } from '../../models/ModelSelectionSheet';

interface RegenerateSheetProps {
  /** A reply to generate a sibling of, or a prompt that has no reply. */
  message: Message;
  isOpen: boolean;
  onClose: () => void;
}

export function RegenerateSheet({ message, isOpen, onClose }: RegenerateSheetProps): ReactElement {
  const { mutate: sendPrompt } = useSendPrompt(message.conversationId);
  const requireConsent = useRequireConsent();
  const output = useReplyOutput(message);
  const isPrompt = message.role === 'user';

  function generateReply(modelId: string | null): void {
    sendPrompt({
      parentId: isPrompt ? message.id : message.parentId,
      modelIds: [modelId],
      generatesImage: output === 'image',
    });
  }

  return (
    <ModelSelectionSheet
      isOpen={isOpen}
      title={isPrompt ? 'Answer with' : 'Regenerate with'}
      output={output}
      onSelect={(modelId) => requireConsent(() => generateReply(modelId))}
      onClose={onClose}
    />
  );
}
