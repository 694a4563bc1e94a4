/** Returns the minutes since local midnight in the IANA zone `timeZone`, from 0 to 1439. */
export type LocalMinuteResolver = (timeMs: number, timeZone: string) => number;

/** The resolver caches one formatter per zone: creating one is far slower than using it. */
export function createLocalMinuteResolver(): LocalMinuteResolver {
  const formatters = new Map<string, Intl.DateTimeFormat>();
  return (timeMs, timeZone) => {
    // Zone names are case-insensitive, so other spellings must not grow the cache.
    const cacheKey = timeZone.toLowerCase();
    const formatter = formatters.get(cacheKey) ?? createFormatter(timeZone);
    formatters.set(cacheKey, formatter);
    const [hour, minute] = formatter.format(timeMs).split(':');
    return Number(hour) * 60 + Number(minute);
  };
}

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
}
