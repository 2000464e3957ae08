import { RowGroup } from '@branchlight/design';
import type { ReactElement } from 'react';

import type { Message } from '../../api/schema';
import { PromptSummary } from '../PromptSummary';
import { ComparisonForm } from './ComparisonForm';

export function ExistingPromptForm({ prompt }: { prompt: Message }): ReactElement {
  return (
    <ComparisonForm
      conversationId={prompt.conversationId}
      submission={{ parentId: prompt.id }}
      isPromptReady
    >
      <RowGroup>
        <PromptSummary prompt={prompt} />
      </RowGroup>
    </ComparisonForm>
  );
}
