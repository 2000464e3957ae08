import { useConversationSettings } from '../../messages/useConversationSettings';
import { usePersona } from '../../personas/usePersonas';
import { useComposerOption, useSetComposerOptions } from './composerStore';

export interface ComposerModel {
  /** Null is Auto. */
  modelId: string | null;
  generatesImage: boolean;
  setModelId: (modelId: string | null) => void;
  setGeneratesImage: (generatesImage: boolean) => void;
}

/** Text and images each remember their own model. */
export function useComposerModel(conversationId: string): ComposerModel {
  const setOptions = useSetComposerOptions(conversationId);
  const generatesImage = useComposerOption(conversationId, 'generatesImage');
  const imageModelId = useComposerOption(conversationId, 'imageModelId');
  const selectedModelId = useComposerOption(conversationId, 'textModelId');
  const persona = usePersona(useConversationSettings(conversationId).personaId);
  const textModelId = selectedModelId === undefined ? persona?.defaultModelId : selectedModelId;

  return {
    modelId: generatesImage ? imageModelId : (textModelId ?? null),
    generatesImage,
    setModelId: (modelId) =>
      setOptions(generatesImage ? { imageModelId: modelId } : { textModelId: modelId }),
    setGeneratesImage: (isSelected) => setOptions({ generatesImage: isSelected }),
  };
}
