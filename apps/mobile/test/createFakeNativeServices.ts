import { createElement } from 'react';
import { View } from 'react-native';

import type { Billing } from '../src/native/billing';
import type { FileCache, FilePicker } from '../src/native/files';
import type { Identity } from '../src/native/identity';
import type { Links } from '../src/native/links';
import type { NativeServices } from '../src/native/nativeServices';
import type { PdfViewProps } from '../src/native/pdfView';
import type { Sharing } from '../src/native/sharing';
import type { Speech, SpeechErrorReason, SpeechListener } from '../src/native/speech';
import { createMemoryKeyValueStorage, createMemorySessionStorage } from './memoryStorage';

/** In-memory device services. Commands are Jest mocks, so tests can assert on or override them. */
export function createFakeNativeServices() {
  return {
    appearance: { setColorScheme: jest.fn() },
    billing: jest.mocked<Billing>({
      store: 'apple',
      listPacks: createAsyncMock([]),
      buy: createAsyncMock({ status: 'cancelled' as const }),
      restore: createAsyncMock([]),
      finish: createAsyncMock(undefined),
      subscribe: jest.fn(() => () => undefined),
    }),
    clipboard: { copyText: jest.fn() },
    fileCache: jest.mocked<FileCache>({
      loadFile: jest.fn(({ name, mimeType }) =>
        Promise.resolve({ uri: `file:///cache/${name}`, name, mimeType }),
      ),
      deleteFile: createAsyncMock(undefined),
      deleteSharedFile: createAsyncMock(undefined),
      clear: createAsyncMock(undefined),
    }),
    filePicker: jest.mocked<FilePicker>({
      takePhoto: createAsyncMock([]),
      pickPhotos: createAsyncMock([]),
      pickDocuments: createAsyncMock([]),
      createUploadForm: jest.fn(({ name, mimeType }) => {
        const form = new FormData();
        form.append('file', new Blob([name], { type: mimeType }), name);
        return Promise.resolve(form);
      }),
      releaseFile: createAsyncMock(undefined),
    }),
    haptics: { playEffect: jest.fn() },
    identity: jest.mocked<Identity>({ signIn: createAsyncMock({ idToken: 'test-id-token' }) }),
    keyValueStorage: createMemoryKeyValueStorage(),
    links: jest.mocked<Links>({
      openUrl: createAsyncMock(undefined),
      openAppSettings: createAsyncMock(undefined),
    }),
    network: createFakeNetwork(),
    PdfView: (props: PdfViewProps) => createElement(View, props),
    sessionStorage: createMemorySessionStorage(),
    sharing: jest.mocked<Sharing>({
      shareText: createAsyncMock(undefined),
      shareTextFile: createAsyncMock(undefined),
      shareLocalFile: createAsyncMock(undefined),
      shareRemoteFile: createAsyncMock(undefined),
    }),
    speech: createFakeSpeech(),
  } satisfies NativeServices;
}

function createAsyncMock<Result>(result: Result) {
  return jest.fn(() => Promise.resolve(result));
}

function createFakeNetwork() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => {
        listeners.delete(listener);
      };
    },
    setConnected(value: boolean) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createFakeSpeech() {
  let activeListener: SpeechListener | null = null;
  function detachListener() {
    const listener = activeListener;
    activeListener = null;
    return listener;
  }
  const speech = jest.mocked<Speech>({
    checkPermission: createAsyncMock('granted' as const),
    requestPermission: createAsyncMock('granted' as const),
    startSession: jest.fn((listener) => {
      activeListener = listener;
      return { stop: () => detachListener()?.onEnd(), cancel: detachListener };
    }),
  });
  return {
    ...speech,
    isRecording: () => activeListener !== null,
    emitTranscript: (transcript: string) => activeListener?.onTranscript(transcript),
    emitError: (reason: SpeechErrorReason) => detachListener()?.onError(reason),
  };
}
