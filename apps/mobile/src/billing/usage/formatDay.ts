import { isToday, isYesterday } from 'date-fns';

const dayFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

export function formatDay(day: Date): string {
  if (isToday(day)) {
    return 'Today';
  }
  return isYesterday(day) ? 'Yesterday' : dayFormat.format(day);
}
