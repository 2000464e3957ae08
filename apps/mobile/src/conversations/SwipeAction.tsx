import {
  Icon,
  opacity,
  spacing,
  Text,
  useTheme,
  type IconName,
  type Tone,
} from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

interface SwipeActionProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function SwipeAction({ label, icon, tone, onPress }: SwipeActionProps): ReactElement {
  const { tints } = useTheme();

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.action,
        { backgroundColor: tints[tone] },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={22} color={tone} />
      <Text variant="labelStrong" color={tone}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 80,
    paddingHorizontal: spacing.sm,
  },
  pressed: { opacity: opacity.pressed },
});
