import {
  Button,
  formatCount,
  PreferenceRow,
  RowGroup,
  SectionHeader,
  spacing,
} from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useQueueEdit } from '../offline/editQueue';
import { MAX_USED_MEMORY_COUNT } from './memoryItems';
import { useIsMemoryEnabled } from './useMemory';

interface MemoryListHeaderProps {
  itemCount: number;
  onClear: () => void;
}

export function MemoryListHeader({ itemCount, onClear }: MemoryListHeaderProps): ReactElement {
  const isEnabled = useIsMemoryEnabled();
  const queueEdit = useQueueEdit();

  return (
    <>
      <RowGroup>
        <PreferenceRow
          title="Use memory"
          subtitle={
            isEnabled
              ? `Your ${MAX_USED_MEMORY_COUNT} newest items go into each chat`
              : 'Items are kept, but no chat uses them'
          }
          value={isEnabled}
          onValueChange={(memoryEnabled) => queueEdit({ type: 'setMemoryEnabled', memoryEnabled })}
        />
      </RowGroup>
      {itemCount > 0 && (
        <SectionHeader
          title={formatCount(itemCount, 'item')}
          action={<Button label="Clear all" variant="textDanger" onPress={onClear} />}
          style={styles.sectionHeader}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: spacing.sm },
});
