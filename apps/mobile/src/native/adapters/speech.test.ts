// Runs the library's real JavaScript over a mock of its native module.
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { request } from 'react-native-permissions';

import { deviceSpeech } from './speech';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-voice/voice', () => {
  const createCommand = (result) => jest.fn((...args) => setImmediate(args.at(-1), result));
  jest.requireActual('react-native').NativeModules.Voice = {
    isSpeechAvailable: createCommand(true),
    startSpeech: createCommand(false),
    stopSpeech: createCommand(false),
    destroySpeech: createCommand(false),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-voice/voice');
});

let session;

function startSession() {
  const listener = {
    onTranscript: jest.fn(),
    onVolume: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  };
  NativeModules.Voice.startSpeech.mockClear();
  session = deviceSpeech.startSession(listener);
  return listener;
}

async function startRecording() {
  const listener = startSession();
  await waitFor(() => expect(NativeModules.Voice.startSpeech).toHaveBeenCalled());
  return listener;
}

afterEach(() => session?.cancel());

test('delivers the final transcript in the event order of the platform', async () => {
  const listener = await startRecording();
  const eventNames = Platform.select({
    ios: ['onSpeechResults', 'onSpeechEnd'],
    android: ['onSpeechEnd', 'onSpeechResults'],
  });

  eventNames.forEach((name) => DeviceEventEmitter.emit(name, { value: ['final text'] }));

  expect(listener.onTranscript).toHaveBeenLastCalledWith('final text');
  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

test('ignores an empty partial result', async () => {
  const listener = await startRecording();

  DeviceEventEmitter.emit('onSpeechPartialResults', { value: [''] });

  expect(listener.onTranscript).not.toHaveBeenCalled();
});

test('sends events only to a session that starts right after a cancellation', async () => {
  const firstListener = await startRecording();
  session.cancel();
  const secondListener = await startRecording();

  DeviceEventEmitter.emit('onSpeechPartialResults', { value: ['hello'] });

  expect(firstListener.onTranscript).not.toHaveBeenCalled();
  expect(secondListener.onTranscript).toHaveBeenCalledWith('hello');
});

test.each([
  ['7/No match', 'noSpeech'],
  ['1110/No speech detected', 'noSpeech'],
  ['2/Network error', 'failed'],
])('reports the error "%s" as %s', async (message, expectedReason) => {
  const listener = await startRecording();

  DeviceEventEmitter.emit('onSpeechError', { error: { message } });

  expect(listener.onError).toHaveBeenCalledWith(expectedReason);
});

test('reports a device without a speech service', async () => {
  NativeModules.Voice.isSpeechAvailable.mockImplementationOnce((callback) => callback(false));

  const listener = startSession();

  await waitFor(() => expect(listener.onError).toHaveBeenCalledWith('unavailable'));
});

test('requests no further permission after the microphone is denied', async () => {
  request.mockResolvedValueOnce('blocked');

  expect(await deviceSpeech.requestPermission()).toBe('denied');
  expect(request).toHaveBeenCalledTimes(1);
});
