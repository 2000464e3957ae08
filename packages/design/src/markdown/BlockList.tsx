import { memo, useCallback, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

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
type BlockViewProps = Nesting & { block: Block; style: ViewStyle | undefined };

function getMarginStyle(block: Block, previousBlock: Block): ViewStyle {
  if (block.type === 'heading') {
    return marginStyles.section;
  }
  if (block.type === 'listItem') {
    return previousBlock.type === 'listItem' ? marginStyles.listItem : marginStyles.narrow;
  }
  return previousBlock.type === 'heading' ? marginStyles.narrow : marginStyles.paragraph;
}

const BlockView = memo(function BlockView({
  block,
  listDepth,
  color,
  style,
}: BlockViewProps): ReactNode {
  const styles = useStyles();

  switch (block.type) {
    case 'paragraph':
      return <RichText spans={block.spans} color={color} style={style} />;
    case 'heading': {
      const variant = (['headline', 'sectionTitle'] as const)[block.level - 1] ?? 'bodyStrong';
      return (
        <RichText
          role="heading"
          spans={block.spans}
          variant={variant}
          color={color}
          style={style}
        />
      );
    }
    case 'listItem':
      return (
        <ListItem item={block} listDepth={listDepth} style={style}>
          <BlockList blocks={block.children} listDepth={listDepth + 1} color={color} />
        </ListItem>
      );
    case 'quote':
      return (
        <View style={[styles.quote, style]}>
          <BlockList blocks={block.children} listDepth={listDepth} color="textSecondary" />
        </View>
      );
    case 'code':
      return (
        <View style={style}>
          <FencedCode code={block.code} language={block.language} />
        </View>
      );
    case 'table':
      return (
        <View style={style}>
          <Table table={block} />
        </View>
      );
    case 'formula':
      return (
        <View style={style}>
          <DisplayFormula tex={block.tex} />
        </View>
      );
    case 'pendingFormula':
      return <Skeleton width="50%" height={spacing.xxl} style={[styles.pendingFormula, style]} />;
    case 'divider':
      return (
        <View style={style}>
          <Divider style={styles.divider} />
        </View>
      );
  }
});

export function BlockList({ blocks, listDepth, color }: BlockListProps): ReactNode {
  const renderBlock = useCallback(
    (block: Block, index: number, previousBlock: Block | undefined) => (
      <BlockView
        key={index}
        block={block}
        listDepth={listDepth}
        color={color}
        style={previousBlock && getMarginStyle(block, previousBlock)}
      />
    ),
    [listDepth, color],
  );
  return <BatchedList items={blocks} renderItem={renderBlock} />;
}

const marginStyles = StyleSheet.create({
  listItem: { marginTop: spacing.xs },
  narrow: { marginTop: spacing.sm },
  paragraph: { marginTop: spacing.md },
  section: { marginTop: spacing.lg + spacing.xs },
});

const useStyles = createThemedStyles(({ colors }) => ({
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.borderStrong },
  pendingFormula: { alignSelf: 'center' },
  divider: { marginVertical: spacing.xs },
}));
