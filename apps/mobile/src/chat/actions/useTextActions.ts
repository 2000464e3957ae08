import { showToast, type SheetAction } from '@branchlight/design';
import { convertToPlainText } from '@branchlight/design/markdown';

import type { Message } from '../../api/schema';
import { useNativeServices } from '../../native/NativeServicesProvider';
import { useMessageCommands } from './messageCommands';
import { useClipboard } from './useClipboard';

/** Returns the actions that take `text`, the exported text of `message`, out of the chat. */
export function useTextActions({ id: messageId, role }: Message, text: string): SheetAction[] {
  const { sharing } = useNativeServices();
  const { openDialog } = useMessageCommands();
  const copyText = useClipboard();

  function shareText(): void {
    const plainText = role === 'user' ? text : convertToPlainText(text);
    sharing
      .shareText(plainText)
      .catch(() => showToast({ type: 'error', title: 'Couldn’t share this' }));
  }

  if (text === '') {
    return [];
  }
  const copyActions: SheetAction[] =
    role === 'user'
      ? [{ label: 'Copy', icon: 'content-copy', onPress: () => copyText(text) }]
      : [
          {
            label: 'Copy as plain text',
            icon: 'content-copy',
            // Tabs let a table be pasted into a spreadsheet.
            onPress: () => copyText(convertToPlainText(text, '\t')),
          },
          {
            label: 'Copy as Markdown',
            icon: 'language-markdown-outline',
            onPress: () => copyText(text),
          },
        ];
  return [
    ...copyActions,
    {
      label: 'Select text',
      icon: 'cursor-text',
      onPress: () => openDialog({ type: 'selectText', messageId }),
    },
    { label: 'Share', icon: 'export-variant', onPress: shareText },
    {
      label: 'Save to memory',
      icon: 'bookmark-outline',
      onPress: () => openDialog({ type: 'saveToMemory', messageId }),
    },
  ];
}
