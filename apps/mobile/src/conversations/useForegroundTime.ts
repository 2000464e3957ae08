import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Returns when the app last entered or left the foreground, so that "Today" stays true. */
export function useForegroundTime(): Date {
  const [time, setTime] = useState(() => new Date());
  useEffect(() => focusManager.subscribe(() => setTime(new Date())), []);
  return time;
}
