import { memo, useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '../layout/Divider';
import { Skeleton } from '../status/Skeleton';
import { createThemedStyles } from '../theme/createThemedStyles';
import type { ColorName } from '../theme/themes';
import { spacing } from '../theme/tokens';
import { BatchedList } from './BatchedList';
import { FencedCode } from './code/FencedCode';
import { ListItem } from './ListItem';
import { DisplayFormula } from './math/DisplayFormula';
import type { Block } from './parsing/nodes';
import { RichText } from './RichText';
import { Table } from './Table';

interface Nesting {
  listDepth: number;
  color: ColorName;
}
type BlockListProps = Nesting & { blocks: Block[] };
type BlockContentProps = Nesting & { block: Block };

function getTopMargin(block: Block, previousBlock: Block | undefined): number {
  if (!previousBlock) {
    return 0;
  }
  if (block.type === 'heading') {
    return spacing.lg + spacing.xs;
  }
  if (block.type === 'listItem') {
    return previousBlock.type === 'listItem' ? spacing.xs : spacing.sm;
  }
  return previousBlock.type === 'heading' ? spacing.sm : spacing.md;
}

function BlockContent({ block, listDepth, color }: BlockContentProps): ReactNode {
  const styles = useStyles();

  switch (block.type) {
    case 'paragraph':
      return <RichText spans={block.spans} color={color} />;
    case 'heading': {
      const variant = (['headline', 'sectionTitle'] as const)[block.level - 1] ?? 'bodyStrong';
      return <RichText role="heading" spans={block.spans} variant={variant} color={color} />;
    }
    case 'listItem':
      return (
        <ListItem item={block} listDepth={listDepth}>
          <BlockList blocks={block.children} listDepth={listDepth + 1} color={color} />
        </ListItem>
      );
    case 'quote':
      return (
        <View style={styles.quote}>
          <BlockList blocks={block.children} listDepth={listDepth} color="textSecondary" />
        </View>
      );
    case 'code':
      return <FencedCode code={block.code} language={block.language} />;
    case 'table':
      return <Table table={block} />;
    case 'formula':
      return <DisplayFormula tex={block.tex} />;
    case 'pendingFormula':
      return <Skeleton width="50%" height={spacing.xxl} style={styles.pendingFormula} />;
    case 'divider':
      return <Divider style={styles.divider} />;
  }
}

const BlockView = memo(function BlockView({
  marginTop,
  ...contentProps
}: BlockContentProps & { marginTop: number }): ReactNode {
  return (
    <View style={{ marginTop }}>
      <BlockContent {...contentProps} />
    </View>
  );
});

export function BlockList({ blocks, listDepth, color }: BlockListProps): ReactNode {
  const renderBlock = useCallback(
    (block: Block, index: number, previousBlock: Block | undefined) => (
      <BlockView
        key={index}
        block={block}
        marginTop={getTopMargin(block, previousBlock)}
        listDepth={listDepth}
        color={color}
      />
    ),
    [listDepth, color],
  );
  return <BatchedList items={blocks} renderItem={renderBlock} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.borderStrong },
  pendingFormula: { alignSelf: 'center' },
  divider: { marginVertical: spacing.xs },
}));
