import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { useStackNavigation } from './routes';

/**
 * Postpones new `children` of a covered screen until it starts to appear. `useDeferredValue` is
 * unsafe here, because FlashList mutates its layouts during a render, which React may then discard.
 */
export function DeferredWhileCovered({ children }: { children: ReactNode }): ReactNode {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const [renderedChildren, setRenderedChildren] = useState(children);
  if (isFocused && renderedChildren !== children) {
    setRenderedChildren(children);
  }

  // A back swipe reveals a screen before it is focused. A tab's parent receives that event.
  useEffect(() => {
    const stackNavigation = navigation.getParent<typeof navigation | undefined>() ?? navigation;
    return stackNavigation.addListener('transitionStart', ({ data }) => {
      if (!data.closing) {
        setRenderedChildren(children);
      }
    });
  }, [navigation, children]);

  return renderedChildren;
}
