import type { ReactElement } from 'react';

import { ExistingPromptForm } from '../compare/setup/ExistingPromptForm';
import { NewPromptForm } from '../compare/setup/NewPromptForm';
import { MissingMessageView } from '../messages/MissingMessageView';
import { useConversationTree } from '../messages/useConversationTree';
import type { StackScreenProps } from '../navigation/routes';

export function CompareSetupScreen({
  route: { params },
}: StackScreenProps<'CompareSetup'>): ReactElement {
  const treeResult = useConversationTree(params.conversationId);
  const { tree } = treeResult;
  if ('parentId' in params) {
    return <NewPromptForm {...params} />;
  }

  const prompt = tree?.messagesById.get(params.promptMessageId);
  return prompt ? (
    <ExistingPromptForm prompt={prompt} />
  ) : (
    <MissingMessageView title="Compare" treeResult={treeResult} />
  );
}
