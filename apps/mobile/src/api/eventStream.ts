import { AxiosError, CanceledError, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import { createParser, type EventSourceMessage } from 'eventsource-parser';

import type { ApiClient } from './apiClient';

/** The server sends a ping every 15 s, so this much silence means that the connection is lost. */
const IDLE_TIMEOUT_MS = 25_000;
const HTTP_OK = 200;

export interface EventStreamHandlers {
  /** Called once, when the first bytes of a successful response arrive. */
  onOpen: () => void;
  onEvent: (event: EventSourceMessage) => void;
}

/**
 * Reads server-sent events until the server ends the response. It goes through `apiClient`, so it
 * is authenticated and fails like any other request.
 */
export async function readEventStream(
  apiClient: ApiClient,
  config: AxiosRequestConfig,
  handlers: EventStreamHandlers,
): Promise<void> {
  await apiClient.request({
    ...config,
    headers: { Accept: 'text/event-stream' },
    adapter: createEventStreamAdapter(apiClient.getUri(config), handlers),
  });
}

/**
 * React Native's `fetch` does not stream, and axios's own adapter throttles progress events.
 * `request.timeout` stays 0, because on Android it limits the whole response.
 */
function createEventStreamAdapter(url: string, handlers: EventStreamHandlers): AxiosAdapter {
  return (config) =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      const readNewText = createResponseReader(request, handlers);
      let idleTimer: ReturnType<typeof setTimeout> | undefined;

      function abortRequest(error: AxiosError): void {
        clearTimeout(idleTimer);
        request.abort();
        reject(error);
      }

      function restartIdleTimer(): void {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(
          () => abortRequest(new AxiosError(`No data arrived for ${IDLE_TIMEOUT_MS} ms`)),
          IDLE_TIMEOUT_MS,
        );
      }

      // React Native delivers a response incrementally only if `onprogress` is set before `send`.
      request.onprogress = () => {
        restartIdleTimer();
        readNewText();
      };
      request.onerror = () => abortRequest(new AxiosError('The connection failed'));
      // React Native reports the operating system's own timeouts here, not as errors.
      request.ontimeout = () => abortRequest(new AxiosError('The connection timed out'));
      request.onload = () => {
        clearTimeout(idleTimer);
        readNewText();
        const { status, statusText } = request;
        const response = { status, statusText, headers: {}, config, data: null };
        if (status === HTTP_OK) {
          resolve(response);
        } else {
          const errorResponse = { ...response, data: request.responseText };
          reject(new AxiosError(`Status ${status}`, undefined, config, request, errorResponse));
        }
      };
      config.signal?.addEventListener?.('abort', () => abortRequest(new CanceledError()));

      request.open(config.method?.toUpperCase() ?? 'GET', url);
      for (const [name, value] of Object.entries(config.headers.toJSON(true))) {
        request.setRequestHeader(name, value);
      }
      restartIdleTimer();
      request.send((config.data as string | undefined) ?? null);
    });
}

/** Returns a function that parses the part of `request.responseText` that it has not yet seen. */
function createResponseReader(
  request: XMLHttpRequest,
  { onOpen, onEvent }: EventStreamHandlers,
): () => void {
  const parser = createParser({ onEvent });
  let readLength = 0;

  return () => {
    const newText = request.status === HTTP_OK ? request.responseText.slice(readLength) : '';
    if (readLength === 0 && newText !== '') {
      onOpen();
    }
    readLength += newText.length;
    parser.feed(newText);
  };
}
