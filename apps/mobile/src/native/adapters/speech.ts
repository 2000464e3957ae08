import Voice, { type SpeechErrorEvent, type SpeechResultsEvent } from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type {
  Speech,
  SpeechErrorReason,
  SpeechListener,
  SpeechPermission,
  SpeechSession,
} from '../speech';

const DEVICE_LOCALE = '';
const MAX_VOLUME = 10;
const FINAL_RESULT_TIMEOUT_MS = 3000;

// Android's ERROR_SPEECH_TIMEOUT and ERROR_NO_MATCH, and iOS's "Retry" and "No speech detected".
const NO_SPEECH_ERROR_PATTERN = /^(6|7|203|1110)\//;

// Voice starts after a denial on Android and never checks the microphone on iOS.
const REQUIRED_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
    : [PERMISSIONS.ANDROID.RECORD_AUDIO];

// Voice binds its handlers in `start` and unbinds them when `destroy` resolves, so the commands of
// consecutive sessions must not overlap.
let commandQueue: Promise<unknown> = Promise.resolve();

export const deviceSpeech: Speech = {
  checkPermission: () => resolvePermission(check),
  requestPermission: () => resolvePermission(request),
  startSession: (listener) => new RecognitionSession(listener),
};

async function resolvePermission(getStatus: typeof check): Promise<SpeechPermission> {
  for (const permission of REQUIRED_PERMISSIONS) {
    if ((await getStatus(permission)) !== RESULTS.GRANTED) {
      return 'denied';
    }
  }
  return 'granted';
}

class RecognitionSession implements SpeechSession {
  private finalResultTimer: ReturnType<typeof setTimeout> | undefined;

  /** `listener` is null once the session has ended. */
  constructor(private listener: SpeechListener | null) {
    this.enqueueCommand(() => this.startRecognizer());
  }

  stop(): void {
    this.enqueueCommand(() => Voice.stop());
    this.finalResultTimer ??= setTimeout(() => this.complete(), FINAL_RESULT_TIMEOUT_MS);
  }

  cancel(): void {
    clearTimeout(this.finalResultTimer);
    if (this.listener) {
      this.listener = null;
      this.enqueueCommand(() => Voice.destroy());
    }
  }

  private async startRecognizer(): Promise<void> {
    if (!(await Voice.isAvailable())) {
      this.fail('unavailable');
    } else if (this.listener) {
      this.bindHandlers();
      await Voice.start(DEVICE_LOCALE, { REQUEST_PERMISSIONS_AUTO: false });
    }
  }

  private bindHandlers(): void {
    Voice.onSpeechPartialResults = (event) => this.reportTranscript(event);
    Voice.onSpeechVolumeChanged = ({ value = 0 }) =>
      this.listener?.onVolume(Math.min(Math.max(value / MAX_VOLUME, 0), 1));
    Voice.onSpeechError = (event) => this.fail(classifyError(event));

    // Android sends its one final result after `onSpeechEnd`. iOS sends every result before it.
    Voice.onSpeechResults = (event) => {
      this.reportTranscript(event);
      if (Platform.OS === 'android') {
        this.complete();
      }
    };
    Voice.onSpeechEnd = () => {
      if (Platform.OS === 'ios') {
        this.complete();
      }
    };
  }

  private reportTranscript({ value: [transcript] = [] }: SpeechResultsEvent): void {
    if (transcript) {
      this.listener?.onTranscript(transcript);
    }
  }

  private complete(): void {
    this.listener?.onEnd();
    this.cancel();
  }

  private fail(reason: SpeechErrorReason): void {
    this.listener?.onError(reason);
    this.cancel();
  }

  private enqueueCommand(command: () => Promise<unknown>): void {
    commandQueue = commandQueue.then(command).catch(() => this.fail('failed'));
  }
}

function classifyError({ error }: SpeechErrorEvent): SpeechErrorReason {
  return NO_SPEECH_ERROR_PATTERN.test(error?.message ?? '') ? 'noSpeech' : 'failed';
}
