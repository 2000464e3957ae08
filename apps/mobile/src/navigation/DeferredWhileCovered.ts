import { useContext, useEffect, useState, type ReactNode } from 'react';

import { CoveringScreenCountContext } from './CoveringScreenCountProvider';

/**
 * Postpones new `children` of a covered screen. One that a back swipe can reveal renders them when
 * the thread is idle, and a deeper one not until it moves up. `useDeferredValue` is unsafe here,
 * because FlashList mutates its layouts during a render, which React may then discard.
 */
export function DeferredWhileCovered({ children }: { children: ReactNode }): ReactNode {
  const coveringScreenCount = useContext(CoveringScreenCountContext);
  const [renderedChildren, setRenderedChildren] = useState(children);
  if (coveringScreenCount === 0 && renderedChildren !== children) {
    setRenderedChildren(children);
  }

  useEffect(() => {
    if (coveringScreenCount !== 1) {
      return;
    }
    const handle = requestIdleCallback(() => setRenderedChildren(children));
    return () => cancelIdleCallback(handle);
  }, [coveringScreenCount, children]);

  return renderedChildren;
}
