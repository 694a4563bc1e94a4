import { randomInt } from 'node:crypto';

import type { CircleResponse } from '@awake-now/protocol';

import type { ServerContext } from '../../server-context';
import { getVersionUserId } from './circle-version';
import { readCircle, rereadCircle } from './read-circle';

interface Poll {
  authorizationHeader: string | undefined;
  knownVersion: string;
  /** Registers a listener for the client's disconnection. */
  onDisconnect: (listener: () => void) => void;
}

/** Returns the circle once its version differs from `knownVersion`, or undefined on timeout. */
export async function pollCircle(
  context: ServerContext,
  { authorizationHeader, knownVersion, onDisconnect }: Poll,
): Promise<CircleResponse | undefined> {
  const { minPollTimeoutMs, maxPollTimeoutMs } = context.limits;
  // Subscribing precedes the first read, so that no change can fall between the two.
  const subscription = context.circleSubscriptions.subscribe(getVersionUserId(knownVersion));
  // The jitter keeps clients that connected together from polling in bursts.
  const timer = setTimeout(subscription.close, randomInt(minPollTimeoutMs, maxPollTimeoutMs + 1));
  onDisconnect(subscription.close);
  try {
    let circle = await getChangedCircle(readCircle(context, authorizationHeader), knownVersion);
    while (!circle && (await subscription.waitForChange())) {
      circle = await getChangedCircle(rereadCircle(context, authorizationHeader), knownVersion);
    }
    return circle;
  } finally {
    clearTimeout(timer);
    subscription.close();
  }
}

/** A separate function, so that a waiting poll does not retain the unchanged circle. */
async function getChangedCircle(
  circleRead: Promise<CircleResponse>,
  knownVersion: string,
): Promise<CircleResponse | undefined> {
  const circle = await circleRead;
  return circle.circleVersion === knownVersion ? undefined : circle;
}
