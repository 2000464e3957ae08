import { startTransition, use, useEffect, useState } from 'react';

import { IsScrollingContext } from './scrollActivity';

const SETTLE_DELAY_MS = 300;

/**
 * Returns `value`, in an interruptible render, once it has not changed for `SETTLE_DELAY_MS` and the
 * list is not scrolling.
 */
export function useValueAfterScroll<Value>(value: Value, initialValue: Value): Value {
  const isScrolling = use(IsScrollingContext);
  const [settledValue, setSettledValue] = useState(initialValue);

  useEffect(() => {
    if (value === settledValue) {
      return undefined;
    }
    const interval = setInterval(() => {
      if (!isScrolling()) {
        clearInterval(interval);
        startTransition(() => setSettledValue(value));
      }
    }, SETTLE_DELAY_MS);
    return () => clearInterval(interval);
  }, [value, settledValue, isScrolling]);

  return settledValue;
}
