import { spacing } from '@branchlight/design';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TreeActions, TreeModel } from '../treeModel';
import { OutlineBranchRow } from './OutlineBranchRow';
import { buildOutlineItems } from './outlineItems';
import { OutlineMessageRow } from './OutlineMessageRow';

interface TreeOutlineProps {
  model: TreeModel;
  actions: TreeActions;
}

/** The number of rows above the current message when the outline opens. */
const LEADING_ROW_COUNT = 5;

/** The tree as a list, with the same actions as the graph. It suits screen readers and large text. */
export function TreeOutline({ model, actions }: TreeOutlineProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const items = useMemo(() => buildOutlineItems(model), [model]);
  const activeIndex = items.findIndex((item) => item.id === model.tree.activeLeafId);

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      initialScrollIndex={Math.max(activeIndex - LEADING_ROW_COUNT, 0)}
      contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
      renderItem={({ item }) =>
        item.type === 'branch' ? (
          <OutlineBranchRow
            model={model}
            branch={item.branch}
            messageCount={item.messageCount}
            onShowMenu={() => actions.onShowBranchMenu(item.id)}
          />
        ) : (
          <OutlineMessageRow model={model} message={item.message} actions={actions} />
        )
      }
    />
  );
}
