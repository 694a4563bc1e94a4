/** The native pickers take a `Date`. In UTC, no time of day falls into a daylight-saving gap. */
export const PICKER_TIME_ZONE = 'UTC';

/** Converts `HH:mm` to that time on an arbitrary day in `PICKER_TIME_ZONE`. */
export function parsePickerTime(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

/** Returns the `HH:mm` of `date` in `PICKER_TIME_ZONE`. */
export function formatPickerTime(date: Date): string {
  return date.toISOString().slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
}
