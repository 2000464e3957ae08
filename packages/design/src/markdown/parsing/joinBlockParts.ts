import type { Block } from './nodes';

/** Joins two consecutive parts of one block. Both parts of a table have its header row. */
export function joinBlockParts(start: Block, end: Block): Block {
  if (start.type === 'paragraph' && end.type === 'paragraph') {
    return { ...start, spans: start.spans.concat(end.spans) };
  }
  if (start.type === 'code' && end.type === 'code') {
    return { ...start, code: `${start.code}\n${end.code}` };
  }
  if (start.type === 'table' && end.type === 'table') {
    return { ...start, rows: start.rows.concat(end.rows.slice(1)) };
  }
  return end;
}
