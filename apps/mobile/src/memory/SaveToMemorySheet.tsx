import { showToast } from '@branchlight/design';
import { convertToPlainText, removeCitations } from '@branchlight/design/markdown';
import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import type { Message } from '../api/schema';
import { useQueueEdit } from '../offline/editQueue';
import { MemoryEditorSheet } from './MemoryEditorSheet';
import { useIsMemoryEnabled } from './useMemory';

interface SaveToMemorySheetProps {
  /** The sheet is open while this is not null. */
  message: Message | null;
  conversationTitle: string;
  onClose: () => void;
}

export function SaveToMemorySheet({
  message,
  conversationTitle,
  onClose,
}: SaveToMemorySheetProps): ReactElement {
  const queueEdit = useQueueEdit();
  const isMemoryEnabled = useIsMemoryEnabled();

  function saveItem(text: string): void {
    queueEdit({
      type: 'createMemory',
      memoryId: createUuid(),
      text,
      sourceConversationId: message?.conversationId ?? null,
      sourceConversationTitle: conversationTitle,
    });
    showToast({
      type: 'success',
      title: 'Saved to memory',
      message: isMemoryEnabled ? undefined : 'Turn memory on in the Memory tab to use it.',
    });
  }

  return (
    <MemoryEditorSheet
      title="Save to memory"
      initialText={message ? getPlainText(message) : undefined}
      onSave={saveItem}
      onClose={onClose}
    />
  );
}

function getPlainText({ role, content }: Message): string {
  return role === 'user' ? content : convertToPlainText(removeCitations(content));
}
