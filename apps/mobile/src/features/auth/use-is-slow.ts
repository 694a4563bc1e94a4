import { useEffect, useState } from 'react';

const SLOW_THRESHOLD_MS = 10_000;

export const SLOW_REQUEST_TEXT = 'This is taking longer than usual.';

/** Returns whether a mutation's current attempt has been pending long enough to offer a retry. */
export function useIsSlow(mutation: { isPending: boolean; submittedAt: number }): boolean {
  const { isPending, submittedAt } = mutation;
  const [slowAttemptSubmittedAt, setSlowAttemptSubmittedAt] = useState<number | null>(null);

  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    const timer = setTimeout(() => setSlowAttemptSubmittedAt(submittedAt), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, [isPending, submittedAt]);

  return isPending && slowAttemptSubmittedAt === submittedAt;
}
