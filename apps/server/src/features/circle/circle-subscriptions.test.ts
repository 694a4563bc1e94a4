import { expect, test } from 'vitest';

import { createCircleSubscriptions } from './circle-subscriptions';

test('reports a change that was published before the wait began', async () => {
  const subscriptions = createCircleSubscriptions();
  const subscription = subscriptions.subscribe('user-1');

  subscriptions.publishChange('user-1');

  expect(await subscription.waitForChange()).toBe(true);
});

test('publishes to every user at once', async () => {
  const subscriptions = createCircleSubscriptions();
  const waits = ['user-1', 'user-2'].map((userId) =>
    subscriptions.subscribe(userId).waitForChange(),
  );

  subscriptions.publishChangeToAll();

  expect(await Promise.all(waits)).toEqual([true, true]);
});

test('keeps a newer subscription when an older one is closed again', async () => {
  const subscriptions = createCircleSubscriptions();
  const olderSubscription = subscriptions.subscribe('user-1');
  olderSubscription.close();
  const newerSubscription = subscriptions.subscribe('user-1');

  olderSubscription.close();
  subscriptions.publishChange('user-1');

  expect(await newerSubscription.waitForChange()).toBe(true);
});

test('closes a subscription that begins after closeAll', async () => {
  const subscriptions = createCircleSubscriptions();
  subscriptions.closeAll();

  const subscription = subscriptions.subscribe('user-1');

  expect(await subscription.waitForChange()).toBe(false);
});
