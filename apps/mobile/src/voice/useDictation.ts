import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useNativeServices } from '../native/NativeServicesProvider';
import { DictationController, type DictationState } from './DictationController';

interface DictationOptions {
  text: string;
  onChangeText: (text: string) => void;
}

export interface Dictation {
  state: DictationState;
  /** The input volume, from 0 to 1. */
  volume: SharedValue<number>;
  start: () => void;
  stop: () => void;
  cancel: () => void;
}

/** Dictates into `text`. Editing `text`, or leaving the screen or the app, ends the recording. */
export function useDictation({ text, onChangeText }: DictationOptions): Dictation {
  const { speech } = useNativeServices();
  const volume = useSharedValue(0);
  const [controller] = useState(
    () => new DictationController(speech, (level) => volume.set(level)),
  );

  useEffect(() => controller.handleDraftChange(text), [controller, text]);
  useFocusEffect(useCallback(() => () => controller.cancel(), [controller]));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      void controller.handleAppStateChange(appState);
    });
    return () => subscription.remove();
  }, [controller]);

  return {
    state: useStore(controller.stateStore),
    volume,
    start: () => void controller.start(text, onChangeText),
    stop: () => controller.stop(),
    cancel: () => controller.cancel(),
  };
}
