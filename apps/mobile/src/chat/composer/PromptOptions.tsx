import { memo, type ReactElement } from 'react';

import { AttachButton } from '../../attachments/AttachButton';
import { ImageModeToggle } from '../../attachments/ImageModeToggle';
import { ModelChip } from '../../models/ModelChip';
import { useComposerModel } from './useComposerModel';

interface PromptOptionsProps {
  conversationId: string;
  draftKey: string;
  disabled: boolean;
}

/** Memoised, because its parent renders on every keystroke. */
export const PromptOptions = memo(function PromptOptions({
  conversationId,
  draftKey,
  disabled,
}: PromptOptionsProps): ReactElement {
  const { modelId, generatesImage, setModelId, setGeneratesImage } =
    useComposerModel(conversationId);

  return (
    <>
      <AttachButton draftKey={draftKey} isDisabled={disabled} />
      <ModelChip
        modelId={modelId}
        output={generatesImage ? 'image' : 'text'}
        disabled={disabled}
        onChange={setModelId}
      />
      <ImageModeToggle
        isSelected={generatesImage}
        isDisabled={disabled}
        onChange={setGeneratesImage}
      />
    </>
  );
});
