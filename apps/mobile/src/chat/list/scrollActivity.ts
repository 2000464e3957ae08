import { createContext, useState } from 'react';

/** A list counts as scrolling for this long after its last scroll event. */
const SCROLL_END_DELAY_MS = 300;

interface ScrollActivity {
  recordScroll: () => void;
  isScrolling: () => boolean;
}

/** The value is a function, so that the start and the end of a scroll render no row. */
export const IsScrollingContext = createContext<() => boolean>(() => false);

export function useScrollActivity(): ScrollActivity {
  const [activity] = useState(createScrollActivity);
  return activity;
}

function createScrollActivity(): ScrollActivity {
  let lastScrollTimeMs = -Infinity;
  return {
    recordScroll() {
      lastScrollTimeMs = performance.now();
    },
    isScrolling: () => performance.now() - lastScrollTimeMs < SCROLL_END_DELAY_MS,
  };
}
