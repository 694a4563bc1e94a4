import dayjs from 'dayjs';

/** Formats an `HH:mm` time as the phone's clock would show it. */
export function formatTimeOfDay(time: string, has24HourClock: boolean): string {
  // On this date no time zone skips an hour.
  return has24HourClock ? time : dayjs(`2001-01-15T${time}`).format('h:mm A');
}
