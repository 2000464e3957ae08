import {
  ConfirmationDialog,
  EmptyState,
  formatCount,
  ScreenScrollView,
  spacing,
} from '@branchlight/design';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MemoryItem } from '../api/schema';
import { useQueueEdit } from '../offline/editQueue';
import { MAX_USED_MEMORY_COUNT } from './memoryItems';
import { MemoryListHeader } from './MemoryListHeader';
import { MemoryRow } from './MemoryRow';

interface MemoryListProps {
  items: MemoryItem[];
  onAdd: () => void;
  onEdit: (item: MemoryItem) => void;
}

export function MemoryList({ items, onAdd, onEdit }: MemoryListProps): ReactElement {
  const queueEdit = useQueueEdit();
  const [itemsToDelete, setItemsToDelete] = useState<MemoryItem[]>([]);
  const header = (
    <MemoryListHeader itemCount={items.length} onClear={() => setItemsToDelete(items)} />
  );

  function deleteItems(): void {
    queueEdit({ type: 'deleteMemories', memoryIds: itemsToDelete.map(({ id }) => id) });
    setItemsToDelete([]);
  }

  return (
    <>
      {items.length === 0 ? (
        <ScreenScrollView>
          {header}
          <EmptyState
            icon="bookmark-outline"
            title="Nothing saved yet"
            message="Branchlight remembers only what you save. Add a fact here, or hold any message and choose “Save to memory”."
            action={{ label: 'Add an item', icon: 'plus', onPress: onAdd }}
          />
        </ScreenScrollView>
      ) : (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          ListHeaderComponent={header}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          renderItem={({ item, index }) => (
            <MemoryRow
              item={item}
              isInUse={index < MAX_USED_MEMORY_COUNT}
              isFirst={index === 0}
              isLast={index === items.length - 1}
              onEdit={() => onEdit(item)}
              onDelete={() => setItemsToDelete([item])}
            />
          )}
        />
      )}
      <ConfirmationDialog
        {...describeDeletion(itemsToDelete)}
        isOpen={itemsToDelete.length > 0}
        confirmLabel={itemsToDelete.length > 1 ? 'Clear memory' : 'Delete'}
        isDestructive
        onConfirm={deleteItems}
        onClose={() => setItemsToDelete([])}
      />
    </>
  );
}

function describeDeletion(items: MemoryItem[]): { title: string; message: string } {
  return items.length === 1
    ? { title: 'Delete this item?', message: `“${items[0]?.text}” will be forgotten.` }
    : {
        title: 'Clear all memory?',
        message: `All ${formatCount(items.length, 'item')} will be forgotten. Your chats stay as they are.`,
      };
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.md },
});
