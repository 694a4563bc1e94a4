import { useEffect, useEffectEvent, useState } from 'react';

type Outcome<Resource> = { resource: Resource } | { error: unknown };

/**
 * Opens a resource when the component mounts, and aborts its signal on unmount. Returns null until
 * it is open. A failure is thrown to the error boundary.
 */
export function useAsyncResource<Resource>(
  openResource: (signal: AbortSignal) => Promise<Resource>,
): Resource | null {
  const [outcome, setOutcome] = useState<Outcome<Resource> | null>(null);
  const openResourceOnMount = useEffectEvent(openResource);

  useEffect(() => {
    const controller = new AbortController();
    function settleOutcome(nextOutcome: Outcome<Resource>): void {
      if (!controller.signal.aborted) {
        setOutcome(nextOutcome);
      }
    }
    openResourceOnMount(controller.signal).then(
      (resource) => settleOutcome({ resource }),
      (error: unknown) => settleOutcome({ error }),
    );
    return () => controller.abort();
  }, []);

  if (outcome && 'error' in outcome) {
    throw outcome.error;
  }
  return outcome && outcome.resource;
}
