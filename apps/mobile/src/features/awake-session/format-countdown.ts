/** Formats as `mm:ss`. Minutes do not roll over into hours: two hours is `120:00`. */
export function formatCountdown(remainingSeconds: number): string {
  return [Math.floor(remainingSeconds / 60), remainingSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}
