import { Icon, radius, Skeleton, spacing, Text } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GENERATED_IMAGE_SIDE } from './imageFrame';

export function GeneratedImagePlaceholder(): ReactElement {
  return (
    <View role="status" style={styles.placeholder}>
      <Skeleton height="100%" borderRadius={radius.card} style={StyleSheet.absoluteFill} />
      <Icon name="creation" size={32} color="accent" />
      <Text variant="rowStrong" align="center">
        Creating your image…
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        This can take a minute. It continues if you leave the chat.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    width: GENERATED_IMAGE_SIDE,
    maxWidth: '100%',
    minHeight: GENERATED_IMAGE_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
});
