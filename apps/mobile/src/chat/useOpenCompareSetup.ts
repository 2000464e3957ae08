import { useStackNavigation } from '../navigation/routes';
import { useSetComposerOptions } from './composer/composerStore';
import type { PromptPosition } from './composer/usePromptPosition';

/** Returns a function that hands the composer's position over to a new comparison. */
export function useOpenCompareSetup(conversationId: string, position: PromptPosition): () => void {
  const navigation = useStackNavigation();
  const setComposerOptions = useSetComposerOptions(conversationId);

  return () => {
    const { type, parentId } = position;
    navigation.navigate('CompareSetup', {
      conversationId,
      parentId,
      startsBranch: type !== 'continue',
    });
    setComposerOptions({ target: null });
  };
}
