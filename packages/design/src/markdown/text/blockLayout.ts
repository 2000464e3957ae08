import type { Block, ListItemNode } from '../parsing/nodes';

type BlockFormatter = (block: Block) => string;

/** Puts a blank line between blocks, and a single line break before a list item. */
export function joinBlocks(blocks: Block[], formatBlock: BlockFormatter): string {
  return blocks.reduce((joinedText, block, index) => {
    const text = formatBlock(block);
    if (joinedText === '' || text === '') {
      return joinedText + text;
    }
    // Markdown needs a blank line before a list that starts at a number other than 1.
    const isTight =
      block.type === 'listItem' &&
      ((block.ordinal ?? 1) === 1 || blocks[index - 1]?.type === 'listItem');
    return joinedText + (isTight ? '\n' : '\n\n') + text;
  }, '');
}

/** Prefixes the item's content with its marker, and indents the following lines under it. */
export function formatListItem(
  item: ListItemNode,
  bullet: string,
  formatBlock: BlockFormatter,
): string {
  const marker = item.ordinal === null ? `${bullet} ` : `${item.ordinal}. `;
  const checkbox = item.isChecked === null ? '' : `[${item.isChecked ? 'x' : ' '}] `;
  const content = joinBlocks(item.children, formatBlock);
  return marker + checkbox + content.replace(/\n(?!\n)/g, `\n${' '.repeat(marker.length)}`);
}
