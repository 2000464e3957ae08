import type { ReactElement } from 'react';

import type { Message } from '../../api/schema';
import { skipRendersWhileClosed } from '../../common/skipRendersWhileClosed';
import { ReportSheet } from '../../feedback/ReportSheet';
import { SaveToMemorySheet } from '../../memory/SaveToMemorySheet';
import { getUncitedContent } from '../../merge/getUncitedContent';
import type { ConversationTree } from '../../messages/conversationTree';
import { MessageActionSheet } from './MessageActionSheet';
import type { MessageDialog } from './messageCommands';
import { RegenerateSheet } from './RegenerateSheet';
import { TextSelectionSheet } from './TextSelectionSheet';

interface MessageDialogsProps {
  tree: ConversationTree;
  message: Message;
  type: MessageDialog['type'];
  isOpen: boolean;
  onClose: () => void;
}

/** Shows the sheet that a row asked for. */
export const MessageDialogs = skipRendersWhileClosed(function MessageDialogs({
  tree,
  message,
  type,
  isOpen,
  onClose,
}: MessageDialogsProps): ReactElement {
  switch (type) {
    case 'actions':
      return <MessageActionSheet tree={tree} message={message} isOpen={isOpen} onClose={onClose} />;
    case 'regenerate':
      return <RegenerateSheet message={message} isOpen={isOpen} onClose={onClose} />;
    case 'selectText':
      return (
        <TextSelectionSheet
          text={getUncitedContent(tree, message)}
          isMarkdown={message.role !== 'user'}
          isOpen={isOpen}
          onClose={onClose}
        />
      );
    case 'saveToMemory':
      return (
        <SaveToMemorySheet
          message={isOpen ? message : null}
          conversationTitle={tree.conversation?.title ?? ''}
          onClose={onClose}
        />
      );
    case 'report':
      return <ReportSheet replyId={isOpen ? message.id : null} onClose={onClose} />;
  }
});
