import { Button } from '@branchlight/design';
import type { ReactElement } from 'react';

import type { Message } from '../../api/schema';
import { useSendPrompt } from '../../messages/sending/useSendPrompt';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { useListedModelId } from '../composer/useComposerModel';

interface ContinueButtonProps {
  reply: Message;
}

const CONTINUE_PROMPT = { content: 'Continue from where you stopped.' };

export function ContinueButton({ reply }: ContinueButtonProps): ReactElement {
  const { mutate: sendPrompt } = useSendPrompt(reply.conversationId);
  const modelId = useListedModelId(reply.modelId);
  const isOffline = useConnectionStatus() !== 'online';

  return (
    <Button
      label="Continue"
      size="compact"
      variant={reply.finishReason === 'length' ? 'primary' : 'secondary'}
      disabled={isOffline}
      onPress={() =>
        sendPrompt({ parentId: reply.id, prompt: CONTINUE_PROMPT, modelIds: [modelId] })
      }
    />
  );
}
