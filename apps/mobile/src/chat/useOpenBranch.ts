import { useCallback } from 'react';

import { useSwitchBranch } from '../messages/useSwitchBranch';
import { useSetComposerOptions } from './composer/composerStore';

/** Returns a function that shows `messageId`'s branch, and cancels a branch or edit in progress. */
export function useOpenBranch(conversationId: string): (messageId: string) => void {
  const switchBranch = useSwitchBranch(conversationId);
  const setComposerOptions = useSetComposerOptions(conversationId);

  return useCallback(
    (messageId) => {
      setComposerOptions({ target: null });
      switchBranch(messageId);
    },
    [setComposerOptions, switchBranch],
  );
}
