import { spacing } from '@branchlight/design';

interface ColumnLayout {
  visibleCount: number;
  /** The width of a column and the gap before it. */
  pageWidth: number;
}

export const COLUMN_GAP = spacing.lg;
const MIN_PAGE_WIDTH = 260;
const MIN_WIDE_PHONE_WIDTH = 375;

/** Returns how much of the next column shows, as a sign that the row can be swiped. */
function getNextColumnVisibleWidth(viewportWidth: number): number {
  return viewportWidth < MIN_WIDE_PHONE_WIDTH ? 14 : 36;
}

export function calculateColumnLayout(viewportWidth: number, columnCount: number): ColumnLayout {
  const usableWidth = viewportWidth - COLUMN_GAP;
  const visibleCount = Math.min(Math.max(Math.floor(usableWidth / MIN_PAGE_WIDTH), 1), columnCount);
  const reservedWidth = visibleCount < columnCount ? getNextColumnVisibleWidth(viewportWidth) : 0;
  return { visibleCount, pageWidth: Math.floor((usableWidth - reservedWidth) / visibleCount) };
}
