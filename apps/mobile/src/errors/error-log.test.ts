import { expect, test } from 'vitest';

import { buildError, openTestDatabase } from '../../../../test/support/services/service-fixture';
import { createErrorLog, persistErrorLog, restoreErrorLog } from './error-log';

test('lists each code once, newest first', () => {
  const errorLog = createErrorLog();

  ['network_timeout', 'circle_full', 'network_timeout'].forEach((errorCode) =>
    errorLog.recordError(buildError(errorCode)),
  );

  expect(errorLog.store.getState().errorCodes).toEqual(['network_timeout', 'circle_full']);
});

test('restores the codes of an earlier launch', async () => {
  const database = await openTestDatabase();
  const earlierLog = createErrorLog();
  persistErrorLog(earlierLog, database);
  earlierLog.recordError(buildError('network_timeout'));
  const errorLog = createErrorLog();

  await restoreErrorLog(errorLog, database);

  expect(errorLog.store.getState().errorCodes).toEqual(['network_timeout']);
});
