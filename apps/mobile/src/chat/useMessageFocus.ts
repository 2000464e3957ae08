import { useEffect, useState } from 'react';

import type { ConversationTree } from '../messages/conversationTree';
import { getPath } from '../messages/treeTraversal';
import { useStackNavigation } from '../navigation/routes';
import type { PromptPosition } from './composer/usePromptPosition';
import { useOpenBranch } from './useOpenBranch';

interface MessageFocus {
  messageId: string | null;
  /** Increases with each request, also when it names the same message again. */
  requestCount: number;
}

/**
 * Serves the route's `focusMessageId`: waits for the message to download, switches to its branch
 * if the path does not contain it, and then clears the parameter.
 */
export function useMessageFocus(
  conversationId: string,
  tree: ConversationTree,
  position: PromptPosition,
  requestedId: string | undefined,
): MessageFocus {
  const navigation = useStackNavigation();
  const openBranch = useOpenBranch(conversationId);
  const [focus, setFocus] = useState<MessageFocus>({ messageId: null, requestCount: 0 });
  const [servedId, setServedId] = useState<string>();

  const message = tree.messagesById.get(requestedId ?? '');
  const isShown =
    message && position.type === 'continue' && getPath(tree, tree.activeLeafId).includes(message);
  const shownId = isShown ? requestedId : undefined;
  if (shownId !== servedId) {
    setServedId(shownId);
    if (shownId) {
      setFocus({ messageId: shownId, requestCount: focus.requestCount + 1 });
    }
  }

  useEffect(() => {
    if (isShown) {
      navigation.setParams({ focusMessageId: undefined });
    } else if (message) {
      openBranch(message.id);
    }
  }, [message, isShown, navigation, openBranch]);

  return focus;
}
