import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { areItemsIdentical } from './areItemsIdentical';

interface BatchedListProps<Item> {
  items: Item[];
  /** Must be stable between renders, and must give its element a key. */
  renderItem: (item: Item, index: number, previousItem: Item | undefined) => ReactNode;
}

type BatchProps<Item> = BatchedListProps<Item> & { startIndex: number; previousItem?: Item };

const BATCH_SIZE = 16;

function Batch<Item>({ items, renderItem, startIndex, previousItem }: BatchProps<Item>): ReactNode {
  const elements = items.map((item, index) =>
    renderItem(item, startIndex + index, items[index - 1] ?? previousItem),
  );
  // A view lets layout skip an unchanged batch. Most lists have one batch, and need none.
  return startIndex === 0 ? elements : <View>{elements}</View>;
}

const MemoizedBatch = memo(
  Batch,
  (previous, next) =>
    previous.renderItem === next.renderItem &&
    previous.previousItem === next.previousItem &&
    areItemsIdentical(previous.items, next.items),
) as typeof Batch;

/** Renders items in memoized batches, so that a change to one costs the same in a long list. */
export function BatchedList<Item>({ items, renderItem }: BatchedListProps<Item>): ReactNode {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batchIndex) => {
    const startIndex = batchIndex * BATCH_SIZE;
    return (
      <MemoizedBatch
        key={batchIndex}
        items={items.slice(startIndex, startIndex + BATCH_SIZE)}
        renderItem={renderItem}
        startIndex={startIndex}
        previousItem={items[startIndex - 1]}
      />
    );
  });
}
