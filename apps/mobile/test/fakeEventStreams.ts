import { act, waitFor } from '@testing-library/react-native';

/** The part of `XMLHttpRequest` that the event stream client uses, with controls for the server. */
export class FakeStreamRequest {
  method = '';
  url = '';
  headers: Record<string, string> = {};
  body;
  status = 0;
  responseText = '';
  isAborted = false;
  onprogress?: () => void;
  onload?: () => void;
  onerror?: () => void;

  open(method: string, url: string) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }

  send(body: string | null) {
    this.body = body && JSON.parse(body);
  }

  abort() {
    this.isAborted = true;
  }

  async emitText(text: string) {
    this.status = 200;
    this.responseText += text;
    await act(async () => this.onprogress?.());
  }

  async emitEvent(name: string, data: object) {
    await this.emitText(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
  }

  async emitToken(messageId: string, text: string) {
    await this.emitEvent('token', { messageId, modelId: null, text });
  }

  async endResponse() {
    await act(async () => this.onload?.());
  }

  async refuseRequest(status: number, code: string) {
    Object.assign(this, { status, responseText: JSON.stringify({ code, message: code }) });
    await this.endResponse();
  }

  async dropConnection() {
    await act(async () => this.onerror?.());
  }
}

/** Replaces the global `XMLHttpRequest` for the rest of the test file. */
export function installFakeEventStreams() {
  const requests: FakeStreamRequest[] = [];
  let takenCount = 0;

  globalThis.XMLHttpRequest = jest.fn(() => {
    const request = new FakeStreamRequest();
    requests.push(request);
    return request;
  });

  return {
    requests,
    /** Waits for the oldest request that has not been taken yet. */
    async takeRequest() {
      await waitFor(() => expect(requests.length).toBeGreaterThan(takenCount));
      takenCount += 1;
      return requests[takenCount - 1];
    },
  };
}
