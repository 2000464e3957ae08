import { focusManager, onlineManager } from '@tanstack/react-query';

import type { ApiClient } from '../../api/apiClient';
import { ApiError, hasErrorCode } from '../../api/apiError';
import { resumeReplies, type ReplyEvent, type ReplyStreamOptions } from '../../api/replyApi';
import { listSnapshots, subscribeToSnapshots } from '../cachedSnapshots';
import { syncConversation } from '../conversationQuery';
import type { ConversationSnapshot } from '../conversationSnapshot';
import { isReplyRunning } from '../replyStatus';
import { releaseFinishedReplies, storeReplyEvent, type ReplyCache } from './replyCache';

const INITIAL_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 8000;

interface ReplyStream {
  conversationId: string;
  replyIds: string[];
  openStream: (options: ReplyStreamOptions) => Promise<void>;
}

type Connection = ReplyStream & {
  controller: AbortController;
  /** Set until the server accepts the request that starts the replies. */
  onStart?: () => void;
};

/**
 * Keeps one connection open for every running reply in the query cache, whichever screen is shown.
 * That one rule covers a lost connection, a restart, a merge and a reply from another device.
 */
export class ReplyStreamManager {
  private readonly connectionsByReplyId = new Map<string, Connection>();
  private reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly apiClient: ApiClient,
    private readonly cache: ReplyCache,
  ) {}

  /** Manages connections until the returned function is called, which closes them all. */
  activate(): () => void {
    const unsubscribeFunctions = [
      subscribeToSnapshots(this.cache.queryClient, (snapshot) => {
        releaseFinishedReplies(this.cache, snapshot);
        this.resumeConversation(snapshot);
      }),
      // A socket can die without an error while the app is suspended or the network changes.
      focusManager.subscribe((isFocused) => isFocused && this.replaceConnections()),
      onlineManager.subscribe(() => this.replaceConnections()),
    ];
    this.resumeAllConversations();

    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      this.connectionsByReplyId.forEach((connection) => this.closeConnection(connection));
      clearTimeout(this.reconnectTimer);
    };
  }

  /** Resolves once the server has accepted the request and its messages are in the cache. */
  startReplies(stream: ReplyStream): Promise<void> {
    return new Promise((resolve, reject) => {
      this.readStream(stream, resolve).then(
        () => reject(new ApiError('network_error', 'The stream ended before its start event')),
        reject,
      );
    });
  }

  private async readStream(stream: ReplyStream, onStart?: () => void): Promise<void> {
    const connection = { ...stream, controller: new AbortController(), onStart };
    stream.replyIds.forEach((replyId) => this.connectionsByReplyId.set(replyId, connection));
    try {
      await stream.openStream({
        signal: connection.controller.signal,
        onOpen: () => this.reportConnectionState(connection, 'connected'),
        onEvent: (event) => this.handleEvent(connection, event),
      });
    } finally {
      this.closeConnection(connection);
    }
  }

  private handleEvent(connection: Connection, event: ReplyEvent): void {
    storeReplyEvent(this.cache, connection.conversationId, event);
    this.reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
    if (event.type === 'start') {
      connection.onStart?.();
      connection.onStart = undefined;
    } else if (event.type === 'done' || event.type === 'error') {
      this.connectionsByReplyId.delete(event.messageId);
    }
  }

  private closeConnection(connection: Connection): void {
    const unfinishedReplyIds = this.getUnfinishedReplyIds(connection);
    if (unfinishedReplyIds.length > 0) {
      this.reportConnectionState(connection, 'disconnected');
      unfinishedReplyIds.forEach((replyId) => this.connectionsByReplyId.delete(replyId));
      connection.controller.abort();
      this.scheduleReconnect();
    }
  }

  private reportConnectionState(connection: Connection, type: 'connected' | 'disconnected'): void {
    for (const messageId of this.getUnfinishedReplyIds(connection)) {
      storeReplyEvent(this.cache, connection.conversationId, { type, messageId });
    }
  }

  private getUnfinishedReplyIds(connection: Connection): string[] {
    return connection.replyIds.filter((id) => this.connectionsByReplyId.get(id) === connection);
  }

  private scheduleReconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => this.resumeAllConversations(), this.reconnectDelayMs);
    this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  private replaceConnections(): void {
    for (const connection of this.connectionsByReplyId.values()) {
      if (!connection.onStart) {
        this.closeConnection(connection);
      }
    }
    this.resumeAllConversations();
  }

  private resumeAllConversations(): void {
    listSnapshots(this.cache.queryClient).forEach((snapshot) => this.resumeConversation(snapshot));
  }

  private resumeConversation({ conversation, messages }: ConversationSnapshot): void {
    const replyIds = messages
      .filter((message) => isReplyRunning(message) && !this.connectionsByReplyId.has(message.id))
      .map((reply) => reply.id);
    if (replyIds.length === 0 || !onlineManager.isOnline()) {
      return;
    }
    this.readStream({
      conversationId: conversation.id,
      replyIds,
      openStream: (options) => resumeReplies(this.apiClient, replyIds, options),
    }).catch((error: unknown) => {
      // Every failure schedules a reconnect. A deleted reply must leave the cache before it.
      if (hasErrorCode(error, 'not_found')) {
        void syncConversation(this.cache.queryClient, conversation.id);
      }
    });
  }
}
