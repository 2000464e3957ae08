import type { Speech, SpeechListener, SpeechSession } from '../../src/native/speech';

const SAMPLE_WORDS = 'Should we use Postgres or DynamoDB for the order system?'.split(' ');
const WORD_INTERVAL_MS = 180;

/** Dictates a fixed sentence, because browsers send real speech to a hosted recognizer. */
export function createScriptedSpeech({ isDenied }: { isDenied: boolean }): Speech {
  const permission = isDenied ? 'denied' : 'granted';
  return {
    checkPermission: () => Promise.resolve(permission),
    requestPermission: () => Promise.resolve(permission),
    startSession,
  };
}

function startSession(listener: SpeechListener): SpeechSession {
  let wordCount = 0;
  const timer = setInterval(() => {
    const isSpeaking = wordCount < SAMPLE_WORDS.length;
    listener.onVolume(isSpeaking ? Math.random() : 0);
    if (isSpeaking) {
      wordCount += 1;
      listener.onTranscript(SAMPLE_WORDS.slice(0, wordCount).join(' '));
    }
  }, WORD_INTERVAL_MS);

  return {
    stop() {
      clearInterval(timer);
      listener.onEnd();
    },
    cancel: () => clearInterval(timer),
  };
}
