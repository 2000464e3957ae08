import type { ReactElement } from 'react';

import { MergeTrayEditor } from '../merge/tray/MergeTrayEditor';
import { MissingMessageView } from '../messages/MissingMessageView';
import { useConversationTree } from '../messages/useConversationTree';
import type { StackScreenProps } from '../navigation/routes';

export function MergeTrayScreen({
  route: { params },
}: StackScreenProps<'MergeTray'>): ReactElement {
  const treeResult = useConversationTree(params.conversationId);
  const { tree } = treeResult;

  return tree ? (
    <MergeTrayEditor conversationId={params.conversationId} tree={tree} />
  ) : (
    <MissingMessageView title="Merge tray" treeResult={treeResult} />
  );
}
