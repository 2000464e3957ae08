import { useConversationSettings } from '../../messages/useConversationSettings';
import { useModels } from '../../models/useModels';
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
  const preferredModelId = generatesImage ? imageModelId : (textModelId ?? null);

  return {
    modelId: useListedModelId(preferredModelId),
    generatesImage,
    setModelId: (modelId) =>
      setOptions(generatesImage ? { imageModelId: modelId } : { textModelId: modelId }),
    setGeneratesImage: (isSelected) => setOptions({ generatesImage: isSelected }),
  };
}

/** Returns `modelId`, or Auto if the catalogue does not list it. */
export function useListedModelId(modelId: string | null): string | null {
  const { data: models } = useModels();
  return models?.every(({ id }) => id !== modelId) ? null : modelId;
}
