import { useKeyedState } from '@branchlight/design';
import { startTransition, useLayoutEffect } from 'react';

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
  /** The steps end at this length, and one step removes any text beyond it. */
  maxTotalLength?: number;
}

/** A run of the code units that emoji consist of: surrogates, symbols, joiner and selector. */
const EMOJI_UNITS = /(?:[\ud800-\udfff]|[\u2600-\u27bf]|\u200d|\ufe0f)*/y;

/** Returns the first `length` characters of `text`, extended so that no emoji is split. */
function getPrefix(text: string, length: number): string {
  EMOJI_UNITS.lastIndex = length;
  const emojiUnits = EMOJI_UNITS.exec(text)?.[0] ?? '';
  return text.slice(0, length + emojiUnits.length);
}

/** Returns undefined for a running reply whose live text has not started or has been released. */
function findText(liveReplies: LiveReplies, reply: Message): string | undefined {
  const liveReply = liveReplies[reply.id];
  return isReplyRunning(reply) ? liveReply && (liveReply.text || reply.content) : reply.content;
}

/**
 * Follows a reply's text in interruptible renders. The text is copied into state, because React
 * renders an external store's changes synchronously. A finished reply is whole at once, unless it has
 * a `maxInitialLength`, a `maxStepLength` or a `maxTotalLength`.
 */
export function useReplyText(
  reply: Message,
  {
    maxInitialLength = Infinity,
    minStepLength = 1,
    maxStepLength = Infinity,
    maxTotalLength = Infinity,
  }: TextStepLimits,
): string {
  const store = useAccountStoreApi(liveReplyStore);
  const [text, setText] = useKeyedState(reply.id, () =>
    getPrefix(findText(store.getState(), reply) ?? reply.content, maxInitialLength),
  );

  // React reports over 50 consecutive updates from `useEffect` as an infinite loop.
  useLayoutEffect(() => {
    function renderNextStep(): void {
      const fullText = findText(store.getState(), reply) ?? text;
      const remainingLength = fullText.length - text.length;
      const isStepTooShort = Math.min(remainingLength, maxStepLength) < minStepLength;
      // This runs for each token of every reply, so it returns before it copies any text.
      if (isReplyRunning(reply) && remainingLength > 0 && isStepTooShort) {
        return;
      }
      const nextText = getPrefix(fullText, Math.min(text.length + maxStepLength, maxTotalLength));
      if (nextText !== text) {
        startTransition(() => setText(nextText));
      }
    }
    renderNextStep();
    return isReplyRunning(reply) ? store.subscribe(renderNextStep) : undefined;
  }, [store, reply, text, setText, minStepLength, maxStepLength, maxTotalLength]);

  const hasLimit = Math.min(maxInitialLength, maxStepLength, maxTotalLength) < Infinity;
  return isReplyRunning(reply) || hasLimit ? text : reply.content;
}
