import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { ReplyEvent } from '../../api/replyApi';
import type { Message } from '../../api/schema';
import { invalidateBillingQueries } from '../../billing/billingQueries';
import { runWhenIdle } from '../../common/runWhenIdle';
import { cacheMessage, getSnapshot, setSnapshot, syncConversation } from '../conversationQuery';
import type { ConversationSnapshot } from '../conversationSnapshot';
import { indexMessages } from '../messageIndex';
import { isReplyRunning } from '../replyStatus';
import { updateConversationList } from '../updateConversationList';
import { applyReplyEvent, type LiveReplies, type LiveReplyEvent } from './liveReplies';
import { mergeStartEvent } from './mergeStartEvent';

/** Where stream events are stored: text in `liveReplies`, and records in the query cache. */
export interface ReplyCache {
  queryClient: QueryClient;
  liveReplies: StoreApi<LiveReplies>;
}

export function storeReplyEvent(
  { queryClient, liveReplies }: ReplyCache,
  conversationId: string,
  event: ReplyEvent | LiveReplyEvent,
): void {
  switch (event.type) {
    case 'start':
      setSnapshot(queryClient, mergeStartEvent(getSnapshot(queryClient, conversationId), event));
      refreshQueries(queryClient, conversationId);
      break;
    case 'done':
      cacheMessage(queryClient, event.message);
      // A comparison is refreshed once, after its last answer.
      if (!isComparisonRunning(queryClient, event.message)) {
        runWhenIdle(() => refreshQueries(queryClient, conversationId));
      }
      break;
    case 'error':
      if (event.reply) {
        cacheMessage(queryClient, event.reply);
      }
      refreshQueries(queryClient, conversationId);
      break;
    default:
      liveReplies.setState((replies) => applyReplyEvent(replies, event));
  }
}

function isComparisonRunning(
  queryClient: QueryClient,
  { conversationId, compareGroupId }: Message,
): boolean {
  const messages = getSnapshot(queryClient, conversationId)?.messages ?? [];
  return (
    compareGroupId !== null &&
    messages.some((message) => message.compareGroupId === compareGroupId && isReplyRunning(message))
  );
}

/** Refetches what a reply changes besides its own message, such as the preview and the balance. */
function refreshQueries(queryClient: QueryClient, conversationId: string): void {
  void syncConversation(queryClient, conversationId).then(() =>
    updateConversationList(queryClient, conversationId),
  );
  // These refetches are not urgent, so they start after the event has rendered.
  runWhenIdle(() => void invalidateBillingQueries(queryClient));
}

/** Drops the live text of the replies that `snapshot` holds in their final form. */
export function releaseFinishedReplies(
  { liveReplies }: ReplyCache,
  snapshot: ConversationSnapshot,
): void {
  const { messagesById } = indexMessages(snapshot.messages);
  const runningEntries = Object.entries(liveReplies.getState()).filter(([replyId]) => {
    const reply = messagesById.get(replyId);
    return !reply || isReplyRunning(reply);
  });
  liveReplies.setState(Object.fromEntries(runningEntries), true);
}
