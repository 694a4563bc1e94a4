import { MS_PER_DAY } from '@awake-now/protocol';
import { describe, expect } from 'vitest';

import { collectOutcomes, createUser, createUsers, test } from '../../../../../test/support/server';

// `getCircle` authenticates within its own statement, so it is tested beside an ordinary route.
describe.for(['getPepper', 'getCircle'])('%s', (methodName) => {
  test.for([
    [180, 'ok'],
    [181, 'invalid_auth_token'],
  ])(
    'with a token that was unused for %i days results in %s',
    async ([dayCount, expectedOutcome], { server }) => {
      const { api } = await createUser(server);
      server.clock.advanceTime(dayCount * MS_PER_DAY);

      const outcomes = await collectOutcomes([api[methodName]()]);

      expect(outcomes).toEqual([expectedOutcome]);
    },
  );

  test('extends the lifetime of the token', async ({ server }) => {
    const { api } = await createUser(server);
    server.clock.advanceTime(100 * MS_PER_DAY);

    await api[methodName]();
    server.clock.advanceTime(100 * MS_PER_DAY);

    expect(await collectOutcomes([api[methodName]()])).toEqual(['ok']);
  });

  test("counts against the caller's own request limit", async ({ startServer }) => {
    const server = await startServer({
      limits: { requestsPerUser: { maxCount: 2, windowSeconds: 3600 } },
    });
    const [user, otherUser] = await createUsers(server, 2);

    const outcomes = await collectOutcomes(
      [user, user, otherUser].map(({ api }) => api[methodName]()),
    );

    expect(outcomes).toEqual(['ok', 'ok', 'rate_limited']);
  });
});
