import { memo, useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import { areItemsIdentical } from './areItemsIdentical';
import { BatchedList } from './BatchedList';
import { HorizontalScroller } from './HorizontalScroller';
import type { ColumnAlignment, Span, TableNode } from './parsing/nodes';
import { RichText } from './RichText';
import { getSpanText } from './text/convertToPlainText';

interface TableRowProps {
  cells: Span[][];
  isHeader: boolean;
  alignments: ColumnAlignment[];
  columnWidths: number[];
}

const CHARACTER_WIDTH = 9;
const MAX_UNWRAPPED_LENGTH = 10;
const MAX_LINE_LENGTH = 26;
const TARGET_LINE_COUNT = 3;

const lineLengthsByCell = new WeakMap<Span[], number>();

/** Returns a line length, in characters, at which a cell is a few lines tall and breaks no word. */
function getLineLength(cell: Span[]): number {
  let lineLength = lineLengthsByCell.get(cell);
  if (lineLength === undefined) {
    const text = cell.map(getSpanText).join('');
    lineLength = Math.max(
      Math.min(text.length, MAX_UNWRAPPED_LENGTH),
      text.length / TARGET_LINE_COUNT,
      ...text.split(' ').map((word) => word.replace(/[\u2e80-\ud7af]/g, 'xx').length),
    );
    lineLengthsByCell.set(cell, lineLength);
  }
  return Math.min(Math.ceil(lineLength), MAX_LINE_LENGTH);
}

/** Native views have no table layout, so each column's width is estimated from its text. */
function calculateColumnWidths({ alignments, rows }: TableNode, fontScale: number): number[] {
  return alignments.map((_, columnIndex) => {
    const lineLengths = rows.map((cells) => getLineLength(cells[columnIndex] ?? []));
    return Math.max(3, ...lineLengths) * CHARACTER_WIDTH * fontScale + 2 * spacing.lg;
  });
}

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
  const columnWidths = useStableArray(calculateColumnWidths(table, fontScale));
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
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.surfaceRaised },
  bodyRow: { borderTopWidth: sizes.border, borderTopColor: colors.border },
  cell: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
