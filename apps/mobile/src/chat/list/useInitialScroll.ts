import { useCallback, useEffect, useState } from 'react';

/** Exceeds the 200 ms for which FlashList can repeat its initial scroll and pause its correction. */
const INITIAL_SCROLL_DURATION_MS = 300;

interface InitialScroll {
  /** While this is true, measuring a row above the viewport would move the content. */
  isScrollingToInitialRow: boolean;
  /** The list's `onLoad`, from which the duration is counted. */
  handleLoad: (() => void) | undefined;
}

/** `opensAtRow` is whether the list opens at the start of a row, instead of following its end. */
export function useInitialScroll(opensAtRow: boolean): InitialScroll {
  const [phase, setPhase] = useState<'loading' | 'scrolling' | 'done'>(
    opensAtRow ? 'loading' : 'done',
  );
  const handleLoad = useCallback(() => setPhase('scrolling'), []);

  useEffect(() => {
    if (phase !== 'scrolling') {
      return undefined;
    }
    const timer = setTimeout(() => setPhase('done'), INITIAL_SCROLL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return {
    isScrollingToInitialRow: phase !== 'done',
    handleLoad: phase === 'done' ? undefined : handleLoad,
  };
}
