import { startTransition, useEffect, useState } from 'react';

import { runWhenIdle } from './runWhenIdle';

/**
 * Like `useDeferredValue`, but starts the interruptible render only when the thread is idle, and so
 * skips a `value` that is replaced sooner.
 */
export function useIdleValue<Value>(value: Value, initialValue: Value): Value {
  const [idleValue, setIdleValue] = useState(initialValue);

  useEffect(() => {
    if (value === idleValue) {
      return undefined;
    }
    return runWhenIdle(() => startTransition(() => setIdleValue(value)));
  }, [value, idleValue]);

  return idleValue;
}
