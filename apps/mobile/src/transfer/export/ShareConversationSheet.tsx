import { ActionSheet, showToast } from '@branchlight/design';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Conversation } from '../../api/schema';
import { showErrorToast } from '../../api/showErrorToast';
import { useConversationTree } from '../../messages/useConversationTree';
import { useNativeServices } from '../../native/NativeServicesProvider';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { createFileName } from './createFileName';
import { formatBranchMarkdown } from './formatBranchMarkdown';
import { useShareExport } from './useShareExport';

interface ShareConversationSheetProps {
  conversation: Conversation;
  isOpen: boolean;
  onClose: () => void;
}

/** Mounts on first use, because the sheet downloads the conversation. */
export function ShareConversationSheet(props: ShareConversationSheetProps): ReactNode {
  const { conversation, isOpen } = props;
  const [openedConversationId, setOpenedConversationId] = useState<string | null>(null);
  if (isOpen && openedConversationId !== conversation.id) {
    setOpenedConversationId(conversation.id);
  }
  return openedConversationId === conversation.id && <ShareActionSheet {...props} />;
}

function ShareActionSheet({
  conversation,
  isOpen,
  onClose,
}: ShareConversationSheetProps): ReactElement {
  const { clipboard, sharing } = useNativeServices();
  const { tree, status } = useConversationTree(conversation.id);
  const exportMutation = useShareExport();
  const isOffline = useConnectionStatus() !== 'online';
  const isDownloaded = tree?.isComplete ?? false;
  const isDownloading = !isOffline && (status === 'loading' || status === 'ready');
  const downloadNote = isDownloading ? 'Downloading this chat…' : 'This chat isn’t downloaded.';

  function getMarkdown(): string {
    return tree ? formatBranchMarkdown(tree, conversation.title) : '';
  }

  function shareMarkdown(): void {
    const name = createFileName(conversation.title, 'md');
    sharing
      .shareTextFile({ name, mimeType: 'text/markdown', text: getMarkdown() })
      .catch(showErrorToast);
  }

  function copyMarkdown(): void {
    clipboard.copyText(getMarkdown());
    showToast({ type: 'success', title: 'Branch copied' });
  }

  function exportConversation(): void {
    showToast({ type: 'info', title: 'Preparing your export…' });
    exportMutation.mutate(conversation);
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      title="Share"
      subtitle="Attachments are listed by name only."
      actions={[
        {
          label: 'Share this branch',
          description: isDownloaded ? 'A Markdown file with model names and sources' : downloadNote,
          icon: 'file-document-outline',
          disabled: !isDownloaded,
          onPress: shareMarkdown,
        },
        {
          label: 'Copy this branch',
          description: isDownloaded ? 'The same text, to paste anywhere' : downloadNote,
          icon: 'content-copy',
          disabled: !isDownloaded,
          onPress: copyMarkdown,
        },
        {
          label: 'Export the whole chat',
          description: isOffline
            ? 'Needs a connection.'
            : 'A JSON file with every branch, the persona and the memory saved from this chat',
          icon: 'source-branch',
          disabled: isOffline || exportMutation.isPending,
          onPress: exportConversation,
        },
      ]}
      onClose={onClose}
    />
  );
}
