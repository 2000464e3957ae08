import { startTransition, useEffect, useState } from 'react';

import type { Message } from '../../api/schema';
import { useAccountStoreApi } from '../../offline/accountStores';
import { isReplyRunning } from '../replyStatus';
import { liveReplyStore, type LiveReplies } from '../streaming/liveReplies';

/** Returns undefined for a running reply whose live text has not started or has been released. */
function findText(liveReplies: LiveReplies, reply: Message): string | undefined {
  const liveReply = liveReplies[reply.id];
  return isReplyRunning(reply) ? liveReply && (liveReply.text || reply.content) : reply.content;
}

/**
 * Follows a reply's text in interruptible renders that each add at most `maxStepLength` characters.
 * The text is copied into state, because React renders an external store's changes synchronously.
 */
export function useReplyText(reply: Message, maxStepLength: number): string {
  const store = useAccountStoreApi(liveReplyStore);
  const [text, setText] = useState(() => findText(store.getState(), reply) ?? reply.content);

  useEffect(() => {
    function renderNextStep(): void {
      const nextText = findText(store.getState(), reply)?.slice(0, text.length + maxStepLength);
      if (nextText !== undefined && nextText !== text) {
        startTransition(() => setText(nextText));
      }
    }
    renderNextStep();
    return isReplyRunning(reply) ? store.subscribe(renderNextStep) : undefined;
  }, [store, reply, text, maxStepLength]);

  return text;
}
