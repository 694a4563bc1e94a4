interface CircleSubscription {
  /**
   * Resolves to true once a change has been published since the previous call, or to false once
   * the subscription is closed.
   */
  waitForChange: () => Promise<boolean>;
  close: () => void;
}

/** The polls that are open in this process, by user. */
export interface CircleSubscriptions {
  subscribe: (userId: string) => CircleSubscription;
  publishChange: (userId: string) => void;
  publishChangeToAll: () => void;
  /** Closes the current subscriptions and every later one. */
  closeAll: () => void;
}

interface Subscriber extends CircleSubscription {
  markChanged: () => void;
}

export function createCircleSubscriptions(): CircleSubscriptions {
  const subscribersByUserId = new Map<string, Set<Subscriber>>();
  let isClosed = false;

  function subscribe(userId: string): CircleSubscription {
    const subscribers = subscribersByUserId.get(userId) ?? new Set();
    const subscriber = createSubscriber(() => {
      if (subscribers.delete(subscriber) && subscribers.size === 0) {
        subscribersByUserId.delete(userId);
      }
    });
    subscribersByUserId.set(userId, subscribers.add(subscriber));
    if (isClosed) {
      subscriber.close();
    }
    return subscriber;
  }

  function listSubscribers(): Subscriber[] {
    return [...subscribersByUserId.values()].flatMap((subscribers) => [...subscribers]);
  }

  return {
    subscribe,
    publishChange: (userId) =>
      subscribersByUserId.get(userId)?.forEach((subscriber) => subscriber.markChanged()),
    publishChangeToAll: () => listSubscribers().forEach((subscriber) => subscriber.markChanged()),
    closeAll: () => {
      isClosed = true;
      listSubscribers().forEach((subscriber) => subscriber.close());
    },
  };
}

function createSubscriber(onClose: () => void): Subscriber {
  let hasChanged = false;
  let isClosed = false;
  let resolveWait: (() => void) | undefined;
  return {
    waitForChange: async () => {
      if (!hasChanged && !isClosed) {
        await new Promise<void>((resolve) => {
          resolveWait = resolve;
        });
      }
      hasChanged = false;
      return !isClosed;
    },
    markChanged: () => {
      hasChanged = true;
      resolveWait?.();
    },
    close: () => {
      isClosed = true;
      onClose();
      resolveWait?.();
    },
  };
}
