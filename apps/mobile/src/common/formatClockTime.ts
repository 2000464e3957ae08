// The device's locale decides between the 12- and 24-hour clock.
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function formatClockTime(time: Date): string {
  return timeFormat.format(time);
}
