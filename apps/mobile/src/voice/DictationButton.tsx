import { IconButton } from '@branchlight/design';
import type { ReactElement } from 'react';

import { useNativeServices } from '../native/NativeServicesProvider';
import type { Dictation } from './useDictation';

interface DictationButtonProps {
  dictation: Dictation;
  isDisabled: boolean;
}

export function DictationButton({ dictation, isDisabled }: DictationButtonProps): ReactElement {
  const { haptics, links } = useNativeServices();

  function startDictation(): void {
    haptics.playEffect('selection');
    dictation.start();
  }

  if (dictation.state === 'denied') {
    return (
      <IconButton
        icon="microphone-off"
        color="warning"
        label="Microphone is off. Open Settings"
        onPress={() => void links.openAppSettings()}
      />
    );
  }
  if (dictation.state === 'recording') {
    return (
      <IconButton
        icon="stop"
        variant="raised"
        color="danger"
        label="Finish dictating"
        onPress={dictation.stop}
      />
    );
  }
  return (
    <IconButton
      icon="microphone-outline"
      label="Dictate"
      disabled={isDisabled || dictation.state !== 'idle'}
      onPress={startDictation}
    />
  );
}
