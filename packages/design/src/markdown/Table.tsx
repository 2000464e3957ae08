import { memo, useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import { areItemsIdentical } from './areItemsIdentical';
import { BatchedList } from './BatchedList';
import { estimateColumnWidths } from './columnWidths';
import { HorizontalScroller } from './HorizontalScroller';
import type { ColumnAlignment, Span, TableNode } from './parsing/nodes';
import { RichText } from './RichText';

interface TableRowProps {
  cells: Span[][];
  isHeader: boolean;
  alignments: ColumnAlignment[];
  columnWidths: number[];
}

const CELL_PADDING = spacing.md;

const TableRow = memo(function TableRow({
  cells,
  isHeader,
  alignments,
  columnWidths,
}: TableRowProps): ReactNode {
  const styles = useStyles();

  return (
    <View role="row" style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>
      {cells.map((spans, index) => (
        <View
          key={index}
          role={isHeader ? 'columnheader' : 'cell'}
          style={[styles.cell, { width: columnWidths[index] }]}
        >
          <RichText
            spans={spans}
            variant={isHeader ? 'rowStrong' : 'row'}
            alignment={alignments[index]}
          />
        </View>
      ))}
    </View>
  );
});

/** Returns the same array for as long as its items are equal. */
function useStableArray<Item>(items: Item[]): Item[] {
  const [stableItems, setStableItems] = useState(items);
  if (!areItemsIdentical(stableItems, items)) {
    setStableItems(items);
  }
  return stableItems;
}

export function Table({ table }: { table: TableNode }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const alignments = useStableArray(table.alignments);
  const columnWidths = useStableArray(
    estimateColumnWidths(table).map((width) => width * fontScale + 2 * CELL_PADDING),
  );
  const renderRow = useCallback(
    (cells: Span[][], index: number) => (
      <TableRow
        key={index}
        cells={cells}
        isHeader={index === 0}
        alignments={alignments}
        columnWidths={columnWidths}
      />
    ),
    [alignments, columnWidths],
  );

  return (
    <View style={styles.frame}>
      <HorizontalScroller>
        <View role="table">
          <BatchedList items={table.rows} renderItem={renderRow} />
        </View>
      </HorizontalScroller>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderRadius: radius.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.surfaceRaised },
  bodyRow: { borderTopWidth: sizes.border, borderTopColor: colors.border },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingVertical: spacing.sm },
}));
