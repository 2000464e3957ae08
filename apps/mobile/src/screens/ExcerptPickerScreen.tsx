import type { ReactElement } from 'react';

import { ExcerptPicker } from '../merge/picker/ExcerptPicker';
import { MissingMessageView } from '../messages/MissingMessageView';
import { useConversationTree } from '../messages/useConversationTree';
import type { StackScreenProps } from '../navigation/routes';

export function ExcerptPickerScreen({
  route: { params },
}: StackScreenProps<'ExcerptPicker'>): ReactElement {
  const treeResult = useConversationTree(params.conversationId);
  const { tree } = treeResult;
  const message = tree?.messagesById.get(params.messageId);

  return tree && message ? (
    <ExcerptPicker message={message} tree={tree} />
  ) : (
    <MissingMessageView title="Pick parts" treeResult={treeResult} />
  );
}
