import { startTransition, useEffect, useState } from 'react';

import type { Message } from '../../api/schema';
import { useAccountStoreApi } from '../../offline/accountStores';
import { isReplyRunning } from '../replyStatus';
import { liveReplyStore, type LiveReplies } from '../streaming/liveReplies';

/** Limits on how many characters of a reply one render adds. */
export interface TextStepLimits {
  maxInitialLength?: number;
  /** While the reply runs, fewer new characters than this wait for more. */
  minStepLength?: number;
  /** With 0, no further text is rendered. */
  maxStepLength?: number;
}

/** Returns undefined for a running reply whose live text has not started or has been released. */
function findText(liveReplies: LiveReplies, reply: Message): string | undefined {
  const liveReply = liveReplies[reply.id];
  return isReplyRunning(reply) ? liveReply && (liveReply.text || reply.content) : reply.content;
}

/**
 * Follows a reply's text in interruptible renders. The text is copied into state, because React
 * renders an external store's changes synchronously.
 */
export function useReplyText(
  reply: Message,
  { maxInitialLength = Infinity, minStepLength = 0, maxStepLength = Infinity }: TextStepLimits,
): string {
  const store = useAccountStoreApi(liveReplyStore);
  const [text, setText] = useState(() =>
    (findText(store.getState(), reply) ?? reply.content).slice(0, maxInitialLength),
  );

  useEffect(() => {
    function renderNextStep(): void {
      const nextText =
        findText(store.getState(), reply)?.slice(0, text.length + maxStepLength) ?? text;
      const stepLength = nextText.length - text.length;
      const isStepTooShort = isReplyRunning(reply) && stepLength > 0 && stepLength < minStepLength;
      if (nextText !== text && !isStepTooShort) {
        startTransition(() => setText(nextText));
      }
    }
    renderNextStep();
    return isReplyRunning(reply) ? store.subscribe(renderNextStep) : undefined;
  }, [store, reply, text, minStepLength, maxStepLength]);

  return text;
}
