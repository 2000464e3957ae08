import { radius, Skeleton, spacing } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const LINE_WIDTHS = ['30%', '100%', '94%', '97%', '62%'] as const;

export function ConversationSkeleton(): ReactElement {
  const marginBottom = useSafeAreaInsets().bottom + spacing.sm;
  return (
    <View role="progressbar" aria-label="Loading chat" accessible style={styles.screen}>
      <View style={styles.turns}>
        <TurnSkeleton />
        <TurnSkeleton />
      </View>
      <Skeleton height={102} borderRadius={radius.sheet} style={[styles.input, { marginBottom }]} />
    </View>
  );
}

function TurnSkeleton(): ReactElement {
  return (
    <View style={styles.turn}>
      <Skeleton width="64%" height={44} borderRadius={radius.bubble} style={styles.prompt} />
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  turns: { flex: 1, overflow: 'hidden' },
  turn: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  prompt: { alignSelf: 'flex-end' },
  input: { marginHorizontal: spacing.md },
});
