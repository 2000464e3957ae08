import type { AxiosRequestConfig } from 'axios';

import type { ApiClient } from './apiClient';
import { readEventStream } from './eventStream';
import type {
  DoneEvent,
  ErrorEvent,
  Message,
  ReasoningEvent,
  RetryRequest,
  SendRequest,
  StartEvent,
  TokenEvent,
} from './schema';

/** An event's data, with the event's name as `type`. */
export type ReplyEvent =
  | ({ type: 'start' } & StartEvent)
  | ({ type: 'reasoning' } & ReasoningEvent)
  | ({ type: 'token' } & TokenEvent)
  | ({ type: 'done' } & DoneEvent)
  | ({ type: 'error' } & ErrorEvent);

export interface ReplyStreamOptions {
  signal: AbortSignal;
  onOpen: () => void;
  onEvent: (event: ReplyEvent) => void;
}

export function sendPrompt(
  apiClient: ApiClient,
  request: SendRequest,
  options: ReplyStreamOptions,
): Promise<void> {
  const config = { method: 'post', url: '/messages/stream', data: request };
  return readReplyEvents(apiClient, config, options);
}

export function retryReply(
  apiClient: ApiClient,
  replyId: string,
  request: RetryRequest,
  options: ReplyStreamOptions,
): Promise<void> {
  const config = { method: 'post', url: `/messages/${replyId}/retry`, data: request };
  return readReplyEvents(apiClient, config, options);
}

/** Streams each reply again from its first character. */
export function resumeReplies(
  apiClient: ApiClient,
  replyIds: string[],
  options: ReplyStreamOptions,
): Promise<void> {
  const config = {
    url: '/messages/stream',
    params: { messageId: replyIds },
    paramsSerializer: { indexes: null },
  };
  return readReplyEvents(apiClient, config, options);
}

export async function cancelReply(apiClient: ApiClient, replyId: string): Promise<Message> {
  return (await apiClient.post<Message>(`/messages/${replyId}/cancel`)).data;
}

function readReplyEvents(
  apiClient: ApiClient,
  config: AxiosRequestConfig,
  { signal, onOpen, onEvent }: ReplyStreamOptions,
): Promise<void> {
  return readEventStream(
    apiClient,
    { ...config, signal },
    {
      onOpen,
      onEvent: ({ event, data }) => onEvent({ ...JSON.parse(data), type: event } as ReplyEvent),
    },
  );
}
