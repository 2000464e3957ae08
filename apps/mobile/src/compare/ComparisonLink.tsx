import { Badge, spacing, Touchable } from '@branchlight/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Message } from '../api/schema';
import { useStackNavigation } from '../navigation/routes';

/** Marks a reply in Chat as part of a comparison, and reopens that comparison. */
export function ComparisonLink({ reply }: { reply: Message }): ReactNode {
  const navigation = useStackNavigation();
  const { conversationId, compareGroupId } = reply;
  if (compareGroupId === null) {
    return null;
  }

  const label = reply.kept ? 'Kept' : 'Compared';
  return (
    <Touchable
      aria-label={`${label}, open comparison`}
      onPress={() => navigation.navigate('Compare', { conversationId, compareGroupId })}
      style={styles.target}
    >
      <Badge label={label} icon="view-column-outline" tone="blue" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', marginVertical: -spacing.md },
});
