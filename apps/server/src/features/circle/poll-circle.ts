import { randomInt } from 'node:crypto';

import type { CircleResponse } from '@awake-now/protocol';

import type { ServerContext } from '../../server-context';
import type { Caller } from '../auth/caller';
import { readCallerCircle } from './read-circle';

interface Poll {
  knownVersion: string;
  /** Registers a listener for the client's disconnection. */
  onDisconnect: (listener: () => void) => void;
}

/** Returns the circle once its version differs from `knownVersion`, or undefined on timeout. */
export async function pollCircle(
  context: ServerContext,
  caller: Caller,
  { knownVersion, onDisconnect }: Poll,
): Promise<CircleResponse | undefined> {
  const { minPollTimeoutMs, maxPollTimeoutMs } = context.limits;
  // Subscribing precedes the first read, so that no change can fall between the two.
  const subscription = context.circleSubscriptions.subscribe(caller.userId);
  // The jitter keeps clients that connected together from polling in bursts.
  const timer = setTimeout(subscription.close, randomInt(minPollTimeoutMs, maxPollTimeoutMs + 1));
  onDisconnect(subscription.close);
  try {
    do {
      const circle = await readChangedCircle(context, caller, knownVersion);
      if (circle) {
        return circle;
      }
    } while (await subscription.waitForChange());
    return undefined;
  } finally {
    clearTimeout(timer);
    subscription.close();
  }
}

/** A separate function, so that a waiting poll does not retain the unchanged circle. */
async function readChangedCircle(
  context: ServerContext,
  caller: Caller,
  knownVersion: string,
): Promise<CircleResponse | undefined> {
  const circle = await readCallerCircle(context, caller);
  return circle.circleVersion === knownVersion ? undefined : circle;
}
