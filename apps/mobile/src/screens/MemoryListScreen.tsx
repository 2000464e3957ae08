import { IconButton, LargeTitleHeader, RowGroup, Screen, SkeletonRows } from '@branchlight/design';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import { MemoryEditorSheet } from '../memory/MemoryEditorSheet';
import { NO_SOURCE } from '../memory/memoryItems';
import { MemoryList } from '../memory/MemoryList';
import { useMemoryItems } from '../memory/useMemory';
import { useQueueEdit } from '../offline/editQueue';
import { QueryFallback } from '../offline/QueryFallback';

const NEW_ITEM = { text: '' };

export function MemoryListScreen(): ReactElement {
  const query = useMemoryItems();
  const queueEdit = useQueueEdit();
  const [editedItem, setEditedItem] = useState<{ id?: string; text: string }>();
  const addItem = (): void => setEditedItem(NEW_ITEM);
  const addButton = (
    <IconButton icon="plus" label="Add to memory" variant="primary" onPress={addItem} />
  );

  function saveItem(text: string): void {
    queueEdit(
      editedItem?.id
        ? { type: 'updateMemory', memoryId: editedItem.id, text }
        : { type: 'createMemory', memoryId: createUuid(), text, ...NO_SOURCE },
    );
  }

  return (
    <Screen header={<LargeTitleHeader title="Memory" actions={addButton} />}>
      {query.data ? (
        <MemoryList items={query.data} onAdd={addItem} onEdit={setEditedItem} />
      ) : (
        <QueryFallback query={query} errorTitle="Couldn’t load your memory">
          <RowGroup>
            <SkeletonRows label="Loading memory" hasTile={false} />
          </RowGroup>
        </QueryFallback>
      )}
      <MemoryEditorSheet
        title={editedItem?.id ? 'Edit item' : 'Add to memory'}
        initialText={editedItem?.text}
        onSave={saveItem}
        onClose={() => setEditedItem(undefined)}
      />
    </Screen>
  );
}
