import type { ReplyEvent } from '../../api/replyApi';
import { defineAccountStore } from '../../offline/accountStores';

export interface LiveReply {
  text: string;
  /** How much of `text` the current connection has delivered. A new connection starts from 0. */
  receivedLength: number;
  isReasoning: boolean;
  isDisconnected: boolean;
}

export type LiveReplyEvent =
  | Extract<ReplyEvent, { type: 'token' | 'reasoning' }>
  | { type: 'connected' | 'disconnected'; messageId: string };

/** Keyed by message id. */
export type LiveReplies = Record<string, LiveReply | undefined>;

const WAITING_REPLY: LiveReply = {
  text: '',
  receivedLength: 0,
  isReasoning: false,
  isDisconnected: false,
};

/** Running replies live outside the query cache, so that a token renders only its own reply. */
export const liveReplyStore = defineAccountStore<LiveReplies>({ initialState: {} });

export function getLiveReply(replies: LiveReplies, replyId: string): LiveReply {
  return replies[replyId] ?? WAITING_REPLY;
}

export function applyReplyEvent(replies: LiveReplies, event: LiveReplyEvent): LiveReplies {
  const reply = getLiveReply(replies, event.messageId);
  return { ...replies, [event.messageId]: { ...reply, ...getChanges(reply, event) } };
}

function getChanges(reply: LiveReply, event: LiveReplyEvent): Partial<LiveReply> {
  switch (event.type) {
    case 'connected':
      return { isDisconnected: false, receivedLength: 0 };
    case 'disconnected':
      return { isDisconnected: true };
    case 'reasoning':
      return { isReasoning: true };
    case 'token': {
      const replayedLength = reply.text.length - reply.receivedLength;
      return {
        text: reply.text + event.text.slice(replayedLength),
        receivedLength: reply.receivedLength + event.text.length,
        isReasoning: false,
      };
    }
  }
}
