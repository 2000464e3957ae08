import { memo, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BlockList } from './BlockList';
import { MarkdownHandlersContext, type MarkdownHandlers } from './MarkdownHandlers';
import { createIncrementalParser } from './parsing/parseMarkdown';

export type MarkdownProps = MarkdownHandlers & {
  text: string;
  /** Whether more text may follow, in which case half-written syntax is never shown as such. */
  isStreaming?: boolean;
};

/** Draws Markdown as native views. Appending to `text` parses and renders only the last block. */
export const Markdown = memo(function Markdown({
  text,
  isStreaming = false,
  onLinkPress,
  onCopyCode,
  renderCitation,
  onScrollerPress,
}: MarkdownProps): ReactNode {
  const [parseBlocks] = useState(createIncrementalParser);
  const blocks = useMemo(() => parseBlocks(text, isStreaming), [parseBlocks, text, isStreaming]);
  const handlers = useMemo(
    () => ({ onLinkPress, onCopyCode, renderCitation, onScrollerPress }),
    [onLinkPress, onCopyCode, renderCitation, onScrollerPress],
  );

  return (
    <MarkdownHandlersContext value={handlers}>
      <View>
        <BlockList blocks={blocks} listDepth={0} color="textPrimary" />
      </View>
    </MarkdownHandlersContext>
  );
});
