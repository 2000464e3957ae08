import type { ReactElement } from 'react';

import { findComparison } from '../compare/comparisonSelectors';
import { ComparisonView } from '../compare/ComparisonView';
import { MissingMessageView } from '../messages/MissingMessageView';
import { useConversationTree } from '../messages/useConversationTree';
import type { StackScreenProps } from '../navigation/routes';

export function CompareScreen({ route: { params } }: StackScreenProps<'Compare'>): ReactElement {
  const treeResult = useConversationTree(params.conversationId);
  const { tree } = treeResult;
  const comparison = tree && findComparison(tree, params.compareGroupId);

  return comparison ? (
    <ComparisonView comparison={comparison} tree={tree} />
  ) : (
    <MissingMessageView title="Compare" treeResult={treeResult} />
  );
}
