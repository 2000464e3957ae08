import { differenceInCalendarDays, isSameYear } from 'date-fns';

import { formatClockTime } from '../common/formatClockTime';

const DAYS_IN_WEEK = 7;

// The device's locale decides the order of day and month.
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
const dayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const monthFormat = new Intl.DateTimeFormat(undefined, { month: 'long' });
const monthAndYearFormat = new Intl.DateTimeFormat(undefined, { month: 'long', year: 'numeric' });

export function formatUpdateTime(updatedAt: Date, now: Date): string {
  const ageInDays = differenceInCalendarDays(now, updatedAt);
  if (ageInDays <= 1) {
    return formatClockTime(updatedAt);
  }
  return (ageInDays < DAYS_IN_WEEK ? weekdayFormat : dayFormat).format(updatedAt);
}

/** Search results have no period headings, so their times also name yesterday and past years. */
export function formatResultTime(time: Date, now: Date): string {
  const ageInDays = differenceInCalendarDays(now, time);
  if (ageInDays === 1) {
    return 'Yesterday';
  }
  const needsYear = ageInDays >= DAYS_IN_WEEK && !isSameYear(now, time);
  return needsYear ? dateFormat.format(time) : formatUpdateTime(time, now);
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
