import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 250;

/** Returns the latest result of `readValue(source)`, or undefined before the first one. */
export function usePolledValue<Source, Value>(
  source: Source,
  readValue: (source: Source) => Value | Promise<Value>,
): Value | undefined {
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    const updateValue = (): void => void Promise.resolve(readValue(source)).then(setValue);
    updateValue();
    const timer = setInterval(updateValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [source, readValue]);

  return value;
}
