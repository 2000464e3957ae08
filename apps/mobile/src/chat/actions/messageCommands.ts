import { createContext } from 'react';

import { useRequiredContext } from '../../common/useRequiredContext';
import type { ComposerTarget } from '../composer/composerStore';

export interface MessageDialog {
  type: 'actions' | 'regenerate' | 'selectText' | 'saveToMemory' | 'report';
  messageId: string;
}

/** What a row can ask of its screen. The value is stable, so it never makes a row render. */
export interface MessageCommands {
  openDialog: (dialog: MessageDialog) => void;
  /** Points the composer at a message and focuses it. */
  setComposerTarget: (target: ComposerTarget) => void;
}

export const MessageCommandsContext = createContext<MessageCommands | null>(null);

export function useMessageCommands(): MessageCommands {
  return useRequiredContext(MessageCommandsContext, 'ConversationView');
}
