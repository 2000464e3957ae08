import type { ReactElement } from 'react';

import { ExistingPromptForm } from '../compare/setup/ExistingPromptForm';
import { NewPromptForm } from '../compare/setup/NewPromptForm';
import { MissingMessageView } from '../messages/MissingMessageView';
import { useConversationTree } from '../messages/useConversationTree';
import type { StackScreenProps } from '../navigation/routes';

interface ExistingPromptSetupProps {
  conversationId: string;
  promptMessageId: string;
}

export function CompareSetupScreen({
  route: { params },
}: StackScreenProps<'CompareSetup'>): ReactElement {
  return 'parentId' in params ? <NewPromptForm {...params} /> : <ExistingPromptSetup {...params} />;
}

function ExistingPromptSetup({
  conversationId,
  promptMessageId,
}: ExistingPromptSetupProps): ReactElement {
  const treeResult = useConversationTree(conversationId);
  const prompt = treeResult.tree?.messagesById.get(promptMessageId);
  return prompt ? (
    <ExistingPromptForm prompt={prompt} />
  ) : (
    <MissingMessageView title="Compare" treeResult={treeResult} />
  );
}
