import { useStackNavigation } from '../navigation/routes';
import type { PromptPosition } from './composer/usePromptPosition';

/** Returns a function that sets up a comparison at the composer's position. */
export function useOpenCompareSetup(conversationId: string, position: PromptPosition): () => void {
  const navigation = useStackNavigation();

  return () => {
    const { type, parentId } = position;
    navigation.navigate('CompareSetup', {
      conversationId,
      parentId,
      startsBranch: type !== 'continue',
    });
  };
}
