import { Chip, spacing } from '@branchlight/design';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsMemoryEnabled } from '../memory/useMemory';
import { useConversationSettings } from '../messages/useConversationSettings';
import { usePersonas } from '../personas/usePersonas';

interface ContextChipsProps {
  conversationId: string;
  onPress: () => void;
}

/** The persona and memory setting that a new conversation will start with. */
export function ContextChips({ conversationId, onPress }: ContextChipsProps): ReactElement {
  const { personaId, memoryEnabled, isNew, updateSettings } =
    useConversationSettings(conversationId);
  const { data: personas } = usePersonas();
  const personaName = personas?.find(({ id }) => id === personaId)?.name;
  const usesMemory = useIsMemoryEnabled() && memoryEnabled;

  // The server clears a deleted persona from its conversations, but does not know an unsent one.
  const isPersonaDeleted = isNew && personaId !== null && personas !== undefined && !personaName;
  useEffect(() => {
    if (isPersonaDeleted) {
      updateSettings({ personaId: null });
    }
  }, [isPersonaDeleted, updateSettings]);

  return (
    <View style={styles.chips}>
      <Chip icon="account-circle-outline" label={personaName ?? 'No persona'} onPress={onPress} />
      <Chip
        icon={usesMemory ? 'bookmark-outline' : 'bookmark-off-outline'}
        label={usesMemory ? 'Memory on' : 'Memory off'}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
