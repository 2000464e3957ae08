import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { findComparison } from '../compare/comparisonSelectors';
import { ComparisonView } from '../compare/ComparisonView';
import { MissingMessageView } from '../messages/MissingMessageView';
import { useConversationTree } from '../messages/useConversationTree';
import type { StackScreenProps } from '../navigation/routes';

export function CompareScreen({ route: { params } }: StackScreenProps<'Compare'>): ReactElement {
  const treeResult = useConversationTree(params.conversationId);
  const { tree } = treeResult;
  const view = useMemo(() => {
    const comparison = tree && findComparison(tree, params.compareGroupId);
    return comparison && <ComparisonView comparison={comparison} tree={tree} />;
  }, [tree, params.compareGroupId]);
  // Several answers can finish at once, which is too much to render in one task.
  const deferredView = useDeferredValue(view);

  return deferredView ?? view ?? <MissingMessageView title="Compare" treeResult={treeResult} />;
}
