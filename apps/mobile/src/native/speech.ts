export type SpeechPermission = 'granted' | 'denied';

export type SpeechErrorReason = 'unavailable' | 'noSpeech' | 'failed';

/** A recognition session ends with exactly one call to `onEnd` or `onError`, unless cancelled. */
export interface SpeechListener {
  /** `transcript` is the whole text of the session so far; later calls can revise earlier words. */
  onTranscript(transcript: string): void;
  /** `level` is the input volume, from 0 to 1. */
  onVolume(level: number): void;
  onEnd(): void;
  onError(reason: SpeechErrorReason): void;
}

export interface SpeechSession {
  /** Stops recording. The listener still receives the final transcript, then `onEnd`. */
  stop(): void;
  /** Stops recording. The listener receives nothing more. */
  cancel(): void;
}

export interface Speech {
  /** Returns the microphone and speech recognition permission without prompting. */
  checkPermission(): Promise<SpeechPermission>;
  /** Shows the system prompt if the platform still allows one. */
  requestPermission(): Promise<SpeechPermission>;
  /** Starts recording in the device's language. Requires a granted permission. */
  startSession(listener: SpeechListener): SpeechSession;
}
