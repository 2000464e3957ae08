import type { Span, TableNode } from './parsing/nodes';
import { getSpanText } from './text/convertToPlainText';

// Widths are in points, for semibold text of a table's size. They err on the wide side.
const CHARACTER_WIDTH = 9.5;
const WIDE_CHARACTERS = [
  { pattern: /[A-Z]/g, extraWidth: 2 },
  { pattern: /[MWmw%@]/g, extraWidth: 4 },
  { pattern: /[\u2190-\ud7af\uff00-\uffef]/g, extraWidth: 8 },
];
const MAX_UNWRAPPED_WIDTH = 100;
const MAX_WIDTH = 240;
const TARGET_LINE_COUNT = 3;

const widthsByCell = new WeakMap<Span[], number>();

function estimateTextWidth(text: string): number {
  return WIDE_CHARACTERS.reduce(
    (width, { pattern, extraWidth }) => width + (text.match(pattern)?.length ?? 0) * extraWidth,
    text.length * CHARACTER_WIDTH,
  );
}

/** Returns a width at which a cell is a few lines tall and breaks no word. */
function getCellWidth(cell: Span[]): number {
  let width = widthsByCell.get(cell);
  if (width === undefined) {
    const text = cell.map(getSpanText).join('');
    const textWidth = estimateTextWidth(text);
    width = Math.max(
      Math.min(textWidth, MAX_UNWRAPPED_WIDTH),
      textWidth / TARGET_LINE_COUNT,
      ...text.split(/[ \n]/).map(estimateTextWidth),
    );
    widthsByCell.set(cell, width);
  }
  return width;
}

/** Native views have no table layout, so the width of each column's text is estimated. */
export function estimateColumnWidths({ alignments, rows }: TableNode): number[] {
  return alignments.map((_, columnIndex) => {
    const cellWidths = rows.map((cells) => getCellWidth(cells[columnIndex] ?? []));
    return Math.min(Math.ceil(Math.max(...cellWidths)), MAX_WIDTH);
  });
}
