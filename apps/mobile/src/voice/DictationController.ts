import { showToast } from '@branchlight/design';
import type { AppStateStatus } from 'react-native';
import { createStore } from 'zustand';

import type { Speech, SpeechErrorReason, SpeechSession } from '../native/speech';

export type DictationState = 'idle' | 'requestingPermission' | 'recording' | 'stopping' | 'denied';

const ERROR_TEXTS: Record<SpeechErrorReason, { title: string; message: string }> = {
  noSpeech: { title: 'Didn’t hear anything', message: 'Tap the microphone and try again.' },
  unavailable: {
    title: 'Dictation isn’t available',
    message: 'This device has no speech service.',
  },
  failed: { title: 'Dictation stopped', message: 'Tap the microphone to continue.' },
};

/** Appends recognised speech to a draft. */
export class DictationController {
  readonly stateStore = createStore<DictationState>(() => 'idle');

  private session: SpeechSession | null = null;
  /** Every draft that the session has written. Any other draft comes from the user. */
  private readonly dictatedDrafts = new Set<string>();

  constructor(
    private readonly speech: Speech,
    private readonly onVolume: (level: number) => void,
  ) {}

  async start(initialDraft: string, onChangeDraft: (draft: string) => void): Promise<void> {
    this.stateStore.setState('requestingPermission');
    const permission = await this.speech.requestPermission();
    if (this.stateStore.getState() !== 'requestingPermission') {
      return;
    }
    if (permission === 'denied') {
      this.stateStore.setState('denied');
      return;
    }

    const prefix = /\S$/.test(initialDraft) ? `${initialDraft} ` : initialDraft;
    this.stateStore.setState('recording');
    this.session = this.speech.startSession({
      onTranscript: (transcript) => {
        this.dictatedDrafts.add(prefix + transcript);
        onChangeDraft(prefix + transcript);
      },
      onVolume: this.onVolume,
      onEnd: () => this.cancel(),
      onError: (reason) => this.handleError(reason),
    });
  }

  /** Stops recording, and still applies the final transcript. */
  stop(): void {
    this.stateStore.setState('stopping');
    this.session?.stop();
  }

  /** Returns to `idle` at once. The draft keeps what has been dictated. */
  cancel(): void {
    this.session?.cancel();
    this.session = null;
    this.dictatedDrafts.clear();
    this.stateStore.setState('idle');
  }

  /** Cancels when the user has changed the draft, which the next transcript would overwrite. */
  handleDraftChange(draft: string): void {
    if (this.session && !this.dictatedDrafts.has(draft)) {
      this.cancel();
    }
  }

  async handleAppStateChange(appState: AppStateStatus): Promise<void> {
    // The permission prompt also takes the app out of `active`, before a session exists.
    if (appState !== 'active' && this.session) {
      this.cancel();
    }
    const isBackFromSettings = appState === 'active' && this.stateStore.getState() === 'denied';
    if (isBackFromSettings && (await this.speech.checkPermission()) === 'granted') {
      this.cancel();
    }
  }

  private handleError(reason: SpeechErrorReason): void {
    // Android can report "no match" after partial results, which are already in the draft.
    if (reason !== 'noSpeech' || this.dictatedDrafts.size === 0) {
      showToast({ type: 'error', ...ERROR_TEXTS[reason] });
    }
    this.cancel();
  }
}
