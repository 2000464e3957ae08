import { differenceInCalendarDays, isSameYear } from 'date-fns';

import { formatClockTime } from '../common/formatClockTime';

const DAYS_IN_WEEK = 7;

// The device's locale decides the order of day and month.
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
const dayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const monthFormat = new Intl.DateTimeFormat(undefined, { month: 'long' });
const monthAndYearFormat = new Intl.DateTimeFormat(undefined, { month: 'long', year: 'numeric' });

export function formatUpdateTime(updatedAt: Date, now: Date): string {
  const ageInDays = differenceInCalendarDays(now, updatedAt);
  if (ageInDays <= 1) {
    return formatClockTime(updatedAt);
  }
  return (ageInDays < DAYS_IN_WEEK ? weekdayFormat : dayFormat).format(updatedAt);
}

export function formatUpdatePeriod(updatedAt: Date, now: Date): string {
  const ageInDays = differenceInCalendarDays(now, updatedAt);
  if (ageInDays <= 0) {
    return 'Today';
  }
  if (ageInDays === 1) {
    return 'Yesterday';
  }
  if (ageInDays < DAYS_IN_WEEK) {
    return 'Past week';
  }
  return (isSameYear(now, updatedAt) ? monthFormat : monthAndYearFormat).format(updatedAt);
}
