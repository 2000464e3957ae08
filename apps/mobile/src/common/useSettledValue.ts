import { startTransition, useEffect, useState } from 'react';

const SETTLE_DELAY_MS = 500;

/** Returns `value`, in an interruptible render, once it has not changed for `SETTLE_DELAY_MS`. */
export function useSettledValue<Value>(value: Value, initialValue: Value): Value {
  const [settledValue, setSettledValue] = useState(initialValue);

  useEffect(() => {
    if (value === settledValue) {
      return undefined;
    }
    const timer = setTimeout(() => startTransition(() => setSettledValue(value)), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value, settledValue]);

  return settledValue;
}
