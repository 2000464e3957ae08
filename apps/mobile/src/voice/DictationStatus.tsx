import {
  createThemedStyles,
  Icon,
  IconButton,
  radius,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@branchlight/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNativeServices } from '../native/NativeServicesProvider';
import type { Dictation } from './useDictation';
import { VolumeMeter } from './VolumeMeter';

export function DictationStatus({ dictation }: { dictation: Dictation }): ReactNode {
  const styles = useStyles();
  const { links } = useNativeServices();

  if (dictation.state === 'denied') {
    return (
      <View role="alert" style={[styles.status, styles.denied]}>
        <Touchable onPress={() => void links.openAppSettings()} style={styles.content}>
          <Text variant="captionStrong" color="warning" style={styles.text}>
            Enable microphone in Settings
          </Text>
          <Icon name="open-in-new" size={16} color="warning" />
        </Touchable>
        <IconButton icon="close" iconSize={18} label="Dismiss" onPress={dictation.cancel} />
      </View>
    );
  }
  if (dictation.state === 'recording') {
    // Not a live region: the recogniser would transcribe the screen reader's announcement.
    return (
      <View style={[styles.status, styles.recording]}>
        <View style={styles.content}>
          <VolumeMeter volume={dictation.volume} />
          <Text variant="captionStrong" color="accent">
            Listening…
          </Text>
        </View>
      </View>
    );
  }
  return null;
}

const useStyles = createThemedStyles(({ tints }) => ({
  status: {
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.sm,
    marginTop: spacing.sm,
    borderRadius: radius.card,
  },
  denied: { backgroundColor: tints.warning },
  recording: { backgroundColor: tints.accent },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  text: { flexShrink: 1 },
}));
