import type { ReactElement } from 'react';

import { skipRendersWhileClosed } from '../common/skipRendersWhileClosed';
import { ContextSettingsSheet } from '../modelContext/ContextSettingsSheet';
import { useSetComposerOptions } from './composer/composerStore';
import { useComposerModel } from './composer/useComposerModel';
import type { PromptPosition } from './composer/usePromptPosition';

interface ConversationContextSheetProps {
  conversationId: string;
  position: PromptPosition;
  isOpen: boolean;
  onClose: () => void;
}

/** Connects the persona and memory settings to the request that the composer would send. */
export const ConversationContextSheet = skipRendersWhileClosed(function ConversationContextSheet({
  conversationId,
  position: { parentId, draftKey },
  ...sheetProps
}: ConversationContextSheetProps): ReactElement {
  const { modelId, generatesImage } = useComposerModel(conversationId);
  const setComposerOptions = useSetComposerOptions(conversationId);

  return (
    <ContextSettingsSheet
      {...sheetProps}
      request={{ conversationId, parentId, draftKey, modelId, generatesImage }}
      onUsePersonaModel={() => setComposerOptions({ textModelId: undefined })}
    />
  );
});
