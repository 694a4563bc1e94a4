import { systemClock } from '@awake-now/protocol';
import { expect } from 'vitest';

import { createUser, test } from '../../../../test/support/server';

test.for([
  { limitName: 'codeRequestsPerNumber', unit: 'day', expectedPattern: /T00:00:/ },
  { limitName: 'codeRequestsPerIpAddress', unit: 'hour', expectedPattern: /T\d\d:00:/ },
])(
  'ends the window of $limitName with the UTC $unit',
  async ({ limitName, expectedPattern }, { startServer, database }) => {
    const server = await startServer({ clock: systemClock });

    await createUser(server);

    const [{ expire }] = await database.queryRows(
      'SELECT expire FROM rate_limit_counters WHERE starts_with(key, $1)',
      [limitName],
    );
    expect(new Date(Number(expire)).toISOString()).toMatch(expectedPattern);
  },
);
