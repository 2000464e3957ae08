import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { RecyclingKeyContext } from '../recycling/RecyclingKeyContext';
import { useKeyedState } from '../recycling/useKeyedState';
import { BlockList } from './BlockList';
import { MarkdownHandlersContext, type MarkdownHandlers } from './MarkdownHandlers';
import { createIncrementalParser } from './parsing/parseMarkdown';

export type MarkdownProps = MarkdownHandlers & {
  text: string;
  /** Whether more text may follow, in which case half-written syntax is never shown as such. */
  isStreaming?: boolean;
  /** Identifies the document in a recycled row. A change resets all state, but keeps the views. */
  recyclingKey?: string;
};

/** Draws Markdown as native views. Appending to `text` parses and renders only the last block. */
export const Markdown = memo(function Markdown({
  text,
  isStreaming = false,
  recyclingKey,
  onLinkPress,
  onCopyCode,
  renderCitation,
  onScrollerPress,
}: MarkdownProps): ReactNode {
  const [parseBlocks] = useKeyedState(recyclingKey, createIncrementalParser);
  const blocks = useMemo(() => parseBlocks(text, isStreaming), [parseBlocks, text, isStreaming]);
  const handlers = useMemo(
    () => ({ onLinkPress, onCopyCode, renderCitation, onScrollerPress }),
    [onLinkPress, onCopyCode, renderCitation, onScrollerPress],
  );

  return (
    <MarkdownHandlersContext value={handlers}>
      <RecyclingKeyContext value={recyclingKey}>
        <View>
          <BlockList blocks={blocks} listDepth={0} color="textPrimary" />
        </View>
      </RecyclingKeyContext>
    </MarkdownHandlersContext>
  );
});
